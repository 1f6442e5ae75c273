// A category's bills of this month, with what was expected and any question that they raise.
import { useNavigation } from '@react-navigation/native';
import { BillMarks } from '@/components/BillMarks';
import { Chip } from '@/components/Chip';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { unusualMonth } from '@/core/forecast/unusual';
import { priceQuestion } from '@/core/month/priceQuestion';
import { isAwaited } from '@/core/month/usual';
import { useAttempt } from '@/hooks/useAction';
import { useMonthActions } from '@/hooks/useMonthActions';
import { readOnlyBill } from '@/storage/month';
import { MonthRow } from './MonthRow';
import { PriceQuestion } from './PriceQuestion';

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
  const actions = useMonthActions();
  const categoryId = category.id;

  const open = () =>
    attempt(async () => {
      const bill = await read(readOnlyBill, category, period);
      if (bill) navigation.navigate('BillSheet', { bill });
      else navigation.navigate('records', { screen: 'Records', params: { categoryId } });
    });

  const isWhole = !isAwaited(category, period);
  const question = priceQuestion(category, period, period);
  // Among very many bills, no one of them can be called the odd one.
  const offersOneOff =
    isWhole && !question && category.parts[period] !== null && unusualMonth(category, period);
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
      {question && <PriceQuestion question={question} />}
      {offersOneOff && (
        <Chip
          ground="linkTint"
          label={text.t('month.callOneOff')}
          onPress={() => actions.markOneOff({ categoryId, period })}
        />
      )}
    </MonthRow>
  );
}
