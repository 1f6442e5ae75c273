// How a bill compares with its category's last billed month before it.
import { before, regularHistory } from './forecast/history';

/**
 * `{ period, percent }`, or null when there is nothing like it to compare: for a first bill, a
 * one-off, one of several in its month, or one that follows a bill of zero.
 */
export function changeSinceLastTime(category, { period, amountMinor, isOneOff }) {
  const monthMinor = category.withoutOneOffs[period] ?? category.actuals[period];
  if (isOneOff || amountMinor !== monthMinor) return null;
  const last = before(regularHistory(category), period).at(-1);
  if (!last?.amountMinor) return null;
  return {
    period: last.period,
    percent: (100 * (amountMinor - last.amountMinor)) / last.amountMinor,
  };
}
