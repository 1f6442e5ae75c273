// Whether a price that rose will rise again a year later.
import { BASIS_POINTS_IN_WHOLE, isWithinPct, prorate } from '../exact';
import { forecastFor } from '../forecast/forecast';
import { monthsBefore } from '../forecast/past';
import { movesOf, STEADY_WITHIN_PCT } from '../forecast/steady';
import { PRICE_CHANGE_BASIS_POINTS } from '../limits';
import { unaccented } from '../names';
import { addMonths } from '../periods';
import { latestBilled } from '../plan/ledger';
import { isRunning, movesUpTo } from '../plan/lines';
import { answersWith } from '../plan/patches';
import { nextDuePeriod } from '../plan/plan';
import { withChange } from '../plan/prices';
import { namesRentOrDues } from '../setup/commonBills';
import { unexplainedRise } from './risingPrices';

// A first rise past this is as likely to be a move or a new contract.
const USUAL_RISE_BASIS_POINTS = 1500;

const isRise = ({ fromMinor, toMinor }) =>
  fromMinor > 0 && toMinor > fromMinor && !isWithinPct(toMinor, fromMinor, STEADY_WITHIN_PCT);

const basisPointsOf = ({ fromMinor, toMinor }) =>
  prorate(toMinor - fromMinor, BASIS_POINTS_IN_WHOLE, fromMinor);

/**
 * `{ change, earlier, isLikely }` for the rise that would follow `rises`, each `{ period, fromMinor,
 * toMinor }`, or null. It offers the home's rate if there is one, and else the smaller of the last two.
 */
function nextRise({ category, currentPeriod }, rises, changes, risesYearly, calendar) {
  const last = rises.at(-1);
  const first = last && rises.find(({ period }) => period === addMonths(last.period, -12));
  if (!last || !(first || risesYearly)) return null;

  const period = addMonths(last.period, 12);
  const isOpen =
    period >= currentPeriod &&
    period > latestBilled(category) &&
    !(last.period <= category.answers.rise) &&
    !changes.some((change) => change.kind === 'yearly' || change.period === period);
  if (!isOpen) return null;

  const earlier = [first, last].filter(Boolean).map(basisPointsOf);
  const basisPoints =
    calendar.inflationBasisPoints || Math.min(...earlier, PRICE_CHANGE_BASIS_POINTS.most);
  const isLikely =
    Boolean(first) ||
    basisPoints <= USUAL_RISE_BASIS_POINTS ||
    calendar.inflationBasisPoints > 0 ||
    unexplainedRise(calendar) !== null;
  return { change: { period, kind: 'yearly', basisPoints }, earlier, isLikely };
}

/** `nextRise` with its `line`. A rent, dues or a yearly bill is asked about after one rise, and any other after two. */
export function yearlyRiseOf(plan, line, calendar) {
  const { category, currentPeriod } = plan;
  const risesYearly =
    line.months.length === 1 || namesRentOrDues(unaccented(`${category.name} ${line.name ?? ''}`));
  const rises = movesUpTo(line, currentPeriod).filter(isRise);
  const rise = nextRise(plan, rises, line.priceChanges, risesYearly, calendar);
  return rise && isRunning(line, rise.change.period) ? { ...rise, line } : null;
}

/** For a bill that comes once a year at a new amount each time, such as insurance. */
export function askAboutYearlyBill(plan, calendar) {
  const { category, kind, months } = plan;
  if (kind !== 'varies' || months.length !== 1 || plan.looksFixed) return null;
  const period = nextDuePeriod(plan, calendar.target);
  if (!period || forecastFor(plan, period)?.direction !== 'flat') return null;

  const moves = movesOf(monthsBefore(plan, period))
    .slice(-2)
    .map(({ from, to }) => ({
      period: to.period,
      fromMinor: from.amountMinor,
      toMinor: to.amountMinor,
    }));
  const rise = moves.every(isRise) && nextRise(plan, moves, category.priceChanges, true, calendar);
  if (!rise) return null;
  const answers = answersWith(plan, 'rise');
  return {
    kind: 'yearlyRise',
    evidence: { rises: [rise] },
    options: {
      rise: { answers, priceChanges: withChange(category.priceChanges, rise.change) },
      update: { answers },
    },
    answer: rise.isLikely ? 'rise' : 'update',
    isMinor: !rise.isLikely,
  };
}
