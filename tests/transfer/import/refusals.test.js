import { strToU8, zipSync } from 'fflate';
import { CFB } from 'xlsx';
import {
  MAX_CELL_LENGTH,
  MAX_IMPORT_BILLS,
  MAX_IMPORT_CELLS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  MAX_UNZIPPED_BYTES,
} from '@/core/limits';
import { LANGUAGES } from '@/core/languages';
import { i18n } from '@/text';
import { checkImportSize } from '@/transfer/import';
import { csv, guess, HEADER, openTable, read, refusal, withSheetXml, workbook } from './files';

const BILLS = { Bills: [HEADER, ['2026-03', 'Gas', 5]] };
const named = (name, { bytes }) => ({ name, bytes });
const binary = (name, text) => ({ name, bytes: Buffer.from(text, 'latin1') });

function container(name, streams) {
  const compound = CFB.utils.cfb_new();
  for (const [path, bytes] of Object.entries(streams)) CFB.utils.cfb_add(compound, path, bytes);
  return { name, bytes: new Uint8Array(CFB.write(compound, { type: 'buffer' })) };
}

// Excel marks a locked .xls with a FilePass record straight after the workbook's first record.
function lockedXls() {
  const { bytes } = workbook(BILLS, { bookType: 'xls' });
  const stream = Buffer.from(CFB.find(CFB.read(bytes, { type: 'array' }), 'Workbook').content);
  const end = 4 + stream.readUInt16LE(2);
  const filePass = Buffer.from([0x2f, 0, 6, 0, 0, 0, 1, 2, 3, 4]);
  const Workbook = Buffer.concat([stream.subarray(0, end), filePass, stream.subarray(end)]);
  return container('bills.xls', { Workbook });
}

const lockedXlsx = () =>
  container('bills.xlsx', { EncryptionInfo: Buffer.alloc(64), EncryptedPackage: Buffer.alloc(64) });

test.each([
  ['no bytes', 'empty', () => named('bills.xlsx', csv(''))],
  ['blank lines', 'empty', () => csv('\ufeff', ' ', ';;')],
  ['an empty workbook', 'empty', () => workbook({ Sheet1: [] })],
  ['only a header', 'noRows', () => csv('Date,Category,Amount')],
  ['prose', 'oneColumn', () => csv('Dear customer', 'Your bill is due')],
  ['a PDF', 'notSpreadsheet', () => binary('bills.csv', '%PDF-1.7\n1,2,3')],
  ['a picture', 'notSpreadsheet', () => binary('bills.xlsx', '\x89PNG\r\n')],
  ['a web page', 'notSpreadsheet', () => binary('bills.xls', '<html><table>')],
  ['a backup', 'notSpreadsheet', () => csv('{"version":1,"profiles":[]}')],
  [
    'another zip',
    'notSpreadsheet',
    () => ({ name: 'a.xlsx', bytes: zipSync({ a: strToU8('a') }) }),
  ],
  ['other binary data', 'notText', () => binary('bills.csv', '\x7f\0\x01\xfe')],
  ['text named .xlsx', 'notWorkbook', () => named('bills.XLSX', csv('2026-03,Gas,5'))],
  ['a workbook named .csv', 'notCsv', () => named('bills.csv', workbook(BILLS))],
  ['an Excel 95 file', 'excel95', () => named('bills.xls', workbook(BILLS, { bookType: 'biff5' }))],
  ['a locked .xlsx', 'password', lockedXlsx],
  ['a locked .xls', 'password', lockedXls],
])('%s is refused as %s', async (_, key, makeFile) => {
  await expect(read(makeFile())).rejects.toMatchObject(refusal(key));
  for (const lng of LANGUAGES) {
    expect(i18n.getResource(lng, 'translation', `importing.${key}`)).toEqual(expect.any(String));
  }
});

test.each([
  ['is never closed', '2026-03,Gas,12'],
  ['is closed by a later row', '2026-03,"Gas",12'],
])('a quote that %s refuses the whole file', async (_, lastRow) => {
  const file = csv('Date,Category,Amount', '2026-01,Gas,10', '2026-02,"Gas,11', lastRow);
  await expect(openTable(file)).rejects.toMatchObject(refusal('openQuote', { row: 3 }));
});

describe('limits', () => {
  const withRows = (count) => csv('Title', HEADER.join(), '2026-03,Gas,1\n\n'.repeat(count));

  test('50,000 data rows are read, whatever title and blank rows come with them', async () => {
    expect((await read(withRows(MAX_IMPORT_ROWS))).bills).toHaveLength(MAX_IMPORT_ROWS);
  });

  test.each([1, 500_000])('%i more are refused', async (more) => {
    await expect(openTable(withRows(MAX_IMPORT_ROWS + more))).rejects.toMatchObject(
      refusal('tooManyRows', { limit: 50_000 }),
    );
  });

  const wide = (columns, rows, cell = '1.5') => {
    const headers = Array.from({ length: columns - 1 }, (_, at) => `Bill ${at}`);
    return csv(`Month,${headers}`, `2026-03${`,${cell}`.repeat(columns - 1)}\n`.repeat(rows));
  };
  const withLongCell = (length) => csv(HEADER.join(), `2026-03,Gas,1`, 'n'.repeat(length));

  test.each([
    ['tooManyBills', MAX_IMPORT_BILLS / 100, (rows) => wide(101, rows)],
    ['tooManyColumns', MAX_IMPORT_COLUMNS, (columns) => wide(columns, 1)],
    ['cellTooLong', MAX_CELL_LENGTH, withLongCell],
  ])('%s: the limit is read, and one more is refused', async (key, limit, fileOf) => {
    expect((await guess(fileOf(limit))).bills.length).toBeGreaterThan(0);
    await expect(read(fileOf(limit + 1))).rejects.toMatchObject(refusal(key));
  });

  test('cells are limited whether or not they hold bills', async () => {
    const rows = MAX_IMPORT_CELLS / 200 - 1;
    expect((await openTable(wide(200, rows, ''))).rows).toHaveLength(rows);
    await expect(openTable(wide(200, rows + 1, ''))).rejects.toMatchObject(refusal('tooManyCells'));
  });

  test('a row of megabytes is refused before it is all parsed', async () => {
    await expect(openTable(withLongCell(5e6))).rejects.toMatchObject(
      refusal('rowTooLong', { row: 3 }),
    );
  });

  test.each([
    ['tooManyColumns', 'ALL'],
    ['tooManyCells', 'IV'],
  ])('a workbook is refused as %s for a cell in column %s of each row', async (key, column) => {
    const row = (at) => `<row r="${at + 3}"><c r="${column}${at + 3}"><v>1</v></c></row>`;
    const rows = Array.from({ length: 10_000 }, (_, at) => row(at)).join('');
    const file = withSheetXml(workbook(BILLS), (xml) => xml.replace('</sheetData>', `${rows}$&`));
    await expect(openTable(file)).rejects.toMatchObject(refusal(key));
  });

  test('a file over 20 MB is refused by its size alone', async () => {
    expect(() => checkImportSize(MAX_IMPORT_BYTES)).not.toThrow();
    const file = { name: 'bills.csv', bytes: new Uint8Array(MAX_IMPORT_BYTES + 1) };
    await expect(openTable(file)).rejects.toMatchObject(refusal('tooLarge', { limit: 20 }));
  });

  test('a small workbook that unzips to over 32 MB is refused', async () => {
    const file = withSheetXml(workbook(BILLS), (xml) => xml + ' '.repeat(MAX_UNZIPPED_BYTES));
    await expect(openTable(file)).rejects.toMatchObject(refusal('tooLargeUnzipped', { limit: 32 }));
  });
});
