import { forecastHousehold } from '@/core/forecast/household';
import { choosingMonths, resuming } from '@/core/forecast/schedule';
import { addMonths, ALL_MONTHS, periodsFrom } from '@/core/periods';
import { categoryOf, categoryWith, monthsFrom } from '../support/categories';

const TODAY = '2027-01';
const monthly = categoryWith(monthsFrom('2022-01', Array(60).fill(500)), { id: 'monthly' });

/** A bill that came each of these numbers of months before December 2026. */
const billed = (monthsAgo, fields) =>
  categoryOf(
    monthsAgo.map((ago) => ({ period: addMonths('2026-12', -ago), amountMinor: 15_000 })),
    fields,
  );

function resultOf(category, { others = [monthly], today = TODAY } = {}) {
  const { entries, questions } = forecastHousehold([category, ...others], today);
  const asked = questions.filter((each) => each.category === category);
  return {
    ...entries[0].outlook.schedule,
    asked: asked.map(({ kind, answer }) => `${kind}: ${answer}`),
  };
}

const AS_MONTHLY = { months: ALL_MONTHS, isStopped: false, isApplied: false };

test.each([
  ['five bills 2 apart', [8, 6, 4, 2, 0], [2, 4, 6, 8, 10, 12]],
  ['three bills 3 apart', [6, 3, 0], [3, 6, 9, 12]],
  ['three bills 4 apart', [8, 4, 0], [4, 8, 12]],
  ['two bills 6 apart', [7, 1], [5, 11]],
  ['two bills 12 apart', [14, 2], [10]],
  ['the last bill a month late', [10, 7, 4, 0], [2, 5, 8, 11]],
  ['a middle bill a month early', [9, 7, 3, 0], [3, 6, 9, 12]],
  ['one of six bills 2 apart a month late', [10, 8, 5, 4, 2, 0], [2, 4, 6, 8, 10, 12]],
  ['a yearly bill a month late', [26, 14, 1], [10]],
  ['an extra bill between two due ones', [9, 6, 5, 3, 0], [3, 6, 9, 12]],
  ['a bill that was not entered', [12, 9, 3, 0], [3, 6, 9, 12]],
  ['a monthly bill that became quarterly', [10, 9, 8, 7, 6, 3, 0], [3, 6, 9, 12]],
  ['the same months in two years', [14, 13, 12, 2, 1, 0], [10, 11, 12]],
])('%s: applied with proof, and suggested without', (_, monthsAgo, months) => {
  const category = billed(monthsAgo);
  expect(resultOf(category)).toEqual({ months, isStopped: false, isApplied: true, asked: [] });
  expect(resultOf(category, { others: [] })).toEqual({
    ...AS_MONTHLY,
    asked: ['schedule: rhythm'],
  });
});

test.each([[[2, 0]], [[3, 0]], [[4, 0]], [[6, 4, 2, 0]]])('%j is only suggested', (monthsAgo) => {
  expect(resultOf(billed(monthsAgo))).toEqual({ ...AS_MONTHLY, asked: ['schedule: rhythm'] });
});

test.each([[[1, 0]], [[9, 8, 7, 6, 0]], [[7, 6, 4, 2, 1, 0]], [[2, 1, 0]]])(
  '%j stays monthly',
  (monthsAgo) => {
    expect(resultOf(billed(monthsAgo))).toEqual({ ...AS_MONTHLY, asked: [] });
  },
);

test('a monthly bill with three months not entered stays monthly', () => {
  expect(resultOf(billed([10, 9, 8, 6, 4, 3, 2, 0]))).toEqual({ ...AS_MONTHLY, asked: [] });
});

test('a one-off in place of a due bill does not break the rhythm', () => {
  const bills = ['2026-06', '2026-09', '2026-12'].map((period, at) => ({
    period,
    amountMinor: 100,
    isOneOff: at === 1,
  }));
  const [first] = bills;
  expect(resultOf(categoryOf([{ ...first, period: '2026-03' }, ...bills])).months).toEqual([
    3, 6, 9, 12,
  ]);
  expect(resultOf(categoryOf(bills)).months).toEqual([3, 6, 9, 12]);
});

test('a one-off among monthly bills suggests no rhythm', () => {
  const bills = periodsFrom('2026-10', 3).map((period, at) => ({
    period,
    amountMinor: 100,
    isOneOff: at === 1,
  }));
  expect(resultOf(categoryOf(bills))).toEqual({ ...AS_MONTHLY, asked: [] });
});

test('the user’s own choice stands, and is questioned only on new evidence', () => {
  const quarterly = billed([6, 3, 0]);
  const overruled = { ...quarterly, ...choosingMonths(quarterly, ALL_MONTHS, TODAY) };
  expect(resultOf(overruled)).toEqual({ ...AS_MONTHLY, asked: [] });
  const chosenBefore = billed([6, 3, 0], { billingMonths: ALL_MONTHS });
  expect(resultOf(chosenBefore)).toEqual({ ...AS_MONTHLY, asked: ['schedule: rhythm'] });
});

describe('a bill that no longer comes', () => {
  const endedAgo = (ago, fields) => billed([ago + 2, ago + 1, ago], fields);

  test('is suggested as stopped after three finished months, and applied after thirteen', () => {
    expect(resultOf(endedAgo(2)).asked).toEqual([]);
    expect(resultOf(endedAgo(3))).toEqual({ ...AS_MONTHLY, asked: ['stopped: stop'] });
    expect(resultOf(endedAgo(12)).isStopped).toBe(false);
    expect(resultOf(endedAgo(13))).toMatchObject({ isStopped: true, isApplied: true, asked: [] });
  });

  test('counts only due months as missed', () => {
    expect(resultOf(billed([14, 11, 8])).asked).toEqual([]);
    expect(resultOf(billed([15, 12, 9])).asked).toEqual(['stopped: stop']);
  });

  test('is probably still paid when every record ends with it', () => {
    expect(resultOf(endedAgo(5), { others: [] }).asked).toEqual([]);
    expect(resultOf(endedAgo(40), { others: [] })).toEqual({
      ...AS_MONTHLY,
      asked: ['stopped: keep'],
    });
  });

  test('runs again on the user’s word, until three more months pass with no bill', () => {
    const category = endedAgo(20);
    const resumed = { ...category, ...resuming(category, TODAY) };
    const others = [categoryWith(monthsFrom('2025-01', Array(29).fill(1)))];
    expect(resultOf(resumed)).toEqual({ ...AS_MONTHLY, asked: [] });
    expect(resultOf(resumed, { others, today: '2027-04' }).asked).toEqual([]);
    expect(resultOf(resumed, { others, today: '2027-05' }).asked).toEqual(['stopped: stop']);
  });

  test.each([[null], [[1, 7]]])('resumes with the rhythm that it had (%j)', (billingMonths) => {
    const stopped = billed([6, 3, 0], { billingMonths, isStopped: true, dismissed: ['schedule'] });
    expect(resultOf(stopped).isStopped).toBe(true);
    expect(resultOf({ ...stopped, ...resuming(stopped, TODAY) })).toMatchObject({
      months: billingMonths ?? [3, 6, 9, 12],
      isStopped: false,
    });
  });
});

test.each([
  ['one bill on time keeps', [12, 9, 6, 3, 0], '2026-11', [3, 6, 9, 12]],
  ['two bills on time keep', [12, 9, 6, 3, 0], '2026-08', [3, 6, 9, 12]],
  ['a bill in another month ends', [13, 10, 7, 4, 0], '2026-11', ALL_MONTHS],
  ['monthly bills end', [10, 7, 4, 1, 0], '2026-10', ALL_MONTHS],
])('after a fresh start, %s the earlier rhythm', (_, monthsAgo, freshStart, months) => {
  expect(resultOf(billed(monthsAgo, { freshStart })).months).toEqual(months);
});
