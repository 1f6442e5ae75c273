import { read } from 'xlsx';
import { MAX_PDF_BILLS } from '@/core/limits';
import { addProfile, updateProfile } from '@/storage/profiles';
import { addBill } from '../support/household';
import { exported, householdWith } from './export.support';

const BILLS = [
  {
    period: '2026-01',
    category: 'Gas',
    amountMinor: 123456,
    note: 'a, b; "c"',
    day: 9,
    usageMilli: 1250,
    usageUnit: 'm³',
  },
  { period: '2025-12', category: '=1+1', amountMinor: 5, note: '@home' },
  { period: '2026-01', category: '<b>', amountMinor: 999999999, note: '<img src=x> &lt;' },
  { period: '2026-02', category: 'Gas', amountMinor: 0, isOneOff: true },
];

let home;
beforeEach(async () => (home = await householdWith(BILLS)));

const csvOf = (...lines) => `\uFEFF${lines.join('\r\n')}`;

test('English CSV is oldest first, with formulas guarded', async () => {
  expect(await exported(home, 'csv')).toEqual({
    name: 'bills-home.csv',
    mimeType: 'text/csv',
    content: csvOf(
      'Month,Category,Amount,Note,One-off,Day,Usage,Unit',
      "2025-12,'=1+1,0.05,'@home,,,,",
      '2026-01,Gas,1234.56,"a, b; ""c""",,9,1.25,m³',
      '2026-01,<b>,9999999.99,<img src=x> &lt;,,,,',
      '2026-02,Gas,0.00,,In place,,,',
    ),
  });
});

test('Turkish CSV of one year has semicolons, decimal commas and Turkish names', async () => {
  expect(await exported(home, 'csv', 'tr', 2026)).toMatchObject({
    name: 'faturalar-ev-2026.csv',
    content: csvOf(
      'Ay;Kategori;Tutar;Not;Tek seferlik;Gün;Tüketim;Birim',
      '2026-01;Doğalgaz;1234,56;"a, b; ""c""";;9;1,25;m³',
      '2026-01;<b>;9999999,99;"<img src=x> &lt;";;;;',
      '2026-02;Doğalgaz;0,00;;Yerine;;;',
    ),
  });
});

test("a year's export has no later year's bills, and no other profile's", async () => {
  const { id } = await home.store.write(addProfile, { name: 'Flat', currency: 'EUR' });
  await home.store.write(addBill, id, {
    newCategoryName: 'Rent',
    period: '2025-12',
    amountMinor: 1,
  });
  const { content } = await exported(home, 'csv', 'en', 2025);
  expect(content.split('\r\n').slice(1)).toEqual(["2025-12,'=1+1,0.05,'@home,,,,"]);
});

test('in XLSX, amounts are numbers and the rest is text', async () => {
  const { name, content } = await exported(home, 'xlsx', 'tr');
  const rows = read(content, { dense: true }).Sheets.Faturalar['!data'];
  expect(name).toBe('faturalar-ev.xlsx');
  expect(rows.map((row) => row.map(({ v }) => v))).toEqual([
    ['Ay', 'Kategori', 'Tutar', 'Not', 'Tek seferlik', 'Gün', 'Tüketim', 'Birim'],
    ['2025-12', '=1+1', 0.05, '@home'],
    ['2026-01', 'Doğalgaz', 1234.56, 'a, b; "c"', undefined, 9, 1.25, 'm³'],
    ['2026-01', '<b>', 9999999.99, '<img src=x> &lt;'],
    ['2026-02', 'Doğalgaz', 0, undefined, 'Yerine'],
  ]);
  expect(rows.flat().filter((cell) => cell.f)).toEqual([]);
});

describe('the PDF', () => {
  const linesOf = (html) =>
    html.match(/<tr.*?<\/tr>/g).map((row) => row.replace(/(<[^>]+>)+/g, ' ').trim());

  test('totals each category, month and year', async () => {
    expect(linesOf((await exported(home, 'pdf')).html)).toEqual(
      expect.arrayContaining([
        'Gas 2 $1,234.56',
        'Total 4 $10,001,234.60',
        'December 2025 =1+1 $0.05 @home',
        'January 2026 Total $10,001,234.55',
        'February 2026 Gas $0.00 One-off',
        '2025 Total $0.05',
        '2026 Total $10,001,234.55',
      ]),
    );
  });

  test('puts the costliest category first', async () => {
    expect(linesOf((await exported(home, 'pdf')).html).slice(1, 4)).toEqual([
      '&lt;b&gt; 1 $9,999,999.99',
      'Gas 2 $1,234.56',
      '=1+1 1 $0.05',
    ]);
  });

  test('gives monthly totals once there is one bill more than it lists', async () => {
    const busy = await householdWith(Array(MAX_PDF_BILLS).fill({ ...BILLS[0], amountMinor: 100 }));
    expect((await exported(busy, 'pdf')).html.match(/<td>Gas/g)).toHaveLength(1 + MAX_PDF_BILLS);

    await busy.add('Water', '2025-12', 5);
    expect(linesOf((await exported(busy, 'pdf')).html)).toEqual([
      ...['Category Number of bills Amount', 'Gas 2,000 $2,000.00', 'Water 1 $0.05'],
      'Total 2,001 $2,000.05',
      ...['Month Number of bills Amount', 'December 2025 1 $0.05', 'Total 1 $0.05'],
      ...['Month Number of bills Amount', 'January 2026 2,000 $2,000.00', 'Total 2,000 $2,000.00'],
    ]);
    expect((await exported(busy, 'pdf', 'en', 2025)).html).toContain('<td>Water</td><td>$0.05');
  });

  test("follows the language and the profile's currency", async () => {
    await home.store.write(updateProfile, home.profileId, { currency: 'TRY' });
    const { html } = await exported(home, 'pdf', 'tr');
    expect(html).toContain('<h1>Faturalar: Ev</h1>');
    expect(linesOf(html)).toContain('Ocak 2026 Toplam ₺10.001.234,55');
  });

  test('lists every bill of a year that is too long for one table', async () => {
    const notes = Array.from({ length: 1100 }, (_, at) => `note ${at}`);
    const busy = await householdWith(notes.map((note) => ({ ...BILLS[0], note })));
    expect((await exported(busy, 'pdf')).html.match(/note \d+/g)).toEqual(notes);
  });

  test('shows markup in names and notes as text', async () => {
    await home.store.write(updateProfile, home.profileId, { name: '</title><i>', currency: 'USD' });
    const { html } = await exported(home, 'pdf');
    expect(html).not.toMatch(/<(b|i|img)\b/);
    expect(html).toContain('&lt;img src=x&gt; &amp;lt;');
  });
});

test.each([
  ['../Yazlık Şile: "2"', 'bills-yazlik-sile-2.csv'],
  ['🏠', 'bills.csv'],
])('a profile called %s gives a plain file name', async (name, fileName) => {
  await home.store.write(updateProfile, home.profileId, { name, currency: 'USD' });
  expect((await exported(home, 'csv')).name).toBe(fileName);
});

test('a year without bills is not exported', async () => {
  await expect(exported(home, 'pdf', 'en', 2020)).rejects.toThrow('exporting.empty');
});

test('xlsx is not loaded with the exporter', () => {
  const load = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('xlsx', load);
    require('@/transfer/export');
    jest.dontMock('xlsx');
  });
  expect(load).not.toHaveBeenCalled();
});
