import path from 'node:path';
import { sum } from '@/core/exact';
import { addMonths } from '@/core/periods';
import forecastCases from '../cases/forecast.json';
import importCases from '../cases/import.json';
import { ANSWERS, SHEET_ANSWERS } from '../cases/layoutAnswers';
import layoutCases from '../cases/layouts.json';
import lives from '../cases/lives.json';
import sheetCases from '../cases/sheets.json';
import situations from '../cases/situations.json';
import statementCases from '../cases/statements.json';
import { expectOutcome, rowsOf } from '../support/lives';
import { csv } from '../transfer/import/files';
import { actualsOf, jsonOf, REFUSED, run, runOn, runOnRows } from './run';

test.concurrent.each(importCases)('import: $file $args', async ({ file, args, ...expected }) => {
  const location = path.join(__dirname, '../cases/import', file);
  const result = await run('forecast', [location, '--json', '--today', '2027-01-06', ...args]);
  if (expected.refused) return expect(result).toEqual(REFUSED);

  const output = jsonOf(result);
  const errorRows = output.import.errors.map(({ row }) => row);
  expect({ actuals: actualsOf(output), errorRows }).toEqual(expected);
});

test.concurrent.each(layoutCases)('layout: $file', async ({ file, actuals, mayAsk }) => {
  const args = [path.join(__dirname, '../cases/layouts', file), '--json', '--today', '2027-01-06'];
  let result = await run('forecast', args);
  if (mayAsk && file in ANSWERS) {
    const [choice, answer] = ANSWERS[file];
    expect(result).toEqual({ ...REFUSED, stderr: expect.stringContaining(`(--${choice}`) });
    result = await run('forecast', [...args, `--${choice}`, answer]);
  }
  expect(actualsOf(jsonOf(result))).toEqual(actuals);
});

const summedCases = Object.entries({ sheets: sheetCases, statements: statementCases }).flatMap(
  ([folder, cases]) => cases.map((each) => ({ ...each, folder })),
);

test.concurrent.each(summedCases)(
  '$folder: $file',
  async ({ folder, file, args, ask, ...expected }) => {
    const line = [
      path.join(__dirname, '../cases', folder, file),
      '--json',
      '--today',
      '2027-01-06',
    ];
    let result = await run('forecast', [...line, ...args]);
    const answer = SHEET_ANSWERS[file];
    expect(ask).not.toBe(answer ? 'never' : 'must');
    if (answer) {
      expect(result).toEqual({ ...REFUSED, stderr: expect.stringContaining(answer.args[0]) });
      result = await run('forecast', [...line, ...answer.args]);
    }
    const actuals = Object.values(actualsOf(jsonOf(result)));
    const months = {};
    for (const [period, minor] of actuals.flatMap(Object.entries)) {
      months[period] = (months[period] ?? 0) + minor;
    }
    const { categories, months: wanted } = { ...expected, ...answer };
    expect(months).toEqual(wanted);
    expect(actuals.length).toBeGreaterThanOrEqual(categories[0]);
    expect(actuals.length).toBeLessThanOrEqual(categories[1]);
  },
);

// The cases that share a month run as one file, each as a category of its own.
const periods = [...new Set(forecastCases.map(({ forecast }) => forecast.period))];

test.concurrent.each(periods)('every forecast case for %s', async (period) => {
  const cases = forecastCases
    .filter(({ forecast }) => forecast.period === period)
    .map((each, at) => ({
      ...each,
      name: `Case ${at}`,
      explanation: expect.stringMatching(/\d/),
      isDue: true,
      suggestions: expect.any(Array),
    }));
  const rows = cases.flatMap(({ name, actuals }) =>
    Object.entries(actuals).map(([month, minor]) => `${month},${name},${(minor / 100).toFixed(2)}`),
  );
  const args = ['--json', '--every-month', '--today', `${addMonths(period, -1)}-15`];
  const output = jsonOf(await runOn('forecast', csv('Month,Category,Amount', ...rows), args));
  expect(output.categories).toEqual(cases);
});

test.concurrent.each([...situations, ...lives])(
  'as it is and with --accept: $name',
  async (life) => {
    async function resultWith(...args) {
      const output = await runOnRows(rowsOf(life), ['--json', '--today', life.today, ...args]);
      const { categories } = jsonOf(output);
      const { isDue, forecast, projectionMinor } = categories.find(({ name }) => name === 'Bill');
      return {
        nextMinor: isDue ? forecast.forecastMinor : null,
        yearMinor: sum(projectionMinor),
        questions: categories.flatMap(({ suggestions }) => suggestions),
      };
    }
    expectOutcome(life, await resultWith(), await resultWith('--accept'));
  },
);
