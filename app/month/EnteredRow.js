// A category's bills of this month, with what was expected and any question that they raise.
import { useText } from '@/context/text';
import { isComplete } from '@/core/plan/due';
import { BillRemarks } from './BillRemarks';
import { MonthRow, RowMark } from './MonthRow';
import { useMonthActions } from './useMonthActions';

function comparison(amountMinor, frozenMinor, text) {
  if (typeof frozenMinor !== 'number') return null;
  if (amountMinor === frozenMinor) return text.t('month.asExpected');
  return text.t('month.expected', { amount: text.money(frozenMinor) });
}

/** `unpaid` are the category's bills that are listed elsewhere, and are no part of `amountMinor`. */
export function EnteredRow({
  category,
  plan,
  amountMinor,
  period,
  date,
  unpaid = [],
  frozenMinor,
}) {
  const text = useText();
  const { openBillsOf } = useMonthActions();
  const isWhole = unpaid.length === 0 && isComplete(plan, period);
  const bills = category.bills.filter(
    (bill) => bill.period === period && !unpaid.some(({ id }) => id === bill.id),
  );
  return (
    <MonthRow
      testID="month-entered"
      category={category}
      date={date}
      detail={isWhole && comparison(amountMinor, frozenMinor, text)}
      figure={text.money(amountMinor)}
      onPress={() => openBillsOf(category, period)}
      end={date !== undefined && <RowMark icon="checkmark-done" />}
    >
      <BillRemarks {...{ plan, period, bills }} />
    </MonthRow>
  );
}
