// Jest cannot change its own time zone, so the engine runs in a process for each zone.
import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { anyActuals, categoryWith } from '../support/categories';

const PROGRAM = `
  import { readFileSync } from 'node:fs';
  import { forecastHousehold } from '@/core/forecast/household';
  import { periodOfDate } from '@/core/periods';
  import { textFor } from '@/text';
  import { explainForecast } from '@/text/explanation';

  const results = JSON.parse(readFileSync(0)).map(([category, wallClock]) => {
    const today = periodOfDate(new Date(wallClock));
    const { total, entries: [entry] } = forecastHousehold([category], today);
    return [total, entry.outlook.projection, entry.outlook.forecast && explainForecast(entry, textFor('en'))];
  });
  console.log(JSON.stringify({ offset: new Date(2027, 0).getTimezoneOffset(), results }));`;

test('the time zone never changes a result, even in the first and last minute of a month', () => {
  const wallClock = fc.constantFrom('2026-12-31T23:59', '2027-01-01T00:00', '2027-03-31T23:59');
  const input = JSON.stringify(
    fc.sample(
      fc.tuple(
        anyActuals.map((each) => categoryWith(each)),
        wallClock,
      ),
      40,
    ),
  );
  const outfile = 'node_modules/.cache/commands/timeZones.js';
  buildSync({
    stdin: { contents: PROGRAM, resolveDir: '.' },
    outfile,
    bundle: true,
    platform: 'node',
    tsconfig: 'jsconfig.json',
  });

  const runs = ['UTC', 'America/Los_Angeles', 'Europe/Istanbul', 'Pacific/Kiritimati'].map((TZ) =>
    JSON.parse(execFileSync(process.execPath, [outfile], { input, env: { ...process.env, TZ } })),
  );
  expect(runs.map((run) => run.offset)).toEqual([0, 480, -180, -840]);
  for (const { results } of runs.slice(1)) expect(results).toEqual(runs[0].results);
});
