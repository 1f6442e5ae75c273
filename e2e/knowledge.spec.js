// What the user tells the forecast: answers on "Check your bills", and the plan of a bill that varies.
import { csvOf } from './support/app';
import { monthlyRows, RENTER_DAY, RENTER_FEBRUARY_MINOR, RENTER_ROWS } from './support/renter';
import { expect, inBothLanguages, test } from './support/test';

inBothLanguages(() => {
  test('a renter’s year is within 15% after the import and one tap on Apply', async ({ app }) => {
    await app.open(RENTER_DAY);
    await app.previewImport(csvOf(RENTER_ROWS));
    await app.id('import-confirm').click();
    await app.id('import-done').click();
    const promised = await app.id('check-total').innerText();
    await app.id('check-apply').click();

    await expect(app.id('check-apply')).toBeHidden();
    await expect(app.id('check-line')).toBeHidden();
    const totalMinor = await app.minorIn('forecast-total');
    expect(Math.abs(totalMinor / RENTER_FEBRUARY_MINOR - 1)).toBeLessThan(0.15);
    expect(promised).toContain(`→ ${app.text.money(totalMinor)}`);
  });

  test('price changes are checked, add up, and can be removed', async ({ app }) => {
    const { money } = app.text;
    await app.open('2027-01-06');
    await app.importRows(monthlyRows('Rent', '2026-10', [800, 800, 800]));
    await app.openAbout('Rent');
    await app.button('about.addPrice').click();
    await app.named('radio', app.t('priceSheet.kinds.fall')).click();
    await app.id('price-figure').fill('100');
    await app.id('price-save').click();
    await expect(app.words(app.t('percent.outOfRange'))).toBeVisible();

    await app.named('radio', app.t('priceSheet.kinds.rise')).click();
    await app.id('price-figure').fill('12,5');
    await expect(app.id('price-effect')).toContainText(`${money(80_000)} → ${money(90_000)}`);
    await app.id('price-save').click();
    await app.sheetClosed();

    await app.button('about.addPrice').click();
    await app.id('price-figure').fill('1000');
    await app.named('radio', app.text.period('2027-01')).click();
    await app.id('price-save').click();
    await expect(app.id('price-change')).toHaveCount(2);
    await app.back();
    await expect(app.id('detail-forecast')).toHaveText(money(112_500));
    await expect(
      app.page.getByText(app.t('detail.legend.priceChange'), { exact: true }),
    ).toBeVisible();

    await app.id('category-settings').click();
    await app.button('about.removePrice', { period: app.text.period('2027-01') }).click();
    await expect(app.id('price-change')).toHaveCount(1);
    await app.back();
    await expect(app.id('detail-forecast')).toHaveText(money(90_000));
  });
});

test('a double tap on Apply counts once, and Undo brings every question back', async ({ app }) => {
  await app.open(RENTER_DAY);
  await app.importRows(RENTER_ROWS);
  const asked = await app.id('check-line').innerText();
  await app.id('check-line').click();
  await app.id('check-apply').dblclick();
  await expect(app.id('check-line')).toBeHidden();
  await expect(app.toast('applied')).toHaveCount(1);
  await app.button('records.undo').click();
  await expect(app.id('forecast-total')).toHaveText('$431.99');
  await expect(app.id('check-line')).toHaveText(asked, { useInnerText: true });
});

test('a changed answer changes the preview, and a one-off is shown and removable', async ({
  app,
}) => {
  await app.open(RENTER_DAY);
  await app.importRows(RENTER_ROWS);
  await app.id('check-line').click();
  const leak = app.id('suggestion').filter({ hasText: 'Water' });
  await expect(leak).toContainText(/July 2027: \$900\.00 → \$16\d\.\d\d/);
  const before = await app.id('check-total').innerText();
  await app.named('radio', 'It has stopped').click();
  await expect(app.id('check-total')).toHaveText(before);
  await app.named('radio', 'Monthly').click();
  await expect(app.id('suggestion').first()).toContainText('No change to the forecast');
  await expect(app.id('check-total')).not.toHaveText(before);
  await app.id('check-apply').click();

  await app.id('not-due').click();
  await app.openCard('Water');
  await expect(app.id('explanation-note')).toContainText('July 2026 (900.00)');
  await app.id('category-settings').click();
  await expect(app.id('one-off')).toContainText(
    '$900.00 · July 2026In place of the usual bill · Leak',
  );
  await app.id('one-off').getByRole('button').click();
  await expect(app.id('one-off')).toBeHidden();
  await app.back();
  await expect(app.id('explanation-note')).toBeHidden();
  await expect(app.id('check-line')).toBeHidden();
});

test('a method chosen by hand stands, and is not suggested against', async ({ app }) => {
  await app.open('2027-01-06');
  const amounts = [300, 302, 301, 303, 304, 305, 420, 422, 421, 423, 424, 425];
  await app.importRows(monthlyRows('Dues', '2026-01', amounts));
  await app.id('check-line').click();
  await expect(app.named('radio', app.t('answer.adaptive'))).toBeChecked();
  await app.back();
  await app.openAbout('Dues');
  await app.page.getByRole('radio', { name: /^Recent bills/ }).click();
  await expect(app.words(/Dues · Feb 2027: \$42\d/)).toBeVisible();
  await app.page.getByRole('radio', { name: /^The same month/ }).click();
  await app.back();
  await expect(app.id('detail-forecast')).toHaveText('$302.00');
  await expect(app.id('check-line')).toBeHidden();
});

test('a fresh start leaves the old home’s bills out until it is removed', async ({ app }) => {
  await app.open('2027-01-06');
  await app.importRows(monthlyRows('Electricity', '2026-10', [300, 330, 360, 90]));
  await app.openAbout('Electricity');
  await app.row('homeSettings.freshStart');
  await app.button('common.save').click();
  await app.sheetClosed();
  await app.back();
  await expect(app.id('detail-forecast')).toHaveText('$90.00');
  await expect(app.id('explanation-note')).toContainText('fresh start in January 2027');
  await app.button('detail.chartTable').click();
  await expect(app.named('cell', '$360.00 (before the fresh start)')).toBeVisible();

  await app.id('category-settings').click();
  await app.row('homeSettings.freshStart');
  await app.button('homeSettings.removeFreshStart').click();
  await app.sheetClosed();
  await app.back();
  await expect(app.id('detail-forecast')).toHaveText('$220.00');
});

test('a stopped bill leaves the total and the year, and resumes with its rhythm', async ({
  app,
}) => {
  await app.open('2027-01-06');
  await app.importRows([['2026-12', 'Water', '150']]);
  await app.buyPro();
  await app.tab('forecast');
  await app.openAbout('Water');
  await app.row('howOften.label');
  await app.named('radio', 'Every 2 months').click();
  await app.button('common.save').click();
  await app.sheetClosed();
  await app.named('radio', 'Stopped').click();
  await app.back();
  await expect(app.id('explanation')).toHaveText(app.t('summary.stopped'));
  await app.back();
  await expect(app.id('forecast-total')).toHaveText('$0.00');
  await app.id('year-ahead').click();
  await expect(app.words(app.t('projection.empty'))).toBeVisible();
  await app.back();

  await expect(app.card('Water')).toContainText('Stopped');
  await app.id('rhythm-line').click();
  await app.named('radio', 'Varies').click();
  await app.back();
  await expect(app.id('forecast-total')).toHaveText('$150.00');
  await expect(app.card('Water')).toContainText('Every 2 months');
});

test('a new bill for a stopped category offers to resume it', async ({ app }) => {
  await app.open('2026-07-10');
  await app.importRows([
    ...monthlyRows('Subscriptions', '2026-01', [10, 10, 10]),
    ...monthlyRows('Phone', '2026-01', Array(6).fill(10)),
  ]);
  await app.id('check-line').click();
  await app.id('check-apply').click();
  await expect(app.id('forecast-total')).toHaveText('$10.00');

  await app.tab('records');
  await app.id('add-bill').click();
  await app.id('bill-category').selectOption({ label: 'Subscriptions' });
  await app.id('bill-amount').fill('10');
  await app.id('bill-save').click();
  await app.answer('editor.resume');
  await app.tab('forecast');
  await expect(app.id('forecast-total')).toHaveText('$20.00');
});

test('with 100 questions only the first are drawn, and Apply answers them all', async ({ app }) => {
  const rows = Array.from({ length: 100 }, (_, at) => [
    ...monthlyRows(`Fee ${at}`, '2026-01', [10, 10, 10, 90, 10, 10, 10, 10, 10, 10, 12, 12]),
  ]);
  await app.open('2027-01-06');
  await app.importRows(rows.flat());
  expect(await app.id('forecast-card').count()).toBeLessThan(40);
  await app.id('check-line').click();
  await expect(app.id('check-apply')).toHaveText('Apply 100 answers');
  expect(await app.id('suggestion').count()).toBeLessThan(40);
  await app.id('check-apply').click();
  await expect(app.id('forecast-total')).toHaveText('$1,200.00');
});
