import { forecastHousehold } from '@/core/forecast/household';
import { remindersFor } from '@/core/month/reminders';
import { newLine } from '@/core/plan/patches';
import { textFor } from '@/text';
import { reminderText } from '@/text/reminders';
import { categoryWith, monthsFrom } from '../support/categories';

const NOW = { period: '2027-01', day: 6, hour: 12 };

const bill = (fields, amounts = [3500, 3500, 3500]) =>
  categoryWith(monthsFrom('2026-10', amounts), fields);
const remindersOf = (categories, now = NOW) =>
  remindersFor(forecastHousehold(categories, now.period), now);
const daysOf = (kind, reminders) =>
  reminders.filter((each) => each.kind === kind).map(({ at }) => `${at.period}-${at.day}`);

test.each([
  [31, NOW, ['2027-01-29', '2027-02-26', '2027-03-29', '2027-04-28']],
  [30, { ...NOW, period: '2028-01' }, ['2028-01-28', '2028-02-27', '2028-03-28', '2028-04-28']],
  [1, NOW, ['2027-01-30', '2027-02-27', '2027-03-30', '2027-04-29']],
  [2, { ...NOW, period: '2027-11' }, ['2027-11-30', '2027-12-31', '2028-01-31', '2028-02-29']],
  [8, { ...NOW, hour: 8 }, ['2027-01-6', '2027-02-6', '2027-03-6', '2027-04-6']],
  [8, { ...NOW, hour: 9 }, ['2027-02-6', '2027-03-6', '2027-04-6', '2027-05-6']],
])('a bill due on day %i, seen from %j, has its reminders two days before', (dueDay, now, days) => {
  expect(daysOf('due', remindersOf([bill({ dueDay })], now)).slice(0, 4)).toEqual(days);
});

test('only a bill that is due, running and not entered has one', () => {
  const dueDays = (...args) => daysOf('due', remindersOf([bill(...args)]));
  expect(dueDays({})).toEqual([]);
  expect(dueDays({ dueDay: 20, kind: 'stopped' })).toEqual([]);
  expect(dueDays({ dueDay: 20, billingMonths: [6, 12] })).toEqual(['2027-06-18', '2027-12-18']);
  expect(dueDays({ dueDay: 20 }, [1, 1, 1, 1])[0]).toBe('2027-02-18');
});

test('each line has its own reminder, and a weekly one has one every week', () => {
  const lines = [
    newLine(1, 999, '2026-10', { dueDay: 15 }),
    newLine(2, 6000, '2026-10', { weekly: { weeks: 1, date: '2026-10-05' } }),
  ];
  expect(daysOf('due', remindersOf([bill({ kind: 'fixed', lines })])).slice(0, 5)).toEqual([
    '2027-01-9',
    '2027-01-13',
    '2027-01-16',
    '2027-01-23',
    '2027-01-30',
  ]);
});

test('there is one nudge a month, and only once a bill would be missing', () => {
  const nudges = (...categories) => daysOf('nudge', remindersOf(categories)).slice(0, 2);
  expect(nudges(bill({}), bill({}, [1]))).toEqual(['2027-02-3', '2027-03-3']);
  expect(nudges(bill({}, [1, 1, 1, 1]))).toEqual(['2027-03-3', '2027-04-3']);
  expect(nudges(bill({ kind: 'stopped' }))).toEqual([]);
});

test('no more are planned than iOS keeps, and those are the soonest', () => {
  const reminders = remindersOf(
    Array.from({ length: 40 }, (_, at) => bill({ id: `c${at}`, dueDay: (at % 28) + 1 })),
  );
  expect(reminders).toHaveLength(64);
  expect([reminders[0].at, reminders.at(-1).at]).toMatchObject([
    { period: '2027-01', day: 7 },
    { period: '2027-03', day: 12 },
  ]);
});

test('bills that share a due day share a reminder, which gives each amount', () => {
  const gas = bill({ name: 'Gas', dueDay: 31 }, [6000, 13_000, 20_000]);
  const reminders = remindersOf([bill({ name: 'Phone', dueDay: 30 }), gas]);
  expect(reminders.slice(0, 4).map((reminder) => reminderText(reminder, textFor('en')))).toEqual([
    { title: 'Phone is due on 30 January', body: 'Expect $35.00.' },
    { title: 'Gas is due on 31 January', body: 'Expect about $153.' },
    { title: '2 bills missing from January', body: expect.any(String) },
    { title: '2 bills are due on 28 February', body: 'Phone: $35.00\nGas: about $153' },
  ]);
});
