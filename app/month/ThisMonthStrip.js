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
import { dateText, toPayText } from '@/text/month';
import { partName } from '@/text/plan';
import { useMonthOverview } from './useMonthOverview';
import { MonthProgress } from './MonthProgress';

function statusOf({ toCome, entered, payments }, t) {
  if (toCome.length > 0) return t('month.billsToCome', { count: countBills(toCome) });
  if (entered.length === 0) return t('month.nothingDue');
  return t(payments ? 'pay.allPaid' : 'month.allIn');
}

const Warning = ({ tone, children }) => (
  <View style={styles.line}>
    <Icon name="alert-circle" size={14} tone={tone} />
    <Text variant="caption" tone={tone} style={layout.fill}>
      {children}
    </Text>
  </View>
);

function Entered({ overview }) {
  const text = useText();
  const { period, toCome, entered } = overview;
  return (
    <>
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
    </>
  );
}

function overdueText([first, ...others], text) {
  if (others.length > 0) return text.t('pay.severalOverdue', { bills: others.length + 1 });
  const name = partName(first.category, first.line, text);
  return text.t(first.bill ? 'pay.isOverdue' : 'pay.wasDue', { name, count: first.daysLate });
}

function ToPay({ payments }) {
  const text = useText();
  const { payday, toPay, afterPayday, overdue } = payments;
  const next = [...toPay, ...afterPayday].find(({ date }) => date !== null);
  const sum = payday ? 'pay.sumBeforePayday' : 'pay.sum';
  return (
    <>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {text.t(toPay.length > 0 ? sum : 'pay.nothingBeforePayday', {
            amount: toPayText(payments, text),
          })}
        </Text>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </View>
      {overdue.length > 0 && <Warning tone="danger">{overdueText(overdue, text)}</Warning>}
      {overdue.length === 0 && next && (
        <Text variant="caption" tone="muted">
          {text.t('pay.next', {
            name: partName(next.category, next.line, text),
            date: dateText(next.date, text),
          })}
        </Text>
      )}
    </>
  );
}

export function ThisMonthStrip() {
  const navigation = useNavigation();
  const text = useText();
  const overview = useMonthOverview();
  const { missing, payments } = overview;
  return (
    <Card testID="this-month" onPress={() => navigation.navigate('Month')} style={styles.strip}>
      {payments?.isOwing ? <ToPay payments={payments} /> : <Entered overview={overview} />}
      {missing.length > 0 && (
        <Warning tone="caution">
          {text.t('month.billsMissing', {
            count: countBills(missing.flatMap(({ rows }) => rows)),
            months: text.list(missing.map((each) => text.periodMonth(each.period))),
          })}
        </Warning>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
