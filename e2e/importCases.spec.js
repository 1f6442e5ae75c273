// The reader's cases, through the screen: each file is previewed, answered for and confirmed.
import { readFileSync } from 'node:fs';
import { sum } from '@/core/exact';
import { expect, test } from './support/test';
import { ANSWERS, SHEET_ANSWERS } from '../tests/cases/layoutAnswers';

const casesOf = (name) =>
  JSON.parse(readFileSync(`tests/cases/${name}.json`, 'utf8')).map((each) => ({
    ...each,
    path: `tests/cases/${name}/${each.file}`,
  }));

const BUTTONS = {
  'windows-1254': 'Turkish (Windows)',
  mdy: 'Month first',
  ymd: 'Year first',
  ',': 'Comma: 1.250,40',
  USD: 'USD',
};

// Where the command names an amount's category, the screen files it under that.
const FILINGS = { 'column-per-bill.csv': 'Electricity', 'no-header.csv': 'Gas' };

/** The sum of the previewed bills whose first line ends with `words`. */
const minorIn = (rows, words) =>
  sum(
    rows
      .map((row) => row.split('\n'))
      .filter(([label]) => label.endsWith(words))
      .map(([, amount]) => Number(amount.replace(/\D/g, ''))),
  );

async function shownMonths(app, periods) {
  const rows = await app.id('preview-row').allInnerTexts();
  return Object.fromEntries(
    periods.map((each) => [each, minorIn(rows, app.text.shortPeriod(each))]),
  );
}

async function check(app, { file, path, actuals, refused, errorRows, args = [] }) {
  await app.previewImport(path);
  await expect(app.words(file)).toBeVisible();
  if (refused) {
    await expect(app.page.getByRole('alert').or(app.id('import-answer')).first()).toBeVisible();
    return expect(app.id('import-confirm')).toBeHidden();
  }
  const answer = BUTTONS[ANSWERS[file]?.[1] ?? args[1]];
  if (answer) await app.named('button', answer).click();
  if (file in FILINGS) {
    await app.id('import-label').first().getByRole('button').click();
    await app.field('importScreen.fileUnder').selectOption({ label: FILINGS[file] });
  }

  await expect(app.id('import-confirm')).toBeEnabled();
  const months = Object.entries(actuals).flatMap(([name, own]) =>
    Object.entries(own).map(([period, minor]) => ({ name, period, minor })),
  );
  await expect(app.id('import-total')).toHaveText(
    app.text.money(sum(months.map(({ minor }) => minor))),
  );
  const shown = await app.id('preview-row').allInnerTexts();
  for (const { name, period, minor } of months) {
    expect(minorIn(shown, `${name}, ${app.text.shortPeriod(period)}`)).toBe(minor);
  }
  if (errorRows)
    await expect(app.id('row-problem')).toContainText(errorRows.map((row) => `Row ${row}:`));

  await app.id('import-confirm').click();
  await expect(app.id('import-summary')).toContainText(`${shown.length} imported`);
}

for (const name of ['import', 'layouts']) {
  for (const each of casesOf(name)) {
    test(`${name}: ${each.file} ${each.args?.join(' ') ?? ''}`, async ({ app }) => {
      await app.open('2027-01-06');
      await check(app, each);
    });
  }
}

const tap = (app, testId, name) => app.id(testId).filter({ hasText: name }).click();

// What a user does where the command is given options. Each takes at most five taps.
const POINTING = {
  'total-charges-with-tax.csv': (app) => app.id('import-settle').click(),
  'house-number.csv': (app) => tap(app, 'import-answer', '2026'),
  'spanish-months-across.xlsx': (app) => tap(app, 'import-answer', '2026'),
  async 'ytd-year-column.csv'(app) {
    await app.id('import-settle').click();
    await tap(app, 'import-answer', 'Electricity');
  },
  async 'usage-sheet-first.xlsx'(app) {
    await tap(app, 'import-sheet', 'Cargo Fijo');
    await tap(app, 'import-sheet', 'Valor Unitario');
    await expect(app.id('import-so-far')).toContainText('4 bills');
    await expect(app.id('import-settle')).toBeEnabled();
    await tap(app, 'import-column', 'ID_Servicio');
    await app.named('radio', 'Category').click();
    await app.id('import-settle').click();
  },
};

for (const { file, path, ...each } of casesOf('sheets')) {
  test(`sheets: ${file}`, async ({ app }) => {
    const { months, categories } = { ...each, ...SHEET_ANSWERS[file] };
    await app.open('2027-01-06');
    await app.previewImport(path);
    if (file in POINTING) {
      await expect(app.id('import-question')).toBeInViewport();
      await expect(app.id('import-confirm')).toBeHidden();
      await POINTING[file](app);
    }
    await expect(app.id('import-confirm')).toBeEnabled();
    expect(await shownMonths(app, Object.keys(months))).toEqual(months);
    await expect(app.id('import-total')).toHaveText(app.text.money(sum(Object.values(months))));
    const count = await app.id('import-label').getByRole('checkbox', { checked: true }).count();
    expect([count >= categories[0], count <= categories[1]]).toEqual([true, true]);
    await app.id('import-confirm').click();
    await expect(app.id('import-summary')).toContainText('0 skipped, 0 errors');
  });
}
