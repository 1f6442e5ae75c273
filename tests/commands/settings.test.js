// The forecast command's options for the method, the billing months and the suggestions.
import situations from '../cases/situations.json';
import { csv } from '../transfer/import/files';
import { jsonOf, REFUSED, runOn } from './run';

function forecast(name, ...args) {
  const { today, actuals } = situations.find((each) => each.name === name);
  const rows = Object.entries(actuals).flatMap(([category, months]) =>
    Object.entries(months).map(
      ([month, minor]) => `${month},${category},${(minor / 100).toFixed(2)}`,
    ),
  );
  return runOn('forecast', csv('Month,Category,Amount', ...rows), ['--today', today, ...args]);
}

const billIn = async (...args) =>
  jsonOf(await forecast(...args, '--json')).categories.find(({ name }) => name === 'Bill');

test.concurrent.each([
  ['quarterly', [], { isDue: false, suggestions: [], forecast: { period: '2027-04' } }],
  [
    'quarterly',
    ['--every-month'],
    { isDue: true, suggestions: [], forecast: { period: '2027-02' } },
  ],
  ['cancelled over a year ago', [], { isDue: false, forecast: null, projectionMinor: [] }],
  ['cancelled over a year ago', ['--every-month'], { isDue: true }],
  ['a promotion has ended', [], { suggestions: ['newPrice'], forecast: { forecastMinor: 4999 } }],
  ['a promotion has ended', ['--accept'], { suggestions: [], forecast: { forecastMinor: 8999 } }],
  [
    'a promotion has ended',
    ['--method', 'adaptive'],
    { forecast: { method: 'adaptive', forecastMinor: 8999 } },
  ],
])('%s with %j', async (name, args, expected) => {
  expect(await billIn(name, ...args)).toMatchObject(expected);
});

test.concurrent('the table marks a bill that is not due, and lists the questions', async () => {
  expect((await forecast('quarterly')).stdout).toMatch(/Bill +not due/);
  expect((await forecast('cancelled six months ago')).stdout).toContain('No bill since July 2026');
});

test.concurrent('an unknown method is refused', async () => {
  expect(await forecast('quarterly', '--method', 'recent')).toEqual(REFUSED);
});
