import { accuracyOf, accuracyOverTime, firstScoredPeriod, scoreOf } from '@/core/accuracy';
import { categoryOf, categoryWith, planFor } from '../support/categories';

const snapshot = (period, state) => ({
  period,
  forecastMinor: 80,
  frozen: state === 'frozen',
  dormant: state === 'dormant',
});

test('accuracy uses the last six scored months, and rounds an exact half up', () => {
  const month = (forecastMinor, actualMinor) => ({ forecastMinor, actualMinor });
  const sixGood = [month(0, 100), ...Array(6).fill(month(100, 100)), month(5, 0), month(5, null)];
  expect(scoreOf(sixGood)).toEqual({ score: 100, count: 6 });
  expect(scoreOf([month(113, 200)]).score).toBe(57);
  expect(scoreOf([month(900, 100)]).score).toBe(0);
});

test('over time it says why a finished month is left out, and omits months not due or not over', () => {
  const states = ['frozen', 'frozen', 'open', 'dormant', 'frozen', 'open', 'open'];
  const snapshots = states.map((state, at) => snapshot(`2026-0${at + 1}`, state));
  const category = categoryWith({ '2026-01': 100, '2026-02': 0, '2026-05': 80 });
  const months = accuracyOverTime(snapshots, planFor(category, '2026-06'));
  expect(months.map((month) => month.leftOut ?? month.score)).toEqual([
    80,
    'zeroBill',
    'noBill',
    90,
  ]);
});

test('the first score comes from the next open forecast that is due, from this month on', () => {
  const states = ['open', 'frozen', 'dormant', 'open', 'open'];
  const snapshots = states.map((state, at) => snapshot(`2026-0${at + 1}`, state));
  const firstIn = (today) =>
    firstScoredPeriod(snapshots, planFor(categoryWith({ '2026-02': 80 }), today));
  expect(firstIn('2026-01')).toBe('2026-01');
  expect(firstIn('2026-02')).toBe('2026-04');
  expect(firstIn('2026-06')).toBeUndefined();
});

test('a month of two bills is scored once both are in, or once it is over', () => {
  const bills = ['2026-01', '2026-02', '2026-03'].flatMap((period) =>
    [1599, 999].map((amountMinor) => ({ period, amountMinor })),
  );
  const frozen = [{ period: '2026-03', forecastMinor: 2598 }];
  const afterFirst = categoryOf(bills.slice(0, -1), { frozen });
  expect(accuracyOf(planFor(afterFirst, '2026-03'))).toBeNull();
  expect(accuracyOf(planFor(afterFirst, '2026-04')).score).toBe(38);
  expect(accuracyOf(planFor(categoryOf(bills, { frozen }), '2026-03')).score).toBe(100);
});
