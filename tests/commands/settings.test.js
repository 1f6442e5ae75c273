// The forecast command's options for the method, the billing months, rising prices and the questions.
import situations from '../cases/situations.json';
import { rowsOf } from '../support/lives';
import { jsonOf, REFUSED, runOnRows } from './run';

function forecast(name, ...args) {
  const situation = situations.find((each) => each.name === name);
  return runOnRows(rowsOf(situation), ['--today', situation.today, ...args]);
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
  ['a promotion has ended', [], { suggestions: ['lines'], forecast: { forecastMinor: 4999 } }],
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

test.concurrent(
  'rising prices move a bill that varies, and not one that keeps its price',
  async () => {
    const args = ['a promotion has ended', '--json', '--inflation', '40'];
    const [electricity, bill] = jsonOf(await forecast(...args)).categories;
    // Last February's 111.09 is 155.53 a year later, and the trend, in the same prices, is capped at −20%.
    expect(electricity.forecast).toMatchObject({ baselineMinor: 15_553, forecastMinor: 12_442 });
    expect(electricity.explanation).toContain('40%');
    expect(bill.forecast.forecastMinor).toBe(4999);
  },
);

test.concurrent.each([
  ['--method', 'recent'],
  ['--inflation', '200.01'],
  ['--inflation', 'high'],
])('%s %s is refused', async (option, value) => {
  const result = await forecast('quarterly', option, value);
  expect(result).toEqual(REFUSED);
  expect(result.stderr).toContain(value);
});
