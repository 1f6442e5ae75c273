// A bill that is still to pay, whether or not it is entered. Its tick says that it is paid.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { hasPaidItself } from '@/core/month/dues';
import { partName } from '@/text/plan';
import { BillRemarks } from './BillRemarks';
import { MonthRow, RowButton, RowMark } from './MonthRow';
import { useMonthActions } from './useMonthActions';

function statusOf(due, today, text) {
  const { bill, daysLate, paysItself, date, period, plan } = due;
  if (hasPaidItself(due, today)) return { detail: text.t('pay.paidItself') };
  if (daysLate > 0) {
    const detail = text.t(bill ? 'pay.overdue' : 'pay.notEntered', { count: daysLate });
    return { detail, tone: 'danger' };
  }
  if (daysLate === 0) return { detail: text.t('pay.dueToday'), tone: 'caution' };
  if (paysItself) return { detail: text.t('pay.paysItself') };
  // With no date beside it, nothing else would tell another month's bill from this one's.
  if (date === null && period !== plan.currentPeriod) return { detail: text.period(period) };
  return { detail: bill && text.t('pay.billIsIn') };
}

export function DueRow({ due, children }) {
  const { today } = useHousehold();
  const text = useText();
  const actions = useMonthActions();
  const { category, plan, period, line, charge, bill, expectedMinor, isExact, paysItself } = due;
  const name = partName(category, line, text);
  const about = { name, period: text.period(period), amount: text.money(expectedMinor) };
  // Next month's bills are listed for payday's sake, and cannot be entered yet.
  const isAhead = !bill && period > plan.currentPeriod;
  const lineId = plan.kind === 'fixed' ? line?.id : null;
  const open = () =>
    bill
      ? actions.openBill(bill.id)
      : actions.openEditor({ categoryId: category.id, period, lineId });

  function button() {
    if (!isExact) return { icon: 'add', label: text.t('month.enter', about), onPress: open };
    if (paysItself && !bill) {
      const onPress = () => actions.enterFixed(period, [{ category, charge }]);
      return { icon: 'repeat', label: text.t('month.enterAmount', about), onPress };
    }
    return { icon: 'checkmark', label: text.t('pay.mark', about), onPress: () => actions.pay(due) };
  }

  return (
    <MonthRow
      testID="month-due"
      category={category}
      name={line?.name}
      date={due.date}
      {...statusOf(due, today, text)}
      qualifier={!isExact && text.t('month.roughly')}
      figure={about.amount}
      onPress={isAhead ? undefined : open}
      end={isAhead ? <RowMark /> : <RowButton {...button()} />}
    >
      {bill && <BillRemarks plan={plan} period={period} bills={[bill]} />}
      {children}
    </MonthRow>
  );
}
