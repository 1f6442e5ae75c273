// A line is one fixed charge, such as the rent or a subscription. See `LINE` in fields.js.
import { dayIn, DAYS_IN_WEEK, daysEvery } from '../days';
import { memoizedPer } from '../memo';
import { monthOf } from '../periods';
import { changesUpTo, endsUnknown, hasStopped, learntFrom, priceSteps } from './prices';

export const firstPeriodOf = (line) => line.priceChanges[0].period;

/** The line with the prices that bills have taught it, as `learnt`. */
export const withLearntPrices = (line, { bills }) => ({
  ...line,
  learnt: bills
    .filter(({ role, lineId }) => role === 'newPrice' && lineId === line.id)
    .filter(({ period }) => period >= firstPeriodOf(line))
    .map((bill) => learntFrom(bill, bill.amountMinor)),
});

/** What a category stores of a plan's line. */
export const storedLine = ({ learnt, ...line }) => line;

/** How the line came to its price in `period`, as `priceSteps` gives it. Empty before it begins. */
export const stepsUpTo = memoizedPer((line, period) =>
  priceSteps(changesUpTo(line.priceChanges, line.learnt ?? [], period)),
);

export const priceIn = (line, period) =>
  stepsUpTo(line, period).at(-1)?.toMinor ?? line.priceChanges[0].amountMinor;

/** After a deal has ended, the old price stands in until the user or a bill gives the new one. */
export const isPriceKnown = (line, period) => !endsUnknown(stepsUpTo(line, period));

export function isRunning(line, period) {
  const steps = stepsUpTo(line, period);
  return steps.length > 0 && !hasStopped(steps);
}

/** The steps that moved the line's price, up to `period`. */
export const movesUpTo = (line, period) =>
  stepsUpTo(line, period).filter(
    ({ fromMinor, toMinor }) => fromMinor !== null && fromMinor !== toMinor,
  );

/** A `{ line, amountMinor, day }` for each time that the line is due in `period`. */
export function chargesOf(line, period) {
  if (!line.months.includes(monthOf(period)) || !isRunning(line, period)) return [];
  const days = line.weekly
    ? daysEvery(line.weekly.weeks * DAYS_IN_WEEK, line.weekly.date, period)
    : [dayIn(period, line.dueDay)];
  return days.map((day) => ({ line, amountMinor: priceIn(line, period), day }));
}

/** Above every id in use, so that no bill of a removed line is taken for the new one's. */
export const nextLineId = ({ lines, bills }) =>
  1 +
  bills.reduce(
    (most, { lineId }) => Math.max(most, lineId),
    Math.max(0, ...lines.map(({ id }) => id)),
  );
