import { periodsFrom } from '@/core/periods';
import { csv } from '../transfer/import/files';
import { jsonOf, runOn } from './run';

// Dues stay at 100 for 15 months, then double for two. Water is too new to test.
const FILE = csv(
  'Month,Dues,Water',
  ...periodsFrom('2024-01', 17).map((period, at) => `${period},${at < 15 ? '100,' : '200,5'}`),
);

test.concurrent('each method is scored from the 16th month on', async () => {
  const [water, dues] = jsonOf(await runOn('backtest', FILE, ['--json']));
  expect(water).toMatchObject({ category: 'Water', months: 0, errorPct: { standard: null } });
  // All miss the first 200 by 100. For the second they say 120, 200, 200 and 133.33.
  expect(dues).toEqual({
    file: 'bills.csv',
    category: 'Dues',
    months: 2,
    errorPct: { standard: 45, adaptive: 25, lastBill: 25, meanOfThree: 41.6675 },
    coveragePct: { standard: 0, adaptive: 50 },
    years: 0,
    yearErrorPct: { standard: null, adaptive: null },
  });
});

test.concurrent('the table has a row for each category', async () => {
  const { stdout } = await runOn('backtest', FILE, []);
  expect(stdout).toMatch(/bills\.csv +Dues +2 +45\.0% +25\.0% +25\.0% +41\.7% +0\.0% +50\.0%/);
  expect(stdout).toMatch(/bills\.csv +Water +0 +- +-/);
});

test.concurrent('the year’s total is scored where twelve months followed', async () => {
  const rows = periodsFrom('2024-01', 27).map((period, at) => `${period},${at < 15 ? 100 : 125}`);
  const [dues] = jsonOf(await runOn('backtest', csv('Month,Dues', ...rows), ['--json']));
  expect(dues).toMatchObject({ years: 1, yearErrorPct: { standard: 20, adaptive: 20 } });
});
