// The reader's cases, through the screen: each file is previewed, answered for and confirmed.
import { readFileSync } from 'node:fs';
import { sum } from '@/core/exact';
import { expect, test } from './support/test';
import { ANSWERS } from '../tests/cases/layoutAnswers';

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
    const change = app.id('import-label').first().getByRole('button');
    if ((await change.getAttribute('aria-expanded')) === 'false') await change.click();
    await app.field('importScreen.fileUnder').selectOption({ label: FILINGS[file] });
  }

  await expect(app.id('import-confirm')).toBeEnabled();
  const months = Object.entries(actuals).flatMap(([name, own]) =>
    Object.entries(own).map(([period, minor]) => ({ name, period, minor })),
  );
  await expect(app.id('import-total')).toHaveText(
    app.text.money(sum(months.map(({ minor }) => minor))),
  );
  const shown = await app.id('preview-row').allTextContents();
  for (const { name, period, minor } of months) {
    const start = `${name}, ${app.text.shortPeriod(period)}$`;
    const amounts = shown
      .filter((row) => row.startsWith(start))
      .map((row) => row.slice(start.length));
    expect(sum(amounts.map((amount) => Number(amount.split(/[A-Z]/)[0].replace(/\D/g, ''))))).toBe(
      minor,
    );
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
