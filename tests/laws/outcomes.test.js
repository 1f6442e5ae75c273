import { firstYearOf, standingOf } from './firstYear';
import { biasPct, outcomesOf, rangeCoverage } from './outcomes';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
let outcomes;

beforeAll(async () => {
  outcomes = [];
  for (const seed of SEEDS) outcomes.push(...(await outcomesOf(seed, 20)));
});

test('the total’s range holds about four in five months that bring no surprise', () => {
  const { count, pct } = rangeCoverage(outcomes.filter(({ hasSurprise }) => !hasSurprise));
  expect(count).toBeGreaterThan(30);
  expect(pct).toBeGreaterThan(65);
  expect(pct).toBeLessThan(97);
});

test('rising prices count once, whichever method has them in its trend or its level', () => {
  const inflating = outcomes.filter(({ truth }) => truth.inflation > 0);
  expect(Math.abs(biasPct(inflating, 'Electricity') - 100)).toBeLessThan(7);
});

test('the set-up brings day one’s year within 8%, where a first month of bills does not', async () => {
  const years = { setup: [], empty: [] };
  for (const [start, own] of Object.entries(years)) {
    for (const seed of SEEDS) own.push(await firstYearOf(seed, start));
  }
  const [told, untold] = [years.setup, years.empty].map(standingOf);
  expect(told.years).toBeGreaterThan(85);
  expect(told.years).toBeGreaterThan(untold.years);
  expect(told.months).toBeGreaterThan(untold.months);
});
