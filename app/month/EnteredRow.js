// A category's bills of this month, with what was expected and any question that they raise.
import { useNavigation } from '@react-navigation/native';
import { BillMarks } from '@/components/BillMarks';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { questionAbout } from '@/core/month/questions';
import { isAwaited } from '@/core/month/usual';
import { useAttempt } from '@/hooks/useAction';
import { readOnlyBill } from '@/storage/month';
import { BillQuestion } from './BillQuestion';
import { MonthRow } from './MonthRow';

function comparison(amountMinor, frozenMinor, text) {
  if (typeof frozenMinor !== 'number') return null;
  if (amountMinor === frozenMinor) return text.t('month.asExpected');
  return text.t('month.expected', { amount: text.money(frozenMinor) });
}

export function EnteredRow({ category, amountMinor, period, frozenMinor }) {
  const navigation = useNavigation();
  const { read } = useDatabase();
  const attempt = useAttempt();
  const text = useText();
  const categoryId = category.id;

  const open = () =>
    attempt(async () => {
      const bill = await read(readOnlyBill, category, period);
      if (bill) navigation.navigate('BillSheet', { bill });
      else navigation.navigate('records', { screen: 'Records', params: { categoryId } });
    });

  const isWhole = !isAwaited(category, period);
  const question = questionAbout(category, period, period);
  return (
    <MonthRow
      testID="month-entered"
      category={category}
      detail={isWhole && comparison(amountMinor, frozenMinor, text)}
      figure={text.money(amountMinor)}
      onPress={open}
    >
      {isWhole && (
        <BillMarks
          category={category}
          period={period}
          isOneOff={period in category.withoutOneOffs}
        />
      )}
      {question && <BillQuestion question={question} isMarked />}
    </MonthRow>
  );
}
