import { analyseYear, billedYears } from '@/core/analytics';
import { budgetStanding } from '@/core/budgets';
import { chartMonths } from '@/core/forecast/chart';
import { confidenceLabel } from '@/core/forecast/confidence';
import { forecastHousehold } from '@/core/forecast/household';
import cases from '../cases/forecast.json';
import { categoryWith, entryFor, monthsFrom } from '../support/categories';

const caseActuals = (name) => cases.find((each) => each.name === name).actuals;
const steady = categoryWith(monthsFrom('2026-01', [9000, 9000, 9000]), { id: 'steady' });
const single = categoryWith({ '2026-02': 1000 }, { id: 'single' });
const quarterly = categoryWith(caseActuals('quarterly water'), {
  id: 'water',
  billingMonths: [3, 6, 9, 12],
});

describe('totals', () => {
  test('the target follows the current month, or the latest bill if that is later', () => {
    expect(forecastHousehold([steady], '2026-08').total.period).toBe('2026-09');
    expect(forecastHousehold([steady, single], '2026-01').total.period).toBe('2026-04');
  });

  test('confidence is weighted by amount, and equally when the total is zero', () => {
    const { total } = forecastHousehold([steady, single, categoryWith({})], '2026-03');
    expect(total).toEqual({ period: '2026-04', forecastMinor: 10_000, confidence: 94 });
    const zeros = [monthsFrom('2026-01', [0, 0, 0]), { '2026-03': 0 }].map((each) =>
      categoryWith(each),
    );
    expect(forecastHousehold(zeros, '2026-03').total.confidence).toBe(70);
  });

  test('labels change at 40 and 70', () => {
    expect([39, 40, 69, 70].map(confidenceLabel)).toEqual(['low', 'medium', 'medium', 'high']);
  });
});

describe('billing months', () => {
  const forecast = forecastHousehold([quarterly, steady], '2027-01');

  test('a bill that is not due is left out of the total, and names its next month', () => {
    expect(forecast.total.forecastMinor).toBe(9000);
    expect(forecast.entries[0].outlook).toMatchObject({
      isDue: false,
      forecast: { period: '2027-03', forecastMinor: 16_302, confidence: 91 },
    });
  });

  test('the projection holds only due months, losing 5 confidence for each calendar month', () => {
    const rows = forecast.entries[0].outlook.projection.map((month) => Object.values(month));
    expect(rows).toEqual([
      ['2027-03', 16_302, 91],
      ['2027-06', 16_536, 76],
      ['2027-09', 17_434, 61],
      ['2027-12', 16_232, 46],
    ]);
  });
});

describe('the chart', () => {
  const chartOf = (actuals, target) => chartMonths(entryFor(categoryWith(actuals), target).outlook);

  test('shows gaps, the baseline and the forecast', () => {
    const { months } = chartOf(monthsFrom('2026-01', [50, 100, null, 0, 300]), '2026-06');
    expect(months.map(({ amountMinor, kind }) => [amountMinor, kind])).toEqual([
      [50, 'billed'],
      [100, 'baseline'],
      [null, 'billed'],
      [0, 'baseline'],
      [300, 'baseline'],
      [167, 'projected'],
    ]);
  });

  test('stops at 24 months, and names a baseline from before them', () => {
    const { months, olderBaseline } = chartOf(
      caseActuals('the same month three years ago'),
      '2026-04',
    );
    expect([months.length, months[0].period, olderBaseline]).toEqual([25, '2024-04', ['2023-04']]);
  });

  test('still shows bills that ended years ago', () => {
    const { months, skipsMonths } = chartOf(monthsFrom('2018-01', [1, 2]), '2027-02');
    expect(months.map(({ amountMinor }) => amountMinor)).toEqual([1, 2, null, null, null, 2]);
    expect([months.at(-1).period, skipsMonths]).toEqual(['2027-02', true]);
  });
});

describe('budgets', () => {
  const overruns = (categoryId, limitMinor, categories, today) =>
    budgetStanding({ categoryId, limitMinor }, forecastHousehold(categories, today), today)
      .overruns;

  test('each excess is reported, and reaching the limit is not one', () => {
    expect(overruns('steady', 9000, [steady, single], '2026-03')).toEqual([]);
    expect(overruns(null, 8000, [steady, single], '2026-03')).toEqual([
      { basis: 'actual', overMinor: 1000 },
      { basis: 'forecast', overMinor: 2000 },
    ]);
  });

  test('a bill that is not due has no forecast against its budget, but its bills count', () => {
    expect(overruns('water', 15_000, [quarterly], '2026-12')).toEqual([
      { basis: 'actual', overMinor: 540 },
    ]);
  });
});

test('analytics use only the months that have bills', () => {
  const gas = categoryWith({ '2025-12': 7, '2026-01': 100, '2026-02': 0, '2026-07': 401 });
  const categories = [gas, single, categoryWith({ '2025-01': 5 })];
  const year = analyseYear(forecastHousehold(categories, '2026-12'), 2026);
  expect(billedYears(categories)).toEqual([2026, 2025]);
  expect(year).toMatchObject({
    totalMinor: 1501,
    averageMinor: 500,
    costliest: { period: '2026-02', amountMinor: 1000 },
  });
  expect(year.months[2]).toEqual({ period: '2026-03', amountMinor: null, earlierMinor: null });
  expect(year.categories.map((each) => [each.minMinor, each.maxMinor, each.averageMinor])).toEqual([
    [0, 401, 167],
    [1000, 1000, 1000],
  ]);
});
