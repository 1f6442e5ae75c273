// Next month's forecasts of simulated households, beside the bills that then came.
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { sumOfForecasts } from '@/core/forecast/household';
import { addMonths, periodsFrom } from '@/core/periods';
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

const isForeseeable = ({ source }) => source.kind !== 'occasional';
const usualSum = (bills) => sum(bills.map((bill) => bill.usualMinor ?? bill.amountMinor));
const missPct = (minor, trueMinor) => (100 * Math.abs(minor - trueMinor)) / trueMinor;

/**
 * A first year with the `options` of `live`. Each of its `months` has the `missPct` of its total, and the
 * `floorPct` of someone who knew all but each bill's chance. Repairs, extras and leaks are left aside.
 */
export async function firstYearOf(seed, options) {
  const year = { months: [] };
  const entriesOf = async ({ store, profileId }) => {
    const { forecast } = await store.read(readForecast, profileId);
    const entries = forecast.entries.filter(({ category }) => category.name !== 'Repairs');
    return { entries, target: forecast.calendar.target };
  };
  const billsIn = ({ truth }, periods) =>
    truth.bills.filter((bill) => isForeseeable(bill) && periods.includes(bill.period));

  async function judgeYear(life) {
    const { entries, target } = await entriesOf(life);
    if (entries.length === 0 || 'yearMissPct' in year) return;
    const bills = billsIn(life, periodsFrom(target, 12));
    const aheadMinor = sumOfForecasts(entries.flatMap(({ outlook }) => outlook.projection));
    year.yearMissPct = missPct(aheadMinor, usualSum(bills));
    year.varyingPct =
      (100 * usualSum(bills.filter(({ usualMinor }) => usualMinor))) / usualSum(bills);
  }
  async function monthEnd(life) {
    // With no set-up, day one is when the first month's bills are in.
    await judgeYear(life);
    const { entries, target } = await entriesOf(life);
    if (target > life.truth.periods[24]) return;
    const bills = billsIn(life, [target]);
    const due = entries
      .filter(({ outlook }) => outlook.isDue)
      .map(({ outlook }) => outlook.forecast);
    const knowingMinor = sum(bills.map((bill) => bill.meanMinor ?? bill.amountMinor));
    const [forecastMinor, trueMinor] = [sumOfForecasts(due), usualSum(bills)];
    year.months.push({
      missPct: missPct(forecastMinor, trueMinor),
      floorPct: missPct(knowingMinor, trueMinor),
    });
  }
  await live(seed, 14, { dayOne: judgeYear, monthEnd }, { ...options, moves: false });
  return year;
}
