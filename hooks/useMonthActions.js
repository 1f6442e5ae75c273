// The one-tap answers about a month's bills. Each says what it did, and can be undone.
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { closingMonth } from '@/core/month/overview';
import { acceptingPrice } from '@/core/month/questions';
import { callOneOff, enterFixedBills, undoFixedBills, undoOneOff } from '@/storage/month';
import { changeCategorySettings } from '@/storage/settings';
import { useAttempt } from './useAction';
import { useOfferUndo } from './useOfferUndo';

const closing = ({ id }, period, isMarked) => [
  changeCategorySettings,
  id,
  (stored) => closingMonth(stored, period, isMarked),
];

export function useMonthActions() {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const text = useText();

  const say = (key, category, period, details) =>
    text.t(key, { name: text.name(category), period: text.period(period), ...details });

  const enterFixed = (period, picks) =>
    attempt(async () => {
      const entered = await write(enterFixedBills, period, picks);
      if (entered.length === 0) return;
      const { category } = picks.find((pick) => pick.category.id === entered[0].categoryId);
      const key = entered.length === 1 ? 'editor.saved' : 'month.savedSeveral';
      const details = { bills: entered.length, amount: text.money(sum(amountsOf(entered))) };
      offerUndo(say(key, category, period, details), undoFixedBills, entered);
    });

  const markNoBill = (category, period) =>
    attempt(async () => {
      await write(...closing(category, period, true));
      offerUndo(say('month.markedNoBill', category, period), ...closing(category, period, false));
    });

  const markOneOff = ({ category, period }) =>
    attempt(async () => {
      const undo = await write(callOneOff, category.id, period);
      offerUndo(say('month.markedOneOff', category, period), undoOneOff, undo);
    });

  const acceptPrice = (question) =>
    attempt(async () => {
      const { category, period, amountMinor } = question;
      let before;
      await write(changeCategorySettings, category.id, (stored) => {
        before = { priceChanges: stored.priceChanges, method: stored.method };
        return acceptingPrice(stored, question);
      });
      const message = say('month.priceAccepted', category, period, {
        amount: text.money(amountMinor),
      });
      offerUndo(message, changeCategorySettings, category.id, () => before);
    });

  /** The answers to what `questionAbout` gives, each `{ label, onPress }`. */
  function answersTo(question) {
    const answer = (key, carryOut) => ({ label: text.t(key), onPress: () => carryOut(question) });
    return question.kind === 'price'
      ? [answer('month.newPrice', acceptPrice), answer('month.justOnce', markOneOff)]
      : [answer('month.callOneOff', markOneOff)];
  }

  const reopen = (category, period) => attempt(() => write(...closing(category, period, false)));

  return { enterFixed, markNoBill, reopen, answersTo };
}
