// What a screen shows when it has nothing else: an icon, a sentence and what to do next.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Icon } from './Icon';
import { Hint, Text } from './Text';

export function EmptyState({ icon, title, hint, children }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} tone="onAccent" />
      </View>
      <Text variant="heading" style={layout.centered}>
        {title}
      </Text>
      {hint && <Hint style={layout.centered}>{hint}</Hint>}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    borderRadius: 44,
    backgroundColor: colors.accent,
  },
}));
