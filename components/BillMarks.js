// What sets a bill apart, in words: that it is a one-off or a new price, or that its month is unusual.
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { unusualMonth } from '@/core/forecast/unusual';
import { unusualText } from '@/text/unusual';
import { Icon } from './Icon';
import { Text } from './Text';

/** What `Mark` takes, or null for an ordinary bill. */
export function markOf({ plan, period, role }, text) {
  if (role !== 'usual') {
    const icon = role === 'newPrice' ? 'pricetag' : 'bookmark';
    const testID = role === 'newPrice' ? 'new-price-mark' : 'one-off-mark';
    return { icon, tone: 'link', label: text.t(`marks.${role}`), testID };
  }
  const unusual = unusualMonth(plan, period);
  if (!unusual) return null;
  const label = text.t('marks.unusual', { how: unusualText(unusual, text) });
  return { icon: 'alert-circle', tone: 'caution', label, testID: 'unusual-mark' };
}

export const Mark = ({ icon, tone, label, testID }) => (
  <View style={styles.mark} testID={testID}>
    <Icon name={icon} size={13} tone={tone} />
    <Text variant="caption" tone={tone} style={layout.shrink}>
      {label}
    </Text>
  </View>
);

export function BillMarks(bill) {
  const mark = markOf(bill, useText());
  return mark && <Mark {...mark} />;
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
