// "About this bill": the four kinds, a fixed bill's lines, and each kind of price change.
import { monthlyRows, SUBSCRIPTION_ROWS } from './support/renter';
import { expect, inBothLanguages, test } from './support/test';

const chooseKind = (app, kind) => app.named('radio', app.t(`about.kinds.${kind}`)).click();
const lineOf = (app, name) => app.id('plan-line').filter({ hasText: name });

async function openAbout(app, rows, name = rows[0][1]) {
  await app.open('2027-01-06');
  await app.importRows(rows);
  await app.openAbout(name);
}

async function openFixed(app, rows, name) {
  await openAbout(app, rows, name);
  await chooseKind(app, 'fixed');
}

async function saveLine(app) {
  await app.id('line-save').click();
  await app.sheetClosed();
}

inBothLanguages(() => {
  test('Subscriptions lists each one with its last rise and its yearly cost', async ({ app }) => {
    const { money, period } = app.text;
    await openFixed(app, SUBSCRIPTION_ROWS, app.text.name({ builtInName: 'subscriptions' }));
    await expect(app.id('plan-line')).toContainText(
      [21_588, 14_376, 4800].map((minor) => app.t('line.perYear', { amount: money(minor) })),
    );
    await expect(lineOf(app, 'Films')).toContainText(money(1799));
    await expect(lineOf(app, 'Films')).toContainText(
      app.t('line.up', { amount: money(1549), period: period('2026-11') }),
    );
    await expect(app.id('year-cost')).toHaveText(money(40_764));
  });

  test('a bill can be of each kind, and going back brings its forecast back', async ({ app }) => {
    const { money } = app.text;
    await openAbout(app, monthlyRows('Garden', '2026-10', [100, 200, 300]));
    await expect(app.named('radio', app.t('about.kinds.varies'))).toBeChecked();
    for (const [kind, yearMinor, totalMinor] of [
      ['fixed', 360_000, 30_000],
      ['occasional', 60_000, 0],
      ['stopped', null, 0],
      ['varies', null, 23_333],
      ['fixed', 360_000, 30_000],
    ]) {
      await chooseKind(app, kind);
      await expect(app.named('radio', app.t(`about.kinds.${kind}`))).toBeChecked();
      await expect(app.id('year-cost')).toHaveText(yearMinor ? [money(yearMinor)] : []);
      await app.back();
      await app.back();
      await expect(app.id('forecast-total')).toHaveText(money(totalMinor));
      await app.openAbout('Garden');
    }
    await app.button('about.automatic').click();
    await expect(app.words(money(23_333)).first()).toBeVisible();
    await expect(app.button('about.automatic')).toBeHidden();
  });
});

test('a line is added once, changed, removed and brought back', async ({ app, page }) => {
  await openFixed(app, SUBSCRIPTION_ROWS);
  await app.id('add-line').click();
  await app.id('line-save').click();
  await expect(page.getByRole('alert')).toHaveText(app.t('amount.empty'));
  await app.id('line-amount').fill('139');
  await app.field('line.name').fill('Delivery');
  await app.named('radio', 'Yearly').click();
  await app.named('checkbox', 'August').click();
  await app.id('line-save').dblclick();
  await expect(lineOf(app, 'Delivery')).toHaveText([/\$139\.00.*Yearly, in August$/]);
  await expect(app.id('year-cost')).toHaveText('$546.64');

  await lineOf(app, 'Music').click();
  await app.id('line-amount').fill('12.98');
  await app.id('due-day').selectOption('21');
  await saveLine(app);
  await expect(lineOf(app, 'Music')).toContainText('on the 21st');
  await expect(lineOf(app, 'Music')).toContainText('Up from $11.98 in January 2027');
  await expect(app.id('year-cost')).toHaveText('$558.64');

  await lineOf(app, 'Films').click();
  await app.button('common.delete').dblclick();
  await expect(app.id('year-cost')).toHaveText('$342.76');
  await app.toast('Films ($17.99) is removed').getByRole('button').click();
  await expect(lineOf(app, 'Films')).toContainText('Up from $15.49');
  await expect(app.id('year-cost')).toHaveText('$558.64');
});

test('a weekly line is due as often as its weekday comes, and each week is entered apart', async ({
  app,
}) => {
  await openFixed(app, monthlyRows('Cleaner', '2026-11', [80, 80]));
  await app.id('plan-line').click();
  await app.id('line-amount').fill('20');
  await app.named('radio', 'Weekly').click();
  await app.id('line-weekday').selectOption({ label: 'Saturday' });
  await saveLine(app);
  await expect(app.id('plan-line')).toContainText('Weekly, on Saturday · $1,040.00 a year');
  await app.back();
  await app.back();
  await expect(app.id('forecast-total')).toHaveText('$80.00');

  await app.id('this-month').click();
  const days = app.id('month-due').getByTestId('month-day');
  await expect(days).toHaveText(['2', '9', '16', '23', '30']);
  await app.id('month-due').nth(1).getByRole('button').last().dblclick();
  await expect(days).toHaveText(['2', '16', '23', '30']);
  await expect(app.id('month-to-pay')).toContainText('$80.00');
});

// The sheet opens on February 2027, which is also the first of the twelve months.
for (const { kind, figure, isYearly, says, yearCost } of [
  { kind: 'amount', figure: '120', says: '$120.00 from February 2027', yearCost: '$1,440.00' },
  { kind: 'rise', figure: '10', says: '+10% from February 2027', yearCost: '$1,320.00' },
  { kind: 'rise', figure: '5', isYearly: true, says: 'each year after', yearCost: '$1,260.00' },
  { kind: 'fall', figure: '10', says: '10% from February 2027', yearCost: '$1,080.00' },
  { kind: 'dealEnds', figure: '150', says: 'February 2027, then $150.00', yearCost: '$1,750.00' },
  { kind: 'dealEnds', figure: '', says: 'new price not known yet', yearCost: '$1,200.00' },
  { kind: 'stop', says: 'No more bills after February 2027', yearCost: '$100.00' },
]) {
  test(`a line’s price change, "${says}", moves the year until it is removed`, async ({ app }) => {
    await openFixed(app, monthlyRows('Gym', '2026-10', [100, 100, 100]));
    await app.id('plan-line').click();
    await app.button('about.addPrice').click();
    await app.named('radio', app.t(`priceSheet.kinds.${kind}`)).click();
    if (figure) await app.id('price-figure').fill(figure);
    if (isYearly) await app.named('checkbox', app.t('priceSheet.yearly')).click();
    await app.id('price-save').click();
    await expect(app.id('price-change')).toContainText(says);
    await saveLine(app);
    await expect(app.id('plan-line')).toContainText(says);
    await expect(app.id('year-cost')).toHaveText(yearCost);

    await app.id('plan-line').click();
    await app.id('price-change').getByRole('button').click();
    await expect(app.id('price-change')).toBeHidden();
    await saveLine(app);
    await expect(app.id('plan-line')).not.toContainText(says);
    await expect(app.id('year-cost')).toHaveText('$1,200.00');
  });
}

test('a varying bill’s new price keeps its method, and holds after a bill confirms it', async ({
  app,
}) => {
  await openAbout(
    app,
    monthlyRows('Phone', '2026-01', [38, 44, 41, 39, 43, 40, 42, 38, 44, 41, 39, 43]),
  );
  await app.button('about.addPrice').click();
  await app.id('price-figure').fill('70');
  await app.named('radio', 'January 2027').click();
  await app.id('price-save').click();
  await app.sheetClosed();
  await expect(app.page.getByRole('radio', { name: /^The same month/ })).toBeChecked();
  await app.addBill('Phone', '70');
  await app.open();
  expect(Math.abs((await app.minorIn('forecast-total')) - 7000)).toBeLessThan(700);
});

test('a fixed bill outlives its only bill, and is still forecast and awaited', async ({ app }) => {
  await openFixed(app, [['2026-12', 'Rent', 900]]);
  await expect(app.id('year-cost')).toHaveText('$10,800.00');
  await app.tab('records');
  await app.swipeAway(app.id('record-row'));
  await expect(app.id('record-row')).toHaveCount(0);
  await app.open();
  await expect(app.id('forecast-total')).toHaveText('$900.00');
  await app.openCard('Rent');
  await expect(app.id('explanation')).toHaveText('It is the same each time: 900.00.');
  await app.back();
  await app.id('this-month').click();
  await app.id('enter-fixed').click();
  await expect(app.id('month-total')).toHaveText('$900.00');
});

test('deleting the category from its own page leads back to Forecast', async ({ app }) => {
  await openFixed(app, [...SUBSCRIPTION_ROWS, ['2026-12', 'Rent', 900]]);
  await app.row('about.looks');
  await app.button('categories.delete').click();
  await app.answer('categories.deleteWithRecords');
  await expect(app.id('forecast-total')).toHaveText('$900.00');
  await expect(app.button('common.back')).toBeHidden();
});
