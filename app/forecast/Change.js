// The arrow of a forecast's change, with words beside it.
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';

const DIRECTIONS = {
  up: { icon: 'arrow-up', tone: 'danger' },
  down: { icon: 'arrow-down', tone: 'good' },
  flat: { icon: 'arrow-forward', tone: 'muted' },
};

export function Change({ direction, variant = 'caption', label, children }) {
  const { icon, tone } = DIRECTIONS[direction];
  return (
    <View style={styles.line} {...(label && { role: 'img', 'aria-label': label })}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant={variant} tone={tone} style={layout.shrink}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 2 },
});
