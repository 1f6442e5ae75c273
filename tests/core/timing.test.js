import { forecastHousehold } from '@/core/forecast/household';
import { addMonths, ALL_MONTHS, periodsFrom } from '@/core/periods';
import { patched, patchForKind, patchForMonths, patchToResume } from '@/core/plan/patches';
import { categoryOf, categoryWith, monthsFrom, planFor } from '../support/categories';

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
  const asked = questions.filter((each) => each.plan.category === category);
  const { kind, months, isApplied } = entries[0].plan;
  return {
    kind,
    months,
    isApplied,
    asked: asked.map((each) => `${each.kind}: ${each.answer}`),
  };
}

const after = (category, patchFor, ...args) =>
  patched(category, patchFor(planFor(category), ...args));

const AS_MONTHLY = { kind: 'varies', months: ALL_MONTHS, isApplied: false };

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
])('%s: applied only where other bills came in its gaps', (_, monthsAgo, months) => {
  const category = billed(monthsAgo);
  expect(resultOf(category)).toEqual({ kind: 'varies', months, isApplied: true, asked: [] });
  expect(resultOf(category, { others: [] })).toMatchObject(AS_MONTHLY);
});

test('two whole years outweigh a rhythm that the last few bills happen to fit', () => {
  const lastYear = [11, 10, 6, 3, 0];
  expect(resultOf(billed(lastYear)).months).toEqual([3, 6, 9, 12]);
  const twoYears = billed([...lastYear.map((ago) => ago + 12), ...lastYear]);
  expect(resultOf(twoYears).months).toEqual([1, 2, 6, 9, 12]);
});

test.each([
  [[6, 3, 0], []],
  [[9, 6, 3, 0], ['schedule: rhythm']],
])('with no other bills, it takes three equal gaps to ask: %j', (monthsAgo, asked) => {
  expect(resultOf(billed(monthsAgo), { others: [] })).toEqual({ ...AS_MONTHLY, asked });
});

test.each([
  [[2, 0], 'varies', 'monthly'],
  [[6, 4, 2, 0], 'varies', 'rhythm'],
  [[3, 0], 'occasional', 'rhythm'],
  [[4, 0], 'occasional', 'rhythm'],
])('%j proves no rhythm, so it is %s and asked, with %s filled in', (monthsAgo, kind, answer) => {
  expect(resultOf(billed(monthsAgo))).toMatchObject({
    kind,
    months: ALL_MONTHS,
    asked: [`schedule: ${answer}`],
  });
});

describe('a bill that never came two months running, and was absent for two', () => {
  test('comes now and then', () => {
    expect(resultOf(billed([9, 4]))).toMatchObject({
      kind: 'occasional',
      isApplied: true,
      asked: [],
    });
  });

  test.each([
    ['is a default category', billed([9, 4], { isDefault: true, builtInName: 'other' })],
    ['came 12 months before the target', billed([10, 5])],
  ])('keeps its forecast, and is only asked, if it %s', (_, category) => {
    expect(resultOf(category)).toEqual({ ...AS_MONTHLY, asked: ['schedule: occasional'] });
  });

  test('stays monthly if the user was away', () => {
    expect(resultOf(billed([9, 4]), { others: [] })).toEqual({ ...AS_MONTHLY, asked: [] });
  });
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
    role: at === 1 ? 'inPlace' : 'usual',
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
    role: at === 1 ? 'inPlace' : 'usual',
  }));
  expect(resultOf(categoryOf(bills))).toEqual({ ...AS_MONTHLY, asked: [] });
});

test('the user’s own choice stands, and is questioned only on new evidence', () => {
  const quarterly = billed([6, 3, 0]);
  const overruled = after(quarterly, patchForMonths, ALL_MONTHS);
  expect(resultOf(overruled)).toEqual({ ...AS_MONTHLY, asked: [] });
  const chosenBefore = billed([6, 3, 0], { billingMonths: ALL_MONTHS });
  expect(resultOf(chosenBefore)).toEqual({ ...AS_MONTHLY, asked: ['schedule: rhythm'] });
});

describe('a bill that no longer comes', () => {
  const endedAgo = (ago, fields) => billed([ago + 2, ago + 1, ago], fields);

  test('is asked about after one finished month, likely stopped after two, and stopped after thirteen', () => {
    expect([0, 1, 2].map((ago) => resultOf(endedAgo(ago)).asked)).toEqual([
      [],
      ['stopped: keep'],
      ['stopped: stop'],
    ]);
    expect(resultOf(endedAgo(12))).toMatchObject(AS_MONTHLY);
    expect(resultOf(endedAgo(13))).toMatchObject({ kind: 'stopped', isApplied: true, asked: [] });
  });

  test('counts only due months as missed', () => {
    expect(resultOf(billed([8, 5, 2])).asked).toEqual([]);
    expect(resultOf(billed([11, 8, 5])).asked).toEqual(['stopped: keep']);
    expect(resultOf(billed([12, 9, 6])).asked).toEqual(['stopped: stop']);
  });

  test.each([5, 40])('is still paid when every record ended with it, %i months ago', (ago) => {
    expect(resultOf(endedAgo(ago), { others: [] })).toEqual({ ...AS_MONTHLY, asked: [] });
  });

  test('runs again on the user’s word, until two more months pass with no bill', () => {
    const category = endedAgo(20);
    const resumed = after(category, patchToResume);
    const others = [categoryWith(monthsFrom('2025-01', Array(29).fill(1)))];
    expect(resultOf(resumed)).toEqual({ ...AS_MONTHLY, asked: [] });
    expect(resultOf(resumed, { others, today: '2027-03' }).asked).toEqual([]);
    expect(resultOf(resumed, { others, today: '2027-04' }).asked).toEqual(['stopped: stop']);
  });

  test.each([[null], [[1, 7]]])('resumes with the rhythm that it had (%j)', (billingMonths) => {
    const stopped = after(billed([6, 3, 0], { billingMonths }), patchForKind, 'stopped');
    expect(resultOf(stopped).kind).toBe('stopped');
    expect(resultOf(after(stopped, patchToResume))).toMatchObject({
      months: billingMonths ?? [3, 6, 9, 12],
      kind: 'varies',
    });
  });
});

test.each([
  ['one bill on time keeps', [12, 9, 6, 3, 0], '2026-11', [3, 6, 9, 12]],
  ['two bills on time keep', [12, 9, 6, 3, 0], '2026-08', [3, 6, 9, 12]],
  ['a bill in another month shifts', [13, 10, 7, 4, 0], '2026-11', [3, 6, 9, 12]],
  ['monthly bills end', [10, 7, 4, 1, 0], '2026-10', ALL_MONTHS],
])('after a fresh start, %s the earlier rhythm', (_, monthsAgo, freshStart, months) => {
  expect(resultOf(billed(monthsAgo, { freshStart })).months).toEqual(months);
});
