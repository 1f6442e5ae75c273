// What a category's other bills say about the one being typed. None of it blocks saving.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { isDue } from '@/core/forecast/schedule';
import { expectedIn } from '@/core/month/overview';
import { amountToRepeat, judgeTyped, withoutBill } from '@/core/month/typedBill';
import { isAwaited } from '@/core/month/usual';
import { readMonthOfBill } from '@/storage/bills';
import { roughMoney } from '@/text/month';

const TYPING_PAUSE_MS = 900;

/** Whether `value` has stayed the same for a moment. */
function useHasSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}

function sameMonthText({ billCount, totalMinor }, about, amountMinor, text) {
  const existing = text.money(totalMinor);
  const billed = text.t('editor.alreadyBilled', { ...about, count: billCount, existing });
  if (amountMinor === undefined) return billed;
  return `${billed} ${text.t('editor.together', { sum: text.money(totalMinor + amountMinor) })}`;
}

/** `bill` is the one being edited, which is not among the other bills. */
export function useBillHints({ category, values, amountMinor, busy, saving }, bill) {
  const { period, isOneOff } = values;
  const { read } = useDatabase();
  const { forecast } = useHousehold();
  const text = useText();
  const { data: month } = useQuery({
    queryKey: ['monthOfBill', category?.id, period, bill?.id],
    queryFn: () => read(readMonthOfBill, category.id, period, bill?.id),
    enabled: category !== undefined,
  });
  const others = useMemo(() => category && withoutBill(category, bill), [category, bill]);
  const hasPaused = useHasSettled(amountMinor);

  const entry = forecast.entries.find((each) => each.category === category);
  if (!entry) return {};

  const isExpected = isDue(entry.outlook.schedule, period) || Boolean(month?.frozenMinor);
  const expectedMinor = isExpected
    ? expectedIn(others, period, { [period]: month?.frozenMinor })
    : null;
  const hints = {
    expected:
      expectedMinor !== null && text.t('month.expected', { amount: text.money(expectedMinor) }),
    repeatMinor: amountToRepeat(others, period),
  };
  // Once written, the bill would be taken for its own duplicate.
  if (busy) return hints;

  const unusual = amountMinor !== undefined && !isOneOff && judgeTyped(others, period, amountMinor);
  // Every amount is too low while its first digits are typed.
  const warns = unusual && (unusual.direction === 'high' || hasPaused);
  const about = { name: text.name(category), period: text.period(period) };
  // The receipt has just named this month's bill, so a warning waits for a second amount.
  const last = saving.queued.at(-1)?.bill;
  const isOnReceipt = last?.categoryId === category.id && last.period === period;
  const tellsOfOthers = month?.billCount > 0 && !(isOnReceipt && values.amount === '');
  return {
    ...hints,
    unusual:
      warns &&
      text.t(`editor.unusual.${unusual.direction}`, {
        usual: roughMoney(unusual.expectedMinor, text),
      }),
    sameMonth: tellsOfOthers && sameMonthText(month, about, amountMinor, text),
    awaitsAnother: isAwaited(others, period),
  };
}
