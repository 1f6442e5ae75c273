// The twelve months as chips in two rows. `chipFor(month)` gives each one's state and action.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { ALL_MONTHS } from '@/core/periods';
import { Chip } from '../Chip';

const LARGE_TEXT = 1.3;

export function MonthGrid({ chipFor, ...props }) {
  const text = useText();
  const columns = useWindowDimensions().fontScale > LARGE_TEXT ? 3 : 6;
  return (
    <View style={styles.grid} {...props}>
      {ALL_MONTHS.map((month) => (
        <Chip
          key={month}
          label={text.shortMonthName(month)}
          style={[styles.month, { flexBasis: `${100 / (columns + 1)}%` }]}
          {...chipFor(month)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  month: { flexGrow: 1, paddingHorizontal: 0, borderRadius: radius.row },
});
