// A category's bills of this month, with what was expected and any question that they raise.
import { useNavigation } from '@react-navigation/native';
import { BillMarks } from '@/components/BillMarks';
import { BillQuestion } from '@/components/BillQuestion';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { isComplete } from '@/core/plan/due';
import { isOneOff } from '@/core/plan/ledger';
import { isAboutBill, questionFor } from '@/core/questions';
import { useAttempt } from '@/hooks/useAction';
import { readOnlyBill } from '@/storage/month';
import { MonthRow } from './MonthRow';

function comparison(amountMinor, frozenMinor, text) {
  if (typeof frozenMinor !== 'number') return null;
  if (amountMinor === frozenMinor) return text.t('month.asExpected');
  return text.t('month.expected', { amount: text.money(frozenMinor) });
}

export function EnteredRow({ category, plan, amountMinor, period, frozenMinor }) {
  const navigation = useNavigation();
  const { read } = useDatabase();
  const attempt = useAttempt();
  const text = useText();
  const { calendar } = useHousehold().forecast;
  const categoryId = category.id;

  const open = () =>
    attempt(async () => {
      const bill = await read(readOnlyBill, category, period);
      if (bill) navigation.navigate('BillSheet', { bill });
      else navigation.navigate('records', { screen: 'Records', params: { categoryId } });
    });

  const isWhole = isComplete(plan, period);
  const bills = category.bills.filter((bill) => bill.period === period);
  const asked = questionFor(plan, calendar);
  const question = bills.some((bill) => isAboutBill(asked, bill)) && asked;
  const role = bills.find(isOneOff)?.role ?? 'usual';
  return (
    <MonthRow
      testID="month-entered"
      category={category}
      detail={isWhole && comparison(amountMinor, frozenMinor, text)}
      figure={text.money(amountMinor)}
      onPress={open}
    >
      {question ? (
        <BillQuestion question={question} isQuiet />
      ) : (
        <BillMarks {...{ plan, period, role }} />
      )}
    </MonthRow>
  );
}
