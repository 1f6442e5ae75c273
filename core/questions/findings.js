// Where a plan's lines and its bills part ways: another price, a line gone or come, a yearly rise.
import { BASIS_POINTS_IN_WHOLE, isWithinPct, prorate } from '../exact';
import { STEADY_WITHIN_PCT } from '../forecast/steady';
import { PRICE_CHANGE_BASIS_POINTS } from '../limits';
import { lastWhile } from '../lists';
import { addMonths, laterOf, periodsFrom } from '../periods';
import { paidIn, surplusIn, unpaidIn } from '../plan/due';
import { latestBilled, LISTED } from '../plan/ledger';
import { firstPeriodOf, isRunning, movesUpTo, nextLineId, priceIn, stepsUpTo } from '../plan/lines';
import { ABSENCES_TO_END_A_LINE, listedMonths, observe } from '../plan/observed';
import { lineCharges } from '../plan/plan';
import { givesAmount, isUnknownPrice } from '../plan/prices';

const BILLS_THAT_VARY = 3;

const isOf = (line) => (charge) => charge.line === line;

function recentPeriods({ category, currentPeriod }) {
  const last = laterOf(currentPeriod, latestBilled(category));
  return periodsFrom(addMonths(last, 1 - LISTED.months), LISTED.months);
}

/** Each `{ bill, period, priceMinor }`, with the month that it was due in and the line's price then. */
const paymentsOf = (plan, line) =>
  recentPeriods(plan).flatMap((period) =>
    [...paidIn(plan, period)]
      .filter(([charge]) => charge.line === line)
      .sort(([a], [b]) => a.day - b.day)
      .map(([charge, bill]) => ({ bill, period, priceMinor: charge.amountMinor })),
  );

/** `{ line, bills, priceMinor, isExpected, varies }` if the line's last bills came at another amount. */
export function otherPriceOf(plan, line) {
  const off = lastWhile(
    paymentsOf(plan, line),
    ({ bill, priceMinor }) => bill.role === 'usual' && bill.amountMinor !== priceMinor,
  );
  if (off.length === 0) return null;
  const { bill: last, period, priceMinor } = off.at(-1);
  const equal = lastWhile(off, ({ bill }) => bill.amountMinor === last.amountMinor);
  const next = addMonths(period, 1);
  const steps = stepsUpTo(line, next);
  // What the user has typed since then holds, whatever this bill was.
  const isOvertaken =
    !isRunning(line, next) ||
    steps.some((step) => step.period > equal[0].period && givesAmount(step));
  const isNear = equal.length === 1 && isWithinPct(last.amountMinor, priceMinor, STEADY_WITHIN_PCT);
  if (isOvertaken || isNear) return null;
  return {
    line,
    bills: equal.map(({ bill }) => bill),
    priceMinor,
    isExpected: isUnknownPrice(steps.at(-1)),
    varies: equal.length === 1 && off.length >= BILLS_THAT_VARY,
  };
}

const isNews = ({ category }, period) => !(period <= category.answers.lines);

/** `{ line, priceMinor, period }` if a line has been absent twice since `period`, while other bills came. */
export function absenceOf(plan, line, { currentPeriod, hasBills }) {
  const countOf = (charges) => charges.filter(isOf(line)).length;
  const absent = lastWhile(
    recentPeriods(plan).filter((period) => countOf(lineCharges(plan, period)) > 0),
    (period) => countOf(unpaidIn(plan, period)) === countOf(lineCharges(plan, period)),
  );
  const proven = absent.filter(
    (period) => period < currentPeriod && isNews(plan, period) && hasBills(period),
  );
  if (proven.length < ABSENCES_TO_END_A_LINE || !isRunning(line, currentPeriod)) return null;
  const period = laterOf(absent[0], addMonths(firstPeriodOf(line), 1));
  return { line, period, priceMinor: priceIn(line, period) };
}

/** The `lines` that a fixed bill's bills show beside its own, and whether `othersRecur` as well. */
export function newcomersTo(plan) {
  const { category, months, currentPeriod } = plan;
  function observeIn(billed) {
    const bills = billed.flatMap((period) => surplusIn(plan, period));
    return observe(category, bills, { billed, months, currentPeriod, heatsHome: false });
  }
  const listed = listedMonths(category);
  const recent = observeIn(listed.filter((period) => isNews(plan, period)));
  // Two bills of a yearly line lie too far apart for both to be news.
  const yearly = observeIn(listed).lines.filter(
    ({ line, bills }) =>
      line.months.length === 1 &&
      isNews(plan, bills.at(-1).period) &&
      !isNews(plan, bills.at(-2).period),
  );
  const lines = [...recent.lines, ...yearly].map(({ line }, at) => ({
    ...line,
    id: nextLineId(category) + at,
  }));
  return { lines, othersRecur: recent.othersRecur };
}

const basisPointsOf = ({ fromMinor, toMinor }) =>
  prorate(toMinor - fromMinor, BASIS_POINTS_IN_WHOLE, fromMinor);

/** `{ line, change, earlier }` if a line rose in the same month of the last two years. It offers the smaller rise. */
export function yearlyRiseOf({ category, currentPeriod }, line) {
  const rises = movesUpTo(line, currentPeriod).filter(
    ({ fromMinor, toMinor }) =>
      fromMinor > 0 && toMinor > fromMinor && !isWithinPct(toMinor, fromMinor, STEADY_WITHIN_PCT),
  );
  const last = rises.at(-1);
  const first = last && rises.find(({ period }) => period === addMonths(last.period, -12));
  if (!first) return null;

  const period = addMonths(last.period, 12);
  const earlier = [first, last].map(basisPointsOf);
  const basisPoints = Math.min(...earlier, PRICE_CHANGE_BASIS_POINTS.most);
  const isOpen =
    period >= currentPeriod &&
    period > latestBilled(category) &&
    isRunning(line, period) &&
    !(last.period <= category.answers.rise) &&
    !line.priceChanges.some((change) => change.kind === 'yearly' || change.period === period);
  return isOpen ? { line, earlier, change: { period, kind: 'yearly', basisPoints } } : null;
}
