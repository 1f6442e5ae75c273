// Which of a payee's payments come at a regular pace. A payment has an `amountMinor`, and is `at` a
// number of days from some fixed day.
import { lowerMedian } from '../exact';
import { groupBy } from '../lists';

/** The gap between two payments is `days`, give or take `slack`. */
const PACES = [
  { weeks: 1, days: 7, slack: 2 },
  { weeks: 2, days: 14, slack: 3 },
  { months: 1, days: 30.4, slack: 8 },
  { months: 2, days: 60.9, slack: 9 },
  { months: 3, days: 91.3, slack: 12 },
  { months: 6, days: 182.6, slack: 15 },
  { months: 12, days: 365.3, slack: 21 },
];
const SHARE_ON_TIME = 0.8;
const SHARE_WITH_NONE_MISSED = 0.6;
// Twice a month is a day longer, on average, than every two weeks.
const WEEKLY_DRIFT_DAYS = 0.7;
const NEW_PRICE_AT_MOST_TIMES = 2;

/**
 * @typedef {object} Series
 * @property {object[]} payments Oldest first.
 * @property {{ weeks?: number, months?: number, days: number, slack: number }} pace
 * @property {boolean} isFixed Whether the amount mostly stays from one payment to the next.
 */

export const gapsOf = (payments) =>
  payments.slice(1).map(({ at }, before) => at - payments[before].at);

function paceOf(payments) {
  if (payments.length < 2) return null;
  const gaps = gapsOf(payments);
  const usual = lowerMedian(gaps);
  const pace = PACES.find(({ days, slack }) => Math.abs(usual - days) <= slack);
  if (!pace) return null;

  let [onTime, direct, drift] = [0, 0, 0];
  for (const gap of gaps) {
    const steps = Math.max(1, Math.round(gap / pace.days));
    const off = gap - steps * pace.days;
    if (Math.abs(off) > pace.slack) continue;
    onTime += 1;
    direct += Number(steps === 1);
    drift += off;
  }
  const isRegular =
    onTime >= SHARE_ON_TIME * gaps.length &&
    direct >= SHARE_WITH_NONE_MISSED * gaps.length &&
    !(pace.weeks && Math.abs(drift) > pace.slack + WEEKLY_DRIFT_DAYS * (onTime - pace.slack));
  return isRegular ? pace : null;
}

function seriesFrom(payments) {
  const pace = paceOf(payments);
  if (!pace) return null;
  const kept = payments.filter((each, at) => each.amountMinor === payments[at - 1]?.amountMinor);
  return { payments, pace, isFixed: 2 * kept.length >= payments.length - 1 };
}

/** Payments of one amount are one series, or two monthly ones that take turns. */
function atOneAmount(payments) {
  const whole = seriesFrom(payments);
  if (whole) return [whole];
  const halves = [0, 1].map((side) => seriesFrom(payments.filter((_, at) => at % 2 === side)));
  return halves.every((half) => half?.pace.months === 1) ? halves : [];
}

/** Whether `later` is the payment after `earlier`, at a new price. */
function follows(earlier, later, { days, slack }) {
  const [low, high] = [earlier.amountMinor, later.amountMinor].sort((a, b) => a - b);
  return Math.abs(later.at - earlier.at - days) <= slack && high <= NEW_PRICE_AT_MOST_TIMES * low;
}

function acrossPriceChanges(found, strays) {
  const joined = [];
  for (const series of found.sort((a, b) => a.payments[0].at - b.payments[0].at)) {
    const earlier = joined.find(
      ({ payments, pace }) =>
        pace === series.pace && follows(payments.at(-1), series.payments[0], pace),
    );
    if (earlier) earlier.payments = [...earlier.payments, ...series.payments];
    else joined.push(series);
  }
  // Among a shop's many payments, one would fit by chance.
  for (const series of strays.size <= 2 * joined.length ? joined : []) {
    const { payments, pace } = series;
    const first = [...strays].find((stray) => follows(stray, payments[0], pace));
    const last = [...strays].find((stray) => follows(payments.at(-1), stray, pace));
    series.payments = [first, ...payments, last].filter(Boolean);
    for (const taken of [first, last]) strays.delete(taken);
  }
  return joined;
}

const hasRepeatedAmount = (payments) =>
  new Set(payments.map(({ amountMinor }) => amountMinor)).size < payments.length;

// More amounts than this that come again are a shop's prices.
const MOST_AMOUNTS = 24;

function fixedSeries(payments) {
  const groups = hasRepeatedAmount(payments) ? groupBy(payments, (each) => each.amountMinor) : [];
  const repeated = [...groups.values()].filter(({ length }) => length > 1);
  const found = repeated.length > MOST_AMOUNTS ? [] : repeated.flatMap(atOneAmount);
  if (found.length === 0) return [];
  const strays = new Set(payments);
  for (const series of found) for (const payment of series.payments) strays.delete(payment);
  const joined = acrossPriceChanges(found, strays);
  const rest = seriesFrom([...strays]);
  return rest?.pace.months ? [...joined, rest] : joined;
}

/** @returns {Series[]} Those among `payments`, which are in order. A payment may be in none. */
export function seriesIn(payments) {
  const whole = seriesFrom(payments);
  if (whole?.pace.months) return [whole];
  const found = fixedSeries(payments);
  return found.length > 0 || !whole ? found : [whole];
}

/** How many times a series has been due and not come, by the day `at`. */
export const missedBy = ({ payments, pace }, at) =>
  Math.max(0, Math.floor((at - payments.at(-1).at - pace.slack) / pace.days));
