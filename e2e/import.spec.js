import { utils, write } from 'xlsx';
import { asUpload, csvOf } from './support/app';
import { expect, inBothLanguages, test } from './support/test';

const sample = (name) => `tests/cases/import/${name}`;

function workbookOf(rows, bookType = 'xlsx') {
  const book = utils.book_new(utils.aoa_to_sheet([['Nothing here']]), 'Cover');
  utils.book_append_sheet(book, utils.aoa_to_sheet(rows), 'Bills');
  return asUpload(`bills.${bookType}`, write(book, { type: 'buffer', bookType }));
}

inBothLanguages(() => {
  test('check 5: an xlsx with 30 good rows and 2 bad dates', async ({ app }) => {
    const rows = Array.from({ length: 30 }, (_, at) => [
      45_000 + 31 * at,
      at % 2 ? 'Garage' : 'Gas',
      10.5 + at,
    ]);
    rows.splice(5, 0, ['2026-02-31', 'Gas', 1]);
    rows.push(['soon', 'Gas', 1]);
    await app.open('2027-01-06');
    await app.previewImport(workbookOf([['Date', 'Category', 'Amount'], ...rows]));
    await expect(app.id('preview-row')).toHaveCount(19);
    await expect(app.words(app.t('importScreen.newCategories', { names: 'Garage' }))).toBeVisible();

    await app.button('importScreen.confirm').click();
    await expect(app.id('import-summary')).toContainText(
      /30 imported, 0 skipped, 2 errors|30 aktarıldı, 0 atlandı, 2 hata/,
    );
    await expect(app.id('row-problem')).toHaveText([/\b7\b.*2026-02-31/, /\b33\b.*soon/]);
    await app.button('common.done').click();
    await app.tab('forecast');
    await expect(app.card('Garage')).toBeVisible();
  });

  test('one tap settles the encoding, the date order or the decimal mark', async ({ app }) => {
    await app.open('2027-01-06');
    await app.previewImport(sample('open-quote.csv'));
    await expect(app.button('importScreen.confirm')).toBeDisabled();
    for (const [file, answer, shown] of [
      ['windows-1254.csv', 'importScreen.encodings.windows-1254', 'Site Aidatı'],
      ['day-or-month.csv', 'importScreen.monthFirst', app.text.shortPeriod('2026-04')],
      ['thousands-or-decimals.csv', 'importScreen.comma', app.text.money(325_000)],
    ]) {
      await app.choose(app.button('importScreen.chooseAnother'), sample(file));
      await app.button(answer).click();
      await expect(app.id('preview-row').filter({ hasText: shown })).toHaveCount(1);
    }
    await app.back();
    await app.answer('common.discard');
    await expect(app.words(app.t('records.empty'))).toBeVisible();
  });
});

test('an .xls keeps its Turkish letters', async ({ app }) => {
  await app.open('2027-01-06');
  await app.previewImport(
    workbookOf(
      [
        ['Tarih', 'Kategori', 'Tutar'],
        [46_082, 'Çöp Aidatı', 12.5],
      ],
      'xls',
    ),
  );
  await expect(app.id('preview-row')).toContainText('Çöp Aidatı, Mar 2026$12.50');
});

test('a column per bill is mapped on the screen', async ({ app }) => {
  await app.open('2027-01-06');
  await app.previewImport({
    name: 'own.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('mm,yy,kwh,a,b\n1,2026,400,81.10,NA\n2,2026,390,77.45,22'),
  });
  await app.named('radio', 'Year and month columns').click();
  await app.field('importScreen.yearColumn').selectOption('1');
  await app.field('importScreen.monthColumn').selectOption('0');
  await app.field('importScreen.amountColumn').selectOption('3');
  await app.field('importScreen.amountCategory').selectOption({ label: 'Electricity' });
  await app.button('importScreen.addAmountColumn').click();
  await app.field('importScreen.amountColumn').last().selectOption('4');
  // Trying the other layouts and coming back loses nothing.
  for (const layout of ['One date column', 'Year and month columns'])
    await app.named('radio', layout).click();
  for (const column of ['2', 'none'])
    await app.field('importScreen.categoryColumn').selectOption(column);
  await expect(app.id('preview-row')).toContainText([
    'Electricity, Jan 2026$81.10',
    'Electricity, Feb 2026$77.45',
    'b, Feb 2026$22.00',
  ]);
  await app.button('importScreen.confirm').click();
  await expect(app.id('import-summary')).toContainText('3 imported');
});

test('the preview says what skip and replace will do', async ({ app }) => {
  await app.open('2027-01-06');
  await app.importFile(sample('twins-and-case.csv'));
  await app.previewImport(csvOf([['2026-05', 'Telefon', '30']]));
  await expect(app.words('1 row will be skipped.')).toBeVisible();
  await app.named('radio', 'Replace').click();
  await expect(app.words('2 earlier bills will be removed.')).toBeVisible();
  await app.button('importScreen.confirm').click();
  await app.button('common.done').click();
  await expect(app.id('record-row').filter({ hasText: 'Phone' })).toHaveText([/\$30\.00/]);
});
