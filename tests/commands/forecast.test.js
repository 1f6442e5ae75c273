import { MAX_CATEGORIES } from '@/core/limits';
import { csv, dateCell, HEADER, workbook } from '../transfer/import/files';
import { actualsOf, jsonOf, REFUSED, run, runOn } from './run';

const TODAY = ['--today', '2026-03-20'];
const THREE_MONTHS = csv(
  HEADER.join(),
  ...['2026-01,Elektrik,100', '2026-02,electricity,200', '2026-03,ELEKTRİK,300', '2026-04,Su,9'],
);

const forecast = (file, args = [], env) => runOn('forecast', file, [...TODAY, ...args], env);
const json = async (file, args = [], env) => jsonOf(await forecast(file, ['--json', ...args], env));

test.concurrent('the JSON has the import, the total and the categories with bills', async () => {
  expect(await json(THREE_MONTHS)).toEqual({
    import: { imported: 3, errors: [{ row: 5, message: expect.stringContaining('2026-04') }] },
    total: { period: '2026-04', forecastMinor: 23333, confidence: 59 },
    totalRange: null,
    categories: [expect.objectContaining({ name: 'Electricity' })],
  });
});

test.concurrent('the table is in the chosen language', async () => {
  const { stdout } = await forecast(THREE_MONTHS, ['--language', 'tr']);
  expect(stdout).toMatch(/Kategori +Nisan 2026/);
  expect(stdout).toMatch(/Elektrik +233,33 +59/);
  expect(stdout).toContain('5. satır: “2026-04”');
});

test.concurrent.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'serial 46082 is March, and the day before it February, in %s',
  async (TZ) => {
    const rows = [HEADER, [dateCell(46082), 'Gas', 1], [46082, 'Gas', 2], [46081.99, 'Gas', 4]];
    const file = workbook({ Old: [HEADER, ['2025-01', 'Su', 9]], New: rows });
    expect(actualsOf(await json(file, ['--sheet', 'New'], { TZ }))).toEqual({
      Gas: { '2026-02': 400, '2026-03': 300 },
    });
  },
);

test.concurrent('columns are chosen by header or number, and the rest is prefilled', async () => {
  const file = csv('Date,Room,Category,Net,Gross', '2026-03,Attic,Gas,10,12');
  expect(actualsOf(await json(file, ['--category', 'room', '--amount', '5']))).toEqual({
    Attic: { '2026-03': 1200 },
  });
});

test.concurrent(
  'labels are ticked, merged and left out, and the report lists the rest',
  async () => {
    const file = csv('Month,Power,Water,Netflix,Days,Total', '2026-03,10,20,5,31,35');
    const output = await json(file, ['--merge', 'power=Electricity', '--leave-out', 'Netflix']);
    expect(actualsOf(output)).toEqual({
      Electricity: { '2026-03': 1000 },
      Water: { '2026-03': 2000 },
    });
    expect(output.import.leftOut).toEqual([
      'Column “Days”: A quantity, not money',
      'Column “Total”: The sum of other amounts',
      '“Netflix”: Not ticked as a bill',
    ]);
    expect(actualsOf(await json(file, ['--only', 'Netflix=TV']))).toEqual({
      TV: { '2026-03': 500 },
    });
  },
);

test.concurrent('the year, the sign and the header have options', async () => {
  const file = csv('Month,Gas', 'Jan,-10', 'Feb,-20', 'Mar,5');
  expect((await forecast(file)).stderr).toContain('--first-year');
  const args = ['--first-year', '2025', '--header', 'yes'];
  expect(actualsOf(await json(file, args))).toEqual({ Gas: { '2025-01': 1000, '2025-02': 2000 } });
  const reversed = await json(file, [...args, '--payments', 'positive', '--as-guessed']);
  expect(actualsOf(reversed)).toEqual({ Gas: { '2025-03': 500 } });
});

test.concurrent('each choice of the screen has an option', async () => {
  const across = csv(
    'Old;1;2',
    'Rachunek;Styczeń;Luty',
    'Gaz;61,25;58,90',
    'Woda;7;9',
    'Licznik;5;3',
  );
  const args = [
    '--start-row',
    '2',
    '--months',
    'across',
    '--first-month',
    '1',
    '--first-year',
    '2026',
  ];
  expect((await forecast(across, args)).stderr).toMatch(/Woda, Licznik.*--skip COL/);
  expect(actualsOf(await json(across, [...args, '--skip', 'Woda', '--usage', 'Licznik']))).toEqual({
    Gas: { '2026-01': 6125, '2026-02': 5890 },
  });
  const transfer = csv(
    'Date,Type,Payee,Amount',
    '2026-01,Debit,Gas,9',
    '2026-01,Transfer,Rent,900',
  );
  expect((await json(transfer, ['--include', 'transfer'])).import.imported).toBe(2);
});

test.concurrent('an amount that nothing names is asked about, unless it is chosen', async () => {
  const file = csv('Date,Cost', '2026-01,9.50');
  expect(await forecast(file)).toEqual({
    ...REFUSED,
    stderr: expect.stringContaining('COL=CATEGORY'),
  });
  expect(actualsOf(await json(file, ['--amount', 'Cost']))).toEqual({ Cost: { '2026-01': 950 } });
});

test.concurrent('a long report reaches a pipe whole', async () => {
  const file = csv(HEADER.join(), '2026-01,Gas,1', 'never,Gas,1\n'.repeat(20_000));
  const output = await json(file, ['--as-guessed']);
  expect(output.import.errors).toHaveLength(20_000);
});

test.concurrent('a file that passes the category limit is refused with a hint', async () => {
  const rows = Array.from({ length: MAX_CATEGORIES }, (_, at) => `2026-03,Shop ${at},1`);
  const result = await forecast(csv(HEADER.join(), ...rows));
  expect(result).toEqual(REFUSED);
  expect(result.stderr).toMatch(/200 categories.*category column/);
});

test.concurrent.each([
  [['--date', 'When'], 'When'],
  [['--order', 'ydm'], 'ydm'],
  [['--only', 'Rent'], 'Rent'],
  [['--first-year', '26'], '26'],
  [['--today', '2026-02-30'], '2026-02-30'],
  [['--encoding', 'morse'], 'morse'],
  [['--start-row', 'top'], 'top'],
  [['--include', 'all'], 'all'],
  [['--date', '1', '--amount', '1'], 'twice'],
  [['--colour'], '--colour'],
])('%j is refused in one line', async (args, cause) => {
  const result = await forecast(THREE_MONTHS, args);
  expect(result).toEqual(REFUSED);
  expect(result.stderr).toContain(cause);
});

test.concurrent('a missing file is refused in one line', async () => {
  expect(await run('forecast', ['no-such-bills.csv'])).toEqual(REFUSED);
});
