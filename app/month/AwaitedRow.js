// A bill that is still to enter, with the figure that it will be scored against.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { isMonthlyByDefault } from '@/core/month/overview';
import { ALL_MONTHS } from '@/core/periods';
import { useMonthActions } from '@/hooks/useMonthActions';
import { useNotedBills } from './useMonthOverview';
import { dueDateText } from '@/text/month';
import { rhythmText } from '@/text/suggestions';
import { MonthRow } from './MonthRow';

function detailOf({ category, schedule, period, enteredMinor, expectedMinor, fixed }, text) {
  if (enteredMinor !== undefined) {
    const [entered, expected] = [enteredMinor, expectedMinor].map(text.money);
    return text.t('month.partlyIn', { entered, expected });
  }
  if (category.dueDay) return text.t('month.due', { date: dueDateText(category, period, text) });
  if (schedule.months.length < ALL_MONTHS.length) return rhythmText(schedule.months, text);
  return sum(amountsOf(fixed)) === expectedMinor && text.t('month.sameEachTime');
}

function FixedChips({ row, tapFor }) {
  const text = useText();
  return (
    <View style={[layout.wrap, styles.chips]}>
      {useNotedBills(row).map((bill, at) => {
        const amount = text.money(bill.amountMinor);
        const note = bill.note && text.isolate(bill.note.split('\n')[0].slice(0, 30));
        const shown = note ? `${amount} · ${note}` : amount;
        const tap = tapFor(bill, shown);
        return (
          <Chip
            key={at}
            icon="checkmark"
            ground="goodTint"
            label={note ? shown : text.t('month.enterJust', { amount })}
            aria-label={tap.label}
            onPress={tap.onPress}
          />
        );
      })}
    </View>
  );
}

/** Why a missing bill may not be missing: it never came, or it does not come every month. */
function Excuses({ row: { category, period, enteredMinor } }) {
  const { navigate } = useNavigation();
  const { t } = useText();
  const { markNoBill } = useMonthActions();
  const link = (key, onPress) => (
    <Button kind="plain" small label={t(key)} onPress={onPress} style={styles.link} />
  );
  return (
    <View style={styles.links}>
      {link(enteredMinor === undefined ? 'month.noBill' : 'month.noOtherBill', () =>
        markNoBill(category, period),
      )}
      {isMonthlyByDefault(category) &&
        link('month.notMonthly', () => navigate('RhythmSheet', { categoryId: category.id }))}
    </View>
  );
}

/** `row` is an `Awaited`, of a month that is over if it `isMissing`. */
export function AwaitedRow({ row, isMissing }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const text = useText();
  const actions = useMonthActions();
  const { category, period, restMinor, enteredMinor, fixed } = row;
  const about = { name: text.name(category), period: text.period(period) };

  const openEditor = () => navigation.navigate('BillSheet', { categoryId: category.id, period });
  const tapFor = (bill, amount = text.money(bill.amountMinor)) => ({
    label: text.t('month.enterAmount', { ...about, amount }),
    onPress: () => actions.enterFixed(period, [{ category, ...bill }]),
  });
  // A tick enters the very figure beside it. Any other amount is spelled out on a chip.
  const isExact = fixed.length > 0 && sum(amountsOf(fixed)) === restMinor;
  const hasTick = isExact && fixed.length === 1 && enteredMinor === undefined;
  const button = hasTick
    ? { icon: 'checkmark', ...tapFor(fixed[0]) }
    : { icon: 'add', label: text.t('month.enter', about), onPress: openEditor };

  return (
    <MonthRow
      testID={isMissing ? 'month-missing' : 'month-to-come'}
      category={category}
      detail={detailOf(row, text)}
      qualifier={!isExact && text.t(fixed.length > 0 ? 'month.forecast' : 'month.roughly')}
      figure={text.money(restMinor)}
      onPress={openEditor}
      end={
        <IconButton
          {...button}
          tone="good"
          style={{ borderRadius: radius.round, backgroundColor: colors.goodTint }}
        />
      }
    >
      {fixed.length > 0 && !hasTick && <FixedChips row={row} tapFor={tapFor} />}
      {isMissing && <Excuses row={row} />}
    </MonthRow>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', paddingTop: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: space.lg },
  link: { paddingHorizontal: 0, justifyContent: 'flex-start', alignItems: 'flex-start' },
});
