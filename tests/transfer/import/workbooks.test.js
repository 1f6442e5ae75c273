import { unzipSync, zipSync } from 'fflate';
import {
  dateCell,
  HEADER,
  openTable,
  outcome,
  read,
  refusal,
  withSheetXml,
  workbook,
} from './files';

const MARCH = [dateCell(46082), 'Doğalgaz', 212.4];

describe.each(['xlsx', 'xls'])('.%s', (bookType) => {
  const book = (sheets, options) => workbook(sheets, { bookType, ...options });

  test('dates, serials and text are read with the rows that Excel shows', async () => {
    const rows = [MARCH, [46112.99, 'Su', '1.212,40'], [], ['31.02.2026', 'Su', 1]];
    expect(await outcome(book({ Bills: [['Our bills'], [], HEADER, ...rows] }))).toEqual([
      ...['2026-03 Doğalgaz 21240', '2026-03 Su 121240'],
      'row 7 date.invalid',
    ]);
  });

  test('a 1904 workbook counts its days from 1904', async () => {
    const rows = [HEADER, [dateCell(44620), 'Gas', 1], [44619, 'Gas', 2]];
    expect(await outcome(book({ Bills: rows }, { date1904: true }))).toEqual([
      '2026-03 Gas 100',
      '2026-02 Gas 200',
    ]);
  });

  test('a sheet that may be another home’s is asked about, and any can be chosen', async () => {
    const file = book({
      About: [['Flat 2'], ['Year', 2026]],
      Bills: [HEADER, MARCH],
      Cottage: [HEADER, ['2026-04', 'Su', 5]],
      Blank: [],
    });
    expect(await openTable(file)).toMatchObject({
      kind: 'workbook',
      sheets: ['Bills'],
      sheetNames: ['About', 'Bills', 'Cottage'],
      leftOut: [
        { kind: 'sheet', name: 'About', reason: 'noBills' },
        { kind: 'sheet', name: 'Cottage', reason: 'notChosen' },
      ],
    });
    await expect(read(file)).rejects.toMatchObject(refusal('ask.sheets', { names: 'Cottage' }));
    expect(await outcome(file, { sheets: ['Cottage'] })).toEqual(['2026-04 Su 500']);
    await expect(read(file, { sheets: ['Blank'] })).rejects.toMatchObject(refusal('noRows'));
    await expect(read(file, { sheets: ['Shed'] })).rejects.toMatchObject(refusal('noSheet'));
  });

  test('numbers are rounded as written, and other kinds of cell are no amounts', async () => {
    const amounts = [3.25, 1.005, 0.1 + 0.2, -18, dateCell(46154), true, { t: 'e', v: 0x07 }];
    const rows = amounts.map((amount) => ['2026-03', 'Gas', amount]);
    expect(await outcome(book({ Bills: [HEADER, ...rows] }))).toEqual([
      ...['2026-03 Gas 325', '2026-03 Gas 101', '2026-03 Gas 30', 'row 5 amount.negative'],
      ...['row 6 amount.invalid', 'row 7 amount.invalid', 'row 8 amount.invalid'],
    ]);
  });

  test('a file cut off at any point is refused, or has lost nothing', async () => {
    const rows = Array.from({ length: 200 }, (_, at) => ['2026-03', 'Gas', at]);
    const { name, bytes } = book({ Bills: [HEADER, ...rows] });
    const whole = await outcome({ name, bytes });
    for (let length = 8; length < bytes.length; length += 97) {
      const cut = { name, bytes: bytes.slice(0, length) };
      const result = await outcome(cut).catch(({ code }) => code);
      expect(['importing.damaged', whole]).toContainEqual(result);
    }
  });
});

test('an .xlsx with a changed digit fails its checksum', async () => {
  const stored = zipSync(unzipSync(workbook({ Bills: [HEADER, MARCH] }).bytes), { level: 0 });
  const bytes = Buffer.from(stored);
  expect(await outcome({ name: 'bills.xlsx', bytes })).toEqual(['2026-03 Doğalgaz 21240']);
  bytes.write('912.4', bytes.indexOf('212.4'));
  await expect(read({ name: 'bills.xlsx', bytes })).rejects.toMatchObject(refusal('damaged'));
});

test('a visible sheet is preferred to a hidden one', async () => {
  const file = workbook({ Old: [HEADER, MARCH], New: [HEADER, MARCH] }, { hidden: ['Old'] });
  expect((await openTable(file)).sheets).toEqual(['New']);
});

test("a workbook's text keeps its apostrophe", async () => {
  const file = workbook({ Bills: [HEADER, ['2026-03', "'=Gas", 1]] });
  expect(await outcome(file)).toEqual(["2026-03 '=Gas 100"]);
});

test('a sheet that claims every cell, and links them all, is read at once', async () => {
  const everything = 'A1:XFD1048576';
  const lastRow = '<row r="1048576"><c r="A1048576" t="str"><v>31.02.26</v></c></row>';
  const link = `<hyperlinks><hyperlink ref="${everything}" location="A1"/></hyperlinks>`;
  const file = withSheetXml(workbook({ Bills: [HEADER, MARCH] }), (xml) =>
    xml.replace('A1:C2', everything).replace('</sheetData>', `${lastRow}</sheetData>${link}`),
  );
  expect(await outcome(file)).toEqual(['2026-03 Doğalgaz 21240', 'row 1048576 date.invalid']);
});
