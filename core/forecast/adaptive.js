// The adaptive method: the latest price of a steady bill, and otherwise a level × a season share.
// Every figure is rounded before the next step uses it, so that a calculator can follow.
import { compareRatios, divide, median, prorate, ratio, sum } from '../exact';
import { addMonths, monthOf, monthsBetween } from '../periods';
import { actualIn, amountsOf } from './history';
import { lastYearOf, seasonsOf } from './seasons';
import { steadinessOf } from './steady';

const NEAR_MONTHS = 2;
const RECENT_ACTUALS = 5;
const LATEST_AT_MOST = 2;
export const LASTING_RISE = { leastPct: 15, mostTimes: 2 };
export const FIRST_YEAR_RISE = { bills: 3, leastPct: 10, deepestFallPct: 40 };

const growthOf = ({ from, to }) => ratio(to.amountMinor, from.amountMinor);

/** Under inflation: the smallest rise on a year earlier, if every recent actual has a clear one. */
function lastingRise(past) {
  const steps = past
    .slice(-RECENT_ACTUALS)
    .map((to) => ({ from: actualIn(past, addMonths(to.period, -12)), to }));
  const isClear = ({ from, to }) =>
    from?.amountMinor > 0 &&
    to.amountMinor * 100 > from.amountMinor * (100 + LASTING_RISE.leastPct);
  if (steps.length < RECENT_ACTUALS || !steps.every(isClear)) return null;

  const [{ from, to }] = [...steps].sort((a, b) => compareRatios(growthOf(a), growthOf(b)));
  const isCapped = to.amountMinor > LASTING_RISE.mostTimes * from.amountMinor;
  const [times, over] = isCapped ? [LASTING_RISE.mostTimes, 1] : [to.amountMinor, from.amountMinor];
  return { steps, isCapped, times, over };
}

/**
 * With one year of bills, inflation looks like a season that will end. It is taken for a rise if
 * the last bills are all well above the first, and none has fallen as seasonal bills do.
 */
function firstYearRise(past) {
  const { bills, leastPct, deepestFallPct } = FIRST_YEAR_RISE;
  // From then on, `lastingRise` has bills a year apart to go by.
  const isYoung = monthsBetween(past[0].period, past.at(-1).period) < 11 + RECENT_ACTUALS;
  if (!isYoung || past.length < 2 * bills) return null;
  const [first, last] = [past.slice(0, bills), past.slice(-bills)];
  const hasRisen =
    Math.min(...amountsOf(last)) * 100 > Math.max(...amountsOf(first)) * (100 + leastPct);
  const hasFallen = amountsOf(past).some(
    (minor, at, all) => minor * 100 <= Math.max(...all.slice(0, at)) * (100 - deepestFallPct),
  );
  return hasRisen && !hasFallen ? { first, last } : null;
}

function yearLevel(past, shareOf) {
  const months = lastYearOf(past).map((month) => ({ ...month, share: shareOf(month.period) }));
  const totalMinor = sum(amountsOf(months));
  const shareSum = sum(months.map(({ share }) => share));
  const averageMinor = prorate(totalMinor, 100, shareSum);
  const rise = lastingRise(past);
  const minor = rise ? prorate(averageMinor, rise.times, rise.over) : averageMinor;
  return { months, totalMinor, shareSum, averageMinor, rise, minor };
}

function recentLevel(past, shareOf) {
  const months = past.slice(-RECENT_ACTUALS).map((month) => {
    const share = shareOf(month.period);
    return { ...month, share, levelMinor: prorate(month.amountMinor, 100, share) };
  });
  const medianMinor = median(months.map(({ levelMinor }) => levelMinor));
  const latestMinor = Math.min(months.at(-1).levelMinor, LATEST_AT_MOST * medianMinor);
  return { months, medianMinor, latestMinor, minor: divide(medianMinor + latestMinor, 2) };
}

// Going into a dearer season, the cheap months just past say little, so the year counts too.
function levelFor(past, isNear, share, shareOf) {
  if (!isNear) {
    const year = yearLevel(past, shareOf);
    return { year, levelMinor: year.minor };
  }
  const recent = recentLevel(past, shareOf);
  const latestShare = recent.months.at(-1).share;
  if (share <= latestShare) return { recent, levelMinor: recent.minor };

  const year = yearLevel(past, shareOf);
  const weighted =
    BigInt(recent.minor) * BigInt(latestShare) + BigInt(year.minor) * BigInt(share - latestShare);
  return { recent, year, latestShare, levelMinor: divide(weighted, share) };
}

/**
 * `past` holds at least one month, all before `period`. The working's `kind` is steady, rising,
 * repeat or level, and a level's has the `recent` one, the `year`'s, or both.
 */
export function adaptiveForecast(past, period, heatsHome) {
  const latest = past.at(-1);
  const asLatest = { latest, levelMinor: latest.amountMinor, minor: latest.amountMinor };
  const steadiness = steadinessOf(past, heatsHome);
  if (steadiness) return { kind: 'steady', ...steadiness, ...asLatest };

  const seasons = seasonsOf(past, heatsHome);
  const rising = seasons.source === 'own' && firstYearRise(past);
  if (rising) return { kind: 'rising', ...rising, ...asLatest };

  const isNear = monthsBetween(latest.period, period) <= NEAR_MONTHS;
  if (isNear && seasons.source === 'even') return { kind: 'repeat', ...asLatest };

  const shareOf = (each) => seasons.shares[monthOf(each) - 1];
  const share = shareOf(period);
  const level = levelFor(past, isNear, share, shareOf);
  return { kind: 'level', seasons, share, ...level, minor: prorate(level.levelMinor, share, 100) };
}
