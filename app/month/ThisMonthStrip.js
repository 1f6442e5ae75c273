// The month in progress, under next month's total. It leads to the page where bills are entered.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { countBills } from '@/core/month/overview';
import { useMonthOverview } from './useMonthOverview';
import { MonthProgress } from './MonthProgress';

function statusOf({ toCome, entered }, t) {
  if (toCome.length > 0) return t('month.billsToCome', { count: countBills(toCome) });
  return t(entered.length > 0 ? 'month.allIn' : 'month.nothingDue');
}

export function ThisMonthStrip() {
  const navigation = useNavigation();
  const text = useText();
  const overview = useMonthOverview();
  const { period, missing, toCome, entered } = overview;
  return (
    <Card testID="this-month" onPress={() => navigation.navigate('Month')} style={styles.strip}>
      <View style={layout.ends}>
        <Text variant="strong">{text.periodMonth(period)}</Text>
        <View style={styles.line}>
          <Text variant="caption" tone="muted">
            {statusOf(overview, text.t)}
          </Text>
          <Icon name="chevron-forward" size={14} tone="muted" />
        </View>
      </View>
      {toCome.length + entered.length > 0 && (
        <MonthProgress overview={overview} variant="caption" tone="muted" />
      )}
      {missing.length > 0 && (
        <View style={styles.line}>
          <Icon name="alert-circle" size={14} tone="caution" />
          <Text variant="caption" tone="caution" style={layout.fill}>
            {text.t('month.billsMissing', {
              count: countBills(missing.flatMap(({ rows }) => rows)),
              months: text.list(missing.map((each) => text.periodMonth(each.period))),
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
