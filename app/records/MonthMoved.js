// Says that "Save and add another" has changed the month. It stands on the Save buttons, where
// neither the keyboard nor scrolling can hide it.
import { View } from 'react-native';
import { Announced } from '@/components/Announced';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';

export function MonthMoved({ form: { values, setPeriod } }) {
  const styles = useStyles();
  const text = useText();
  const { period, movedFrom } = values;
  if (!movedFrom) return null;
  return (
    <View style={styles.bar} testID="month-moved">
      <Announced variant="label" tone="onAccent" style={layout.fill}>
        {text.t('editor.moved', { period: text.period(period) })}
      </Announced>
      <Touchable onPress={() => setPeriod(movedFrom)} style={styles.back}>
        <Text variant="small" tone="onAccent" style={styles.link}>
          {text.t('editor.moveBack', { month: text.periodMonth(movedFrom) })}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...layout.row,
    paddingLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.accent,
  },
  back: { maxWidth: '50%', paddingHorizontal: space.md },
  link: { textDecorationLine: 'underline' },
}));
