// The evidence that a statement's payee is a bill.
import { lineRhythmText, rhythmText } from './plan';

/** Such as "Monthly, about the 4th · $10.99". */
export function seriesText({ terms, isFixed, payments, hasStopped }, text) {
  const say = (key, details) => text.t(`importScreen.payee.${key}`, details);
  const { months, dueDay: day, amountMinor } = terms;
  const when = day
    ? say('aboutDay', { rhythm: rhythmText(months, text), day: text.ordinal(day) })
    : lineRhythmText(terms, null, text);
  const [usual, amount] = [amountMinor, payments.at(-1).amountMinor].map(text.money);
  const price = usual === amount ? usual : say('now', { usual, amount });
  return [when, isFixed ? price : say('varies'), ...(hasStopped ? [say('ended')] : [])].join(' · ');
}
