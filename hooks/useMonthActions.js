// The one-tap answers about a month's bills. Each says what it did, and can be undone.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { closingMonth } from '@/core/month/overview';
import { acceptingPrice } from '@/core/month/priceQuestion';
import { callOneOff, enterFixedBills, undoFixedBills, undoOneOff } from '@/storage/month';
import { changeCategorySettings } from '@/storage/settings';
import { useAttempt } from './useAction';
import { useToasts } from './useToasts';

export function useMonthActions() {
  const { write } = useDatabase();
  const { categoriesById } = useHousehold();
  const attempt = useAttempt();
  const toasts = useToasts();
  const text = useText();

  const about = (categoryId, period) => ({
    name: text.name(categoriesById.get(categoryId)),
    period: text.period(period),
  });
  const offerUndo = (message, ...job) =>
    toasts.offerUndo(message, {
      label: text.t('records.undo'),
      onPress: () => attempt(() => write(...job)),
    });

  const enterFixed = (period, picks) =>
    attempt(async () => {
      const entered = await write(enterFixedBills, period, picks);
      if (entered.length === 0) return;
      const message = text.t(entered.length === 1 ? 'editor.saved' : 'month.savedSeveral', {
        ...about(entered[0].categoryId, period),
        bills: entered.length,
        amount: text.money(sum(amountsOf(entered))),
      });
      offerUndo(message, undoFixedBills, entered);
    });

  const closing = (categoryId, period, isMarked) => [
    changeCategorySettings,
    categoryId,
    (stored) => closingMonth(stored, period, isMarked),
  ];

  const markNoBill = (categoryId, period) =>
    attempt(async () => {
      await write(...closing(categoryId, period, true));
      const message = text.t('month.markedNoBill', about(categoryId, period));
      offerUndo(message, ...closing(categoryId, period, false));
    });

  const markOneOff = ({ categoryId, period }) =>
    attempt(async () => {
      const undo = await write(callOneOff, categoryId, period);
      offerUndo(text.t('month.markedOneOff', about(categoryId, period)), undoOneOff, undo);
    });

  const acceptPrice = (question) =>
    attempt(async () => {
      const { categoryId, period, amountMinor } = question;
      let before;
      await write(changeCategorySettings, categoryId, (stored) => {
        before = { priceChanges: stored.priceChanges, method: stored.method };
        return acceptingPrice(stored, question);
      });
      const details = { ...about(categoryId, period), amount: text.money(amountMinor) };
      offerUndo(
        text.t('month.priceAccepted', details),
        changeCategorySettings,
        categoryId,
        () => before,
      );
    });

  return {
    enterFixed,
    markNoBill,
    reopen: (categoryId, period) => attempt(() => write(...closing(categoryId, period, false))),
    markOneOff,
    /** The two answers to a `priceQuestion`, each `{ label, onPress }`. */
    answersTo: (question) => [
      { label: text.t('month.newPrice'), onPress: () => acceptPrice(question) },
      { label: text.t('month.justOnce'), onPress: () => markOneOff(question) },
    ],
  };
}
