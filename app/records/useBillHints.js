// What a category's plan says about the bill that is being typed. None of it blocks saving.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { awaitedRow, expectedIn } from '@/core/month/overview';
import { amountToRepeat, judgeTyped } from '@/core/month/typedBill';
import { awaitedIn, isComplete } from '@/core/plan/due';
import { countIn, isOneOff } from '@/core/plan/ledger';
import { readSavedForecast } from '@/storage/bills';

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

function sameMonthText(category, period, amountMinor, text) {
  const totalMinor = category.actuals[period];
  const billed = text.t('editor.alreadyBilled', {
    name: text.name(category),
    period: text.period(period),
    count: countIn(category, period),
    existing: text.money(totalMinor),
  });
  if (amountMinor === undefined) return billed;
  return `${billed} ${text.t('editor.together', { sum: text.money(totalMinor + amountMinor) })}`;
}

/** What This month says is to come. A month that awaits nothing gives its forecast. */
function expectedText(plan, period, saved, text) {
  const awaited = awaitedIn(plan, period);
  const monthMinor = expectedIn(plan, period, saved);
  if (monthMinor === null) return null;
  const minor =
    awaited.length > 0 ? awaitedRow(plan, period, awaited, saved).restMinor : monthMinor;
  const key = awaited.length > 1 ? 'editor.expectedOver' : 'month.expected';
  return text.t(key, { amount: text.money(minor), bills: awaited.length });
}

export function useBillHints({ plan, values, role, amountMinor, busy, saving }) {
  const { period, note, lineId } = values;
  const category = plan?.category;
  const { read } = useDatabase();
  const text = useText();
  const { data: savedMinor } = useQuery({
    queryKey: ['savedForecast', category?.id, period],
    queryFn: () => read(readSavedForecast, category.id, period),
    enabled: category !== undefined,
  });
  const hasPaused = useHasSettled(amountMinor);
  if (!plan) return {};

  const hints = {
    expected: role !== 'extra' && expectedText(plan, period, { [period]: savedMinor }, text),
    repeatMinor: amountToRepeat(plan, period, lineId),
  };
  // Once written, the bill would be taken for its own duplicate.
  if (busy) return hints;

  const isJudged = amountMinor !== undefined && !isOneOff({ role });
  const unusual = isJudged && judgeTyped(plan, period, { amountMinor, note, lineId });
  // Every amount is too low while its first digits are typed.
  const warns = unusual && (unusual.direction === 'high' || hasPaused);
  // The receipt has just named this month's bill, so a warning waits for a second amount.
  const last = saving.queued.at(-1)?.bill;
  const isOnReceipt = last?.categoryId === category.id && last.period === period;
  const tellsOfOthers = period in category.actuals && !(isOnReceipt && values.amount === '');
  return {
    ...hints,
    unusual:
      warns &&
      text.t(`editor.unusual.${unusual.direction}`, {
        usual: text.roughMoney(unusual.expectedMinor),
      }),
    sameMonth: tellsOfOthers && sameMonthText(category, period, amountMinor, text),
    awaitsAnother: !isComplete(plan, period) || role === 'extra' || plan.kind === 'occasional',
  };
}
