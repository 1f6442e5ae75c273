import { strToU8, unzipSync, zipSync } from 'fflate';
import { calendarNames } from '@/scripts/calendarNames';
import { WORDS } from '@/transfer/import/words';
import calendar from '@/transfer/import/words/calendar.json';
import { csv, dateCell, HEADER, outcome, read, refusal, workbook } from './files';

describe('.ods', () => {
  const file = workbook(
    { Bills: [HEADER, [dateCell(46082), 'Doğalgaz', 212.4], [], ['31.02.2026', 'Su', 1]] },
    { bookType: 'ods' },
  );
  function withRow(row) {
    const parts = unzipSync(file.bytes);
    const xml = Buffer.from(parts['content.xml']).toString();
    parts['content.xml'] = strToU8(xml.replace('</table:table>', `${row}$&`));
    return { ...file, bytes: zipSync(parts) };
  }
  const repeated = (rows, columns, cell) =>
    `<table:table-row table:number-rows-repeated="${rows}"><table:table-cell table:number-columns-repeated="${columns}"${cell}</table:table-row>`;
  const FILLED =
    ' office:value-type="float" office:value="1"><text:p>1</text:p></table:table-cell>';

  test('is read with its dates, letters and row numbers, past the empty rows that end it', async () => {
    for (const each of [file, withRow(repeated(1_048_000, 1024, '/>'))]) {
      expect(await outcome(each)).toEqual(['2026-03 Doğalgaz 21240', 'row 4 date.invalid']);
    }
  });

  test.each([
    ['tooManyRows', 1_000_000, 1],
    ['tooManyColumns', 1, 1_000_000_000],
    ['tooManyCells', 40_000, 200],
  ])('is refused as %s before its repeated cells are made', async (key, rows, columns) => {
    await expect(read(withRow(repeated(rows, columns, FILLED)))).rejects.toMatchObject(
      refusal(key),
    );
  });

  test('a text document is no workbook', async () => {
    const bytes = zipSync({ 'content.xml': strToU8('<office:text/>') });
    await expect(read({ name: 'a.ods', bytes })).rejects.toMatchObject(refusal('notSpreadsheet'));
  });
});

describe('a web page named .xls', () => {
  const rowOf = (cells) =>
    `<TR>${cells.map((cell) => `<TD class="x"><b>${cell}</b></TD>`).join('')}</TR>`;
  const tableOf = (...rows) => `<TABLE>${rows.map(rowOf).join('\n')}</TABLE>`;
  const page = (body, encoding) => ({
    name: 'hesap.xls',
    bytes: Buffer.from(`\r\n<!DOCTYPE html><style>td{a:b;c:d}</style>${body}`, encoding),
  });
  const BILLS = tableOf(
    ['Tarih', 'Kategori', 'Tutar'],
    ['01.02.2026', 'Çöp &amp; Su', '1.212,40&nbsp;TL'],
  );

  test('keeps its text as written, and passes over a table of details', async () => {
    expect(await outcome(page(tableOf(['Hesap', '1234']) + BILLS))).toEqual([
      '2026-02 Çöp & Su 121240',
    ]);
  });

  test('asks for its encoding', async () => {
    await expect(read(page(BILLS, 'latin1'))).rejects.toMatchObject(refusal('ask.encoding'));
    const lines = await outcome(page(BILLS, 'latin1'), { encoding: 'windows-1254' });
    expect(lines).toEqual(['2026-02 Çöp & Su 121240']);
  });

  test.each([
    ['tooManyRows', '<tr><td>1</td></tr>'.repeat(60_000)],
    ['tooManyColumns', '<tr><td colspan=999999999>a</td><td>1</td></tr>'],
  ])('is refused as %s', async (key, rows) => {
    await expect(read(page(`<table>${rows}</table>`))).rejects.toMatchObject(refusal(key));
  });
});

test.each([
  ['R$ 1.452,19', 145219, 'BRL'],
  ['₹1,25,000.50', 12500050, 'INR'],
  ["CHF 1'250.40", 125040, 'CHF'],
  ['1 212,40 zł', 121240, 'PLN'],
  ['Rs.450', 45000, 'Rs'],
  ['¥1200', 120000, '¥'],
  ['₡98.40', 9840, '₡'],
  ['349,50 kr.', 34950, 'kr'],
])('%s is money', async (amount, amountMinor, currency) => {
  const file = csv('Date;Category;Amount', `2026-03;Gas;${amount}`);
  expect(await read(file)).toMatchObject({ bills: [{ amountMinor }], currency });
});

describe('languages', () => {
  test.each([
    ...['März 2026', '4. März 2026', 'mars 2026', '1er mars 2026', 'mercredi 4 mars 2026'],
    ...['4 de marzo de 2026', 'março/2026', 'mrt-26', '2026年3月4日', '2026. 03. 04.'],
  ])('%s is March 2026', async (date) => {
    expect(await outcome(csv('Date;Gas', `${date};1`))).toEqual(['2026-03 Gas 100']);
  });

  test('an unknown month between known ones is placed by them', async () => {
    const file = csv('Year,Month,Gas', '2026,Feb,1', '2026,Mac,1', '2026,Apr,1', '2026,Soon,1');
    expect((await outcome(file)).slice(1)).toEqual([
      '2026-03 Gas 100',
      '2026-04 Gas 100',
      'row 5 date.invalid',
    ]);
  });

  test('the names of months are those of date-fns, for every language that has words', () => {
    expect(calendar).toEqual(calendarNames());
    expect(Object.keys(calendar).sort()).toEqual(Object.keys(WORDS).sort());
  });

  test.each(Object.keys(WORDS))(
    '%s has only lists that English has, in plain letters',
    (language) => {
      expect(Object.keys(WORDS.en)).toEqual(expect.arrayContaining(Object.keys(WORDS[language])));
      const { payees = {}, ...lists } = WORDS[language];
      expect([lists, payees].flatMap(Object.values).join(' ')).toMatch(/^[^A-ZÀ-ž]*$/);
    },
  );
});
