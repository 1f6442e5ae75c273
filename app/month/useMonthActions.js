// The one-tap actions on a month's bills. Each says what it did, and can be undone.
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { patchForKind, patchForNoBill } from '@/core/plan/patches';
import { useAttempt } from '@/hooks/useAction';
import { usePlanChange } from '@/hooks/usePlanChange';
import { useUndoable } from '@/hooks/useUndoable';
import { enterFixedBills } from '@/storage/month';

export function useMonthActions() {
  const attempt = useAttempt();
  const writeUndoably = useUndoable();
  const change = usePlanChange();
  const text = useText();

  const say = (key, category, period, details) =>
    text.t(key, { name: text.name(category), period: text.period(period), ...details });

  /** Each pick is a `{ category, charge }`. */
  function enterFixed(period, picks) {
    function receiptFor(entered) {
      if (entered.length === 0) return null;
      const { category } = picks.find((pick) => pick.category.id === entered[0].categoryId);
      const key = entered.length === 1 ? 'editor.saved' : 'month.savedSeveral';
      const details = { bills: entered.length, amount: text.money(sum(amountsOf(entered))) };
      return say(key, category, period, details);
    }
    return attempt(() => writeUndoably(receiptFor, enterFixedBills, period, picks));
  }

  return {
    enterFixed,
    markNoBill: (category, period) =>
      change(
        category,
        (plan) => patchForNoBill(plan, period, true),
        say('month.markedNoBill', category, period),
      ),
    reopen: (category, period) => change(category, (plan) => patchForNoBill(plan, period, false)),
    makeFixed: (category) =>
      change(
        category,
        (plan, calendar) => patchForKind(plan, 'fixed', calendar),
        text.t('answer.stored', { name: text.name(category), answer: text.t('about.kinds.fixed') }),
      ),
  };
}
