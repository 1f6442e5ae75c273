// The question whether a home's prices are rising. One of the bills that show it asks for them all.
import { BASIS_POINTS_IN_WHOLE as WHOLE, lowerMedian, sum } from '../exact';
import { actualIn, amountsOf } from '../forecast/history';
import { monthsBefore } from '../forecast/past';
import { lastYearOf } from '../forecast/seasons';
import { movesOf } from '../forecast/steady';
import { MAX_INFLATION_BASIS_POINTS } from '../limits';
import { memoizedPer } from '../memo';
import { addMonths, monthsBetween } from '../periods';
import { answersWith } from '../plan/patches';
import { planOf } from '../plan/plan';

const MONTHS_COMPARED = { least: 3, most: 6 };
const CLIMB = { leastMonths: 9, endBills: 3, deepestFallPct: 15 };
const WORTH_ASKING_BASIS_POINTS = 1500;
const ROUNDED_TO_BASIS_POINTS = 500;
const MONTHS_BEFORE_ASKING_AGAIN = 6;

const riseOf = (factor) => Math.round(WHOLE * (factor - 1));

/** Whether no one move makes up half of the rise. One that does is this bill's new price. */
function isGradual(months) {
  const riseMinor = months.at(-1).amountMinor - months[0].amountMinor;
  return movesOf(months).every(
    ({ from, to }) => 2 * (to.amountMinor - from.amountMinor) < riseMinor,
  );
}

/** With no earlier year to go by, a bill shows a rise only if it has climbed and never fallen far. */
function climbOf(months) {
  const [first, last] = [months.slice(0, CLIMB.endBills), months.slice(-CLIMB.endBills)];
  const span = monthsBetween(months[0].period, months.at(-1).period);
  if (span < CLIMB.leastMonths || months.length < 2 * CLIMB.endBills) return null;
  const hasFallen = movesOf(months).some(
    ({ from, to }) => to.amountMinor * 100 < from.amountMinor * (100 - CLIMB.deepestFallPct),
  );
  const hasRisen = Math.min(...amountsOf(last)) > Math.max(...amountsOf(first));
  const factor = sum(amountsOf(last)) / sum(amountsOf(first));
  if (hasFallen || !hasRisen || !Number.isFinite(factor)) return null;
  const basisPoints = riseOf(factor ** (12 / monthsBetween(first[1].period, last[1].period)));
  return { basisPoints, isClear: isGradual(months) };
}

/** `{ basisPoints, isClear }`: by how much a bill is dearer than a year before. Null if it cannot tell. */
function riseShownBy(plan, { target, latest }) {
  const months = plan.kind === 'varies' && !plan.looksFixed ? monthsBefore(plan, target) : [];
  if (months.length === 0 || monthsBetween(months.at(-1).period, latest) > MONTHS_COMPARED.most)
    return null;
  const rises = months.slice(-MONTHS_COMPARED.most).flatMap(({ period, amountMinor }) => {
    const earlierMinor = actualIn(months, addMonths(period, -12))?.amountMinor;
    return earlierMinor > 0 ? riseOf(amountMinor / earlierMinor) : [];
  });
  if (rises.length < MONTHS_COMPARED.least)
    return plan.mayHeatHome ? null : climbOf(lastYearOf(months));
  // A cold winter makes a heating bill dearer month after month too.
  const isClear =
    !plan.mayHeatHome &&
    isGradual(lastYearOf(months)) &&
    Math.min(...rises) >= WORTH_ASKING_BASIS_POINTS;
  return { basisPoints: lowerMedian(rises), isClear };
}

/** `{ category, basisPoints }` if the home's bills show another rate than the user gave, or null. */
export const unexplainedRise = memoizedPer((calendar) => {
  const { categories, latest, inflationBasisPoints } = calendar;
  const wasJustAnswered = categories.some(
    ({ answers }) =>
      answers.inflation &&
      monthsBetween(answers.inflation, latest ?? answers.inflation) < MONTHS_BEFORE_ASKING_AGAIN,
  );
  const shown = (wasJustAnswered ? [] : categories).flatMap((category) => {
    const rise = riseShownBy(planOf(category, calendar), calendar);
    return rise ? { ...rise, category } : [];
  });
  if (shown.length === 0 || (shown.length === 1 && !shown[0].isClear)) return null;

  const { category, basisPoints } = lowerMedian(shown, (a, b) => a.basisPoints - b.basisPoints);
  const rate = Math.min(MAX_INFLATION_BASIS_POINTS, Math.max(0, basisPoints));
  if (Math.abs(rate - inflationBasisPoints) < WORTH_ASKING_BASIS_POINTS) return null;
  return {
    category,
    basisPoints: Math.round(rate / ROUNDED_TO_BASIS_POINTS) * ROUNDED_TO_BASIS_POINTS,
  };
});

export function askAboutRisingPrices(plan, calendar) {
  const rise = unexplainedRise(calendar);
  if (rise?.category !== plan.category) return null;
  const answers = answersWith(plan, 'inflation');
  const toldBasisPoints = calendar.inflationBasisPoints;
  return {
    kind: 'risingPrices',
    evidence: { basisPoints: rise.basisPoints, toldBasisPoints },
    options: {
      rising: { answers, home: { inflationBasisPoints: rise.basisPoints } },
      keep: { answers, home: { inflationBasisPoints: toldBasisPoints } },
    },
    answer: 'rising',
  };
}
