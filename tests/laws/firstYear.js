// How near a simulated household's forecasts come in its first year with the app.
import { sum } from '@/core/exact';
import { sumOfForecasts } from '@/core/forecast/household';
import { periodsFrom } from '@/core/periods';
import { live, readForecast } from './life';

const isForeseeable = ({ source }) => source.kind !== 'occasional';
const usualSum = (bills) => sum(bills.map((bill) => bill.usualMinor ?? bill.amountMinor));
const missPct = (minor, trueMinor) => (100 * Math.abs(minor - trueMinor)) / trueMinor;

/**
 * A first year from a `start` of `live`. Each of its `months` has the `missPct` of its total, and the
 * `floorPct` of someone who knew all but each bill's chance. Repairs, extras and leaks are left aside.
 */
export async function firstYearOf(seed, start) {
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
  await live(seed, 14, { dayOne: judgeYear, monthEnd }, { start, moves: false, isDiligent: true });
  return year;
}

const pctOf = (items, holds) => (100 * items.filter(holds).length) / items.length;

/** In percent: the months within 5%, those that could have been, and the years within 8%. */
export function standingOf(years) {
  const months = years.flatMap((year) => year.months);
  return {
    months: pctOf(months, ({ missPct: miss }) => miss <= 5),
    atBest: pctOf(months, ({ floorPct }) => floorPct <= 5),
    years: pctOf(years, ({ yearMissPct }) => yearMissPct <= 8),
  };
}
