// Next month's forecasts of simulated households, beside the bills that then came.
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { addMonths } from '@/core/periods';
import { live, readForecast } from './life';

/** Whether a bill is one that its household's earlier bills gave no hint of. */
function isSurprise({ source, period, is }, { periods }) {
  if (is !== 'usual' || source.kind === 'occasional') return true;
  if (source.kind !== 'fixed') return false;
  const earlier = addMonths(period, -12 / source.months.length);
  return earlier < periods[12] || source.priceIn(earlier) !== source.priceIn(period);
}

/** One `{ forecast, bills, totalMinor, hasSurprise, truth }` for each month that ends in the app. */
export async function outcomesOf(seed, monthCount) {
  const outcomes = [];
  async function monthEnd({ store, profileId, truth }) {
    const { forecast } = await store.read(readForecast, profileId);
    const { target } = forecast.calendar;
    if (!truth.periods.includes(target)) return;
    const bills = truth.bills.filter(({ period }) => period === target);
    const hasSurprise = target === truth.move || bills.some((bill) => isSurprise(bill, truth));
    outcomes.push({ forecast, bills, totalMinor: sum(amountsOf(bills)), hasSurprise, truth });
  }
  await live(seed, monthCount, { monthEnd }, { start: 'told' });
  return outcomes;
}

/** `{ count, pct }`: how many of the totals had a range, and how many of those it held. */
export function rangeCoverage(outcomes) {
  const ranged = outcomes.filter(({ forecast }) => forecast.range);
  const held = ranged.filter(
    ({ forecast: { range }, totalMinor }) =>
      range.lowMinor <= totalMinor && totalMinor <= range.highMinor,
  );
  return { count: ranged.length, pct: (100 * held.length) / ranged.length };
}

/** The summed forecasts of one category, in percent of its bills. */
export function biasPct(outcomes, name) {
  const pairs = outcomes.flatMap(({ forecast, bills }) => {
    const outlook = forecast.entries.find(({ category }) => category.name === name)?.outlook;
    const own = bills.filter(({ category }) => category === name);
    return outlook?.isDue ? [[outlook.forecast.forecastMinor, sum(amountsOf(own))]] : [];
  });
  return (100 * sum(pairs.map(([minor]) => minor))) / sum(pairs.map(([, minor]) => minor));
}
