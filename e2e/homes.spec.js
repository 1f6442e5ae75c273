// The sample home, switching homes, categories, and the settings of a whole home.
import { monthlyRows } from './support/renter';
import { expect, inBothLanguages, test } from './support/test';

const BILLS = [
  ['2025-02', 'Gas', '80'],
  ['2026-01', 'Gas', '600'],
  ['2026-02', 'Gas', '120'],
];

async function openWithBills(app) {
  await app.open('2026-02-20');
  await app.importRows(BILLS);
}

async function save(app) {
  await app.button('common.save').click();
  await app.sheetClosed();
}

inBothLanguages(() => {
  test('the sample home is labelled on every tab, and goes in one tap', async ({ app }) => {
    await app.open('2026-03-20');
    await app.id('sample-open').click();
    await expect(app.id('forecast-total')).toContainText(app.text.symbol);
    await app.open();
    for (const tab of ['records', 'analytics', 'settings', 'forecast']) {
      await app.tab(tab);
      await expect(app.inFront('sample-banner')).toBeVisible();
    }
    await app.inFront('sample-remove').click();
    await expect(app.words(app.t('forecast.empty'))).toBeVisible();
  });
});

test('a new bill or an import leaves the sample first', async ({ app }) => {
  await app.open('2026-03-20');
  await app.id('sample-open').click();
  await expect(app.id('forecast-total')).toBeVisible();
  await app.tab('records');
  await app.id('import-open').click();
  await expect(app.id('sample-leave')).toBeVisible();
  await app.back();
  await app.named('radio', 'Gas').click();
  await app.id('add-bill').click();
  await app.id('sample-leave').click();
  await app.id('bill-amount').fill('42');
  await save(app);
  await expect(app.id('record-row')).toHaveText([/\$42\.00/]);
  await expect(app.id('sample-banner')).toHaveCount(0);
});

test('a switch from the title drops toasts, and starts Analytics at the newest year', async ({
  app,
}) => {
  await openWithBills(app);
  await app.buyPro();
  await app.button('common.previousYear').click();
  await app.tab('forecast');
  await app.inFront('home-switcher').click();
  await app.button('profiles.add').click();
  await app.field('common.name').fill('Cottage');
  await save(app);
  await expect(app.inFront('home-switcher')).toContainText('Cottage');
  await app.addBill('Water', '7');
  await app.swipeAway(app.id('record-row'));
  await expect(app.toast('$7.00').getByRole('button')).toBeVisible();

  await app.inFront('home-switcher').click();
  await app.id('profile-row').filter({ hasText: 'Home' }).click();
  await expect(app.id('record-row')).toHaveCount(3);
  expect(await app.id('toast').count()).toBe(0);
  await app.tab('analytics');
  await expect(app.inFront('home-switcher')).toContainText('Home');
  await expect(app.id('analytics-total')).toHaveText('$720.00');
  await expect(app.id('analytics-changes')).toContainText('Gas cost $40.00 more, up 50%.');
});

test('a fresh start for the home changes the forecast until it is removed', async ({ app }) => {
  await openWithBills(app);
  const before = await app.id('forecast-total').textContent();
  await app.openSetting('homeSettings.freshStart');
  await save(app);
  await app.tab('forecast');
  await expect(app.id('forecast-total')).toHaveText('$120.00');
  await app.openSetting('homeSettings.freshStart');
  await app.button('homeSettings.removeFreshStart').click();
  await app.tab('forecast');
  await expect(app.id('forecast-total')).toHaveText(before);
});

test('rising prices move a bill that varies, but not a fixed one, until they are removed', async ({
  app,
  page,
}) => {
  await app.open('2027-01-06');
  await app.importRows([
    ...monthlyRows('Power', '2026-10', [100, 200, 300]),
    ...monthlyRows('Rent', '2026-10', [900, 900, 900]),
  ]);
  await app.openSetting('inflation.title');
  await app.id('inflation-percent').fill('400');
  await app.id('inflation-save').click();
  await expect(page.getByRole('alert')).toHaveText(app.t('inflation.invalid'));
  await app.id('inflation-percent').fill('40');
  await save(app);
  await expect(app.words('About 40% a year')).toBeVisible();
  await app.tab('forecast');
  await expect(app.card('Rent')).toContainText('$900.00');
  // 100, 200 and 300, raised for 4, 3 and 2 months and weighted 1, 2 and 3, come to 249.8.
  await expect(app.card('Power')).toContainText(/\$249\.[78]\d/);

  await app.openSetting('inflation.title');
  await app.button('inflation.remove').click();
  await app.tab('forecast');
  await expect(app.id('forecast-total')).toHaveText('$1,133.33');
});

test('a new category takes the home’s method, a guessed icon, and no taken name', async ({
  app,
  page,
}) => {
  await app.open('2026-03-20');
  await app.openSetting('homeSettings.method');
  await page.getByRole('radio', { name: /^Recent bills/ }).click();
  await save(app);
  await app.row('categories.title');
  await app.button('categories.add').click();
  await app.field('common.name').fill('Su');
  await expect(page.getByRole('alert')).toContainText('Water');
  await app.field('common.name').fill('Netflix');
  await expect(app.named('radio', 'Television')).toBeChecked();
  await app.named('radio', 'Paw').click();
  await save(app);
  await app.id('category-row').last().click();
  await expect(app.named('radio', 'Paw')).toBeChecked();
  await app.button('common.close').click();
  await app.back();
  await expect(page.getByRole('button', { name: /^What the forecast follows/ })).toContainText(
    /followsRecent bills\W*$/,
  );
});

test('deleting a category with no bills says that its budget goes too', async ({ app, page }) => {
  await app.open('2026-03-20');
  await app.buyPro();
  await app.openSetting('budgets.title');
  await app.named('button', 'Water').click();
  await app.field('budgets.limit').fill('50');
  await save(app);
  await app.back();
  await app.row('categories.title');
  await app.id('category-row').filter({ hasText: 'Water' }).click();
  await app.button('categories.delete').click();
  await expect(page.getByRole('alertdialog')).toContainText('its budget goes with it');
});
