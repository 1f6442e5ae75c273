// What a category's other bills say about the one being typed. None of it blocks saving.
import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { slipOf, usualBill } from '@/core/bills';
import { readOtherBills } from '@/storage/records';

const NO_BILLS = { months: [], latest: null };

export function useBillHints({ category, period, amountMinor, exceptId }) {
  const { read } = useDatabase();
  const text = useText();
  const { data: { months, latest } = NO_BILLS } = useQuery({
    queryKey: ['otherBills', category?.id, exceptId],
    queryFn: () => read(readOtherBills, category, exceptId),
    enabled: category !== undefined,
  });

  const hasAmount = amountMinor !== undefined;
  const usualMinor = usualBill(months);
  const slip = hasAmount && slipOf(amountMinor, usualMinor);
  const sameMonth = months.find((month) => month.period === period);
  const sameMonthSentences = sameMonth && [
    text.t('editor.alreadyBilled', {
      name: text.name(category),
      count: sameMonth.billCount,
      existing: text.money(sameMonth.totalMinor),
      period: text.period(period),
    }),
    hasAmount && text.t('editor.together', { sum: text.money(sameMonth.totalMinor + amountMinor) }),
  ];

  return {
    lastAmountMinor: latest?.amountMinor,
    slip: slip && text.t(`editor.slip.${slip}`, { usual: text.money(usualMinor) }),
    sameMonth: sameMonthSentences?.filter(Boolean).join(' '),
  };
}
