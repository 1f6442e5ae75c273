// Questions whose answer changes how a varying bill's amount is worked out.
import { isWithinPct, median } from '../exact';
import { figureBy, FLAT_WITHIN_PCT } from '../forecast/forecast';
import { amountsOf } from '../forecast/history';
import { monthsBefore, pastFor } from '../forecast/past';
import { replay, totalBilled, totalMiss } from '../forecast/replay';
import { HEATING_SHARES, isWinter, knowsSeasons } from '../forecast/seasons';
import { steadinessOf } from '../forecast/steady';
import { monthOf, monthsBetween } from '../periods';
import { latestBilled } from '../plan/ledger';
import { patchForHeating, patchForMethod } from '../plan/patches';
import { nextDuePeriod } from '../plan/plan';

const COMPARED_MONTHS = { least: 6, most: 12 };
const SUMMER_SHARE = 45;
const MOST_PCT_OF_STANDARD_MISS = 90;
const LEAST_SAVED_PCT_OF_BILLS = 2;

// Gas that costs about as much in winter as in summer is only for cooking.
function ignoresWinter(months) {
  const isSummer = ({ period }) => HEATING_SHARES[monthOf(period) - 1] <= SUMMER_SHARE;
  const [winter, summer] = [isWinter, isSummer].map((isIn) => amountsOf(months.filter(isIn)));
  return winter.length > 0 && summer.length > 0 && 2 * median(winter) < 3 * median(summer);
}

export function askAboutHeating(plan, target) {
  if (plan.kind !== 'varies' || plan.category.heating !== 'maybe') return null;
  const months = monthsBefore(plan, target);
  if (months.length === 0 || knowsSeasons(months)) return null;
  const isMinor = ignoresWinter(months);
  return {
    kind: 'heating',
    evidence: {},
    options: { heats: patchForHeating(plan, true), keep: patchForHeating(plan, false) },
    answer: isMinor ? 'keep' : 'heats',
    isMinor,
  };
}

/** A bill that moves by cents, and whose forecast lags behind its price. */
function laggingEvidence(plan, target) {
  const period = nextDuePeriod(plan, target);
  const past = period && pastFor(plan, period);
  if (!past || past.price || !steadinessOf(past.months, plan.mayHeatHome)) return null;
  const standardMinor = figureBy(plan, 'standard', period).minor;
  // The question names the bill as it came, so that must be off too, and not just its scaled amount.
  const lags = [past.latest, past.months.at(-1)].every(
    ({ amountMinor }) => !isWithinPct(standardMinor, amountMinor, FLAT_WITHIN_PCT),
  );
  return lags ? { latest: past.latest, standardMinor } : null;
}

function replayEvidence(plan, target) {
  const standard = replay(plan, 'standard', target, COMPARED_MONTHS.most);
  if (standard.length < COMPARED_MONTHS.least) return null;
  const [standardMiss, billedMinor] = [totalMiss(standard), totalBilled(standard)];
  const savesEnough = (miss) =>
    (standardMiss - miss) * 100 > billedMinor * LEAST_SAVED_PCT_OF_BILLS;
  if (!savesEnough(0)) return null;
  const adaptiveMiss = totalMiss(replay(plan, 'adaptive', target, COMPARED_MONTHS.most));
  const isBetter =
    adaptiveMiss * 100 < standardMiss * MOST_PCT_OF_STANDARD_MISS && savesEnough(adaptiveMiss);
  return isBetter ? { count: standard.length, standardMiss, adaptiveMiss, billedMinor } : null;
}

export function askAboutMethod(plan, target) {
  const { category } = plan;
  if (plan.kind !== 'varies' || plan.method !== 'standard' || plan.looksFixed) return null;
  // After an answer, new evidence is a whole year of new bills.
  const [answeredAt, latest] = [category.answers.method, latestBilled(category)];
  if (!latest || (answeredAt && monthsBetween(answeredAt, latest) < COMPARED_MONTHS.most))
    return null;

  const evidence = laggingEvidence(plan, target) ?? replayEvidence(plan, target);
  const options = {
    adaptive: patchForMethod(plan, 'adaptive'),
    keep: patchForMethod(plan, 'standard'),
  };
  return evidence && { kind: 'adaptive', evidence, options, answer: 'adaptive' };
}
