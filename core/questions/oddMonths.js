// The question about a varying bill's unusual months: one-offs, a new price, or just how it varies?
import { median, sum } from '../exact';
import { figureBy } from '../forecast/forecast';
import { actualIn, amountsOf, before, since } from '../forecast/history';
import { METHODS } from '../forecast/methods';
import { monthsBefore } from '../forecast/past';
import { HEATING_SHARES, knowsSeasons } from '../forecast/seasons';
import { hasNoSeasons, steadinessOf } from '../forecast/steady';
import { isBackToNormal, unusualMonth } from '../forecast/unusual';
import { addMonths, monthOf, monthsBetween } from '../periods';
import { surplusIn } from '../plan/due';
import { billsIn, isOneOff, oneOffRole } from '../plan/ledger';
import { answersWith, markOf, oddTopic, patched } from '../plan/patches';
import { nextDuePeriod } from '../plan/plan';
import { NEW_PRICE_AT_MOST_TIMES } from './lines';

const NEARBY_BILLS_READ = 3;
const FIRST_BILL_TIMES = 5;
const HEATING_SEASON_SHARE = 65;
const NEWS_FOR_MONTHS = 3;
const LAGS_BELOW_PCT = 85;

const isAboutAsHigh = (minor, highMinor) => 3 * minor > 2 * highMinor;

/** The months in which a spike would move one of the next twelve forecasts. */
function monthsInUse(months, { monthsThatWeigh }) {
  const latest = months.at(-1).period;
  return months
    .slice(-monthsThatWeigh)
    .filter(
      ({ period }, at, last) =>
        monthsBetween(period, latest) < monthsThatWeigh ||
        !last.slice(at + 1).some((later) => monthOf(later.period) === monthOf(period)),
    );
}

/** As `unusualMonth`. A first bill is judged by those after it. */
function howUnusual(plan, { period, amountMinor }, earlier, later) {
  if (earlier.length > 0) {
    return isBackToNormal(plan, period, amountMinor) ? null : unusualMonth(plan, period);
  }
  const standsOut =
    later.length === NEARBY_BILLS_READ &&
    later.every((minor) => minor > 0 && amountMinor > FIRST_BILL_TIMES * minor);
  return standsOut ? { direction: 'high', expectedMinor: median(later), amountMinor } : null;
}

const usualBillsIn = ({ category }, period) =>
  billsIn(category, period)?.filter((bill) => !isOneOff(bill));

/** The bills beyond the usual ones if they go far to explain the month, or else its largest. */
function oneOffMarks(plan, { period, amountMinor, expectedMinor }) {
  const [bills, surplus] = [usualBillsIn(plan, period), surplusIn(plan, period)];
  if (surplus.length === 0 || 2 * sum(amountsOf(surplus)) < amountMinor - expectedMinor) {
    const largest = bills.reduce((a, b) => (b.amountMinor > a.amountMinor ? b : a));
    return [markOf(largest, 'inPlace')];
  }
  const hasUsualBill = surplus.length < bills.length;
  const role = oneOffRole({ hasUsualBill, isFinished: period < plan.currentPeriod });
  return surplus.map((bill) => markOf(bill, role));
}

/** The likeliest answer about a month that is unusually high, or null if it needs no question. */
function readingOfHigh(plan, months, month, expectedMinor, target) {
  const { period, amountMinor } = month;
  const earlier = before(months, period);
  const later = amountsOf(since(months, addMonths(period, 1)).slice(0, NEARBY_BILLS_READ));
  const isAsHigh = (other) => isAboutAsHigh(other?.amountMinor, amountMinor);
  const isFirstWinter =
    plan.mayHeatHome &&
    HEATING_SHARES[monthOf(period) - 1] >= HEATING_SEASON_SHARE &&
    !(earlier.length > 0 && knowsSeasons(earlier));
  if (
    isFirstWinter ||
    [-12, 12].some((step) => isAsHigh(actualIn(months, addMonths(period, step))))
  ) {
    return null;
  }
  if (later.length > 0 && isAboutAsHigh(median(later), amountMinor)) {
    const next = figureBy(plan, plan.method, nextDuePeriod(plan, target) ?? target).minor;
    const lags = next * 100 < months.at(-1).amountMinor * LAGS_BELOW_PCT;
    const hasStayed = since(months, period).every(isAsHigh);
    return lags && hasStayed && hasNoSeasons(earlier, plan.mayHeatHome) ? 'newPrice' : null;
  }
  const isSteadyRise =
    later.length === 0 &&
    amountMinor <= NEW_PRICE_AT_MOST_TIMES * expectedMinor &&
    steadinessOf(months, plan.mayHeatHome);
  if (isSteadyRise) return 'newPrice';
  // Prices that climb month after month make a bill unusual without making it a one-off.
  return earlier.length > 0 && earlier.slice(-NEARBY_BILLS_READ).every(isAsHigh)
    ? 'varies'
    : 'once';
}

function findingFor(plan, month, target) {
  const { period } = month;
  if (oddTopic(period) in plan.category.answers || !usualBillsIn(plan, period)) return null;
  const months = monthsBefore(plan, target);
  const later = amountsOf(since(months, addMonths(period, 1)).slice(0, NEARBY_BILLS_READ));
  const unusual = howUnusual(plan, month, before(months, period), later);
  if (!unusual) return null;

  const isNews = later.length === 0 && monthsBetween(period, plan.currentPeriod) <= NEWS_FOR_MONTHS;
  const reading =
    unusual.direction === 'high'
      ? readingOfHigh(plan, months, month, unusual.expectedMinor, target)
      : 'varies';
  if (!reading || (reading === 'varies' && !isNews)) return null;
  const found = { ...unusual, period, reading, isLatest: later.length === 0 };
  return { ...found, marks: oneOffMarks(plan, found) };
}

/** Each month is judged as if the one-offs found before it had been marked. */
function findingsFor(plan, target) {
  const months = monthsBefore(plan, target);
  const findings = [];
  let soFar = plan;
  for (const month of months.length > 0 ? monthsInUse(months, METHODS[plan.method]) : []) {
    const finding = findingFor(soFar, month, target);
    if (finding) findings.push(finding);
    if (finding?.reading !== 'once') continue;
    soFar = { ...soFar, category: patched(soFar.category, { marks: finding.marks }) };
  }
  return findings;
}

export function askAboutOddMonths(plan, target) {
  if (plan.kind !== 'varies' || plan.looksFixed) return null;
  const all = findingsFor(plan, target);
  // One answer goes for every month that the question names.
  const lead = all.filter(({ reading }) => reading !== 'varies').at(-1) ?? all.at(-1);
  if (!lead) return null;
  const months = lead.reading === 'once' ? all.filter(({ reading }) => reading === 'once') : [lead];

  const billsOf = ({ period }) => usualBillsIn(plan, period);
  const mayBeNewPrice = lead.isLatest || lead.reading === 'newPrice';
  const marksOf = (some) => some.flatMap(({ marks }) => marks);
  const asNewPrice = [...marksOf(months.slice(0, -1)), markOf(billsOf(lead)[0], 'newPrice')];
  const options = {
    once: { marks: marksOf(months) },
    ...(mayBeNewPrice && { newPrice: { marks: asNewPrice } }),
    varies: { answers: answersWith(plan, ...months.map(({ period }) => oddTopic(period))) },
  };
  return {
    kind: 'oneOff',
    evidence: { months },
    options,
    answer: lead.reading,
    isMinor: lead.reading === 'varies',
    billIds: months.flatMap(billsOf).map(({ id }) => id),
  };
}
