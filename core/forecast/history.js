// A history is a list of months with their amounts, oldest first. A month with no bill is absent.

/** @typedef {{ period: string, amountMinor: number }} Month */

/** Sums bills by month into `{ period: amountMinor }`. */
export function monthlyActuals(bills) {
  const actuals = {};
  for (const { period, amountMinor } of bills) {
    actuals[period] = (actuals[period] ?? 0) + amountMinor;
  }
  return actuals;
}

/** The actuals as a list of months, oldest first. */
export const toHistory = (actuals) =>
  Object.keys(actuals)
    .sort()
    .map((period) => ({ period, amountMinor: actuals[period] }));

function countBefore(history, period) {
  let [low, high] = [0, history.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (history[middle].period < period) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const before = (history, period) => history.slice(0, countBefore(history, period));

/** The months from `period` on. */
export const since = (history, period) => history.slice(countBefore(history, period));

/** The actual of one month, or undefined. */
export function actualIn(history, period) {
  const month = history[countBefore(history, period)];
  return month?.period === period ? month : undefined;
}

export const amountsOf = (months) => months.map((month) => month.amountMinor);

/** The months that still count once a fresh start has a bill of its own. */
export function sinceFreshStart(months, freshStart) {
  const fresh = freshStart === null ? months : since(months, freshStart);
  return fresh.length > 0 ? fresh : months;
}
