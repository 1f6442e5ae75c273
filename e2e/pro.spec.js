import { monthlyRows } from './support/renter';
import { expect, inBothLanguages, test } from './support/test';

const BILLS = [
  ['2025-12', 'Site Aidatı', '3250.00', 'Asansör bakımı'],
  ['2026-02', 'Site Aidatı', '4500.00', '=1+1'],
  ['2026-03', 'Water', '62.00'],
];

async function openAsPro(app) {
  await app.open('2026-04-10');
  await app.importRows(BILLS);
  await app.buyPro();
}

async function setBudget(app, name, limit) {
  await app.openSetting('budgets.title');
  await app.named('button', name).click();
  await app.field('budgets.limit').fill(limit);
  await app.button('common.save').click();
  await app.sheetClosed();
  await app.back();
}

async function addProfile(app, name) {
  await app.openSetting('profiles.title');
  await app.button('profiles.add').click();
  await app.field('common.name').fill(name);
  await app.named('radio', '€ EUR').click();
  await app.button('common.save').click();
  await expect(app.id('profile-row').filter({ hasText: name })).toContainText(
    app.t('profiles.active'),
  );
}

async function backUp(app) {
  await app.openSetting('backupScreen.title');
  const file = await app.download(app.button('backupScreen.backUp'));
  const { createdAt, ...rows } = JSON.parse(file.buffer);
  return { file, rows };
}

inBothLanguages(() => {
  test('check 7: Pro screens show the Pro screen until it is bought', async ({ app }) => {
    await app.open('2026-04-10');
    await app.importRows(BILLS);
    for (const row of [
      'budgets.title',
      'profiles.title',
      'exportScreen.title',
      'backupScreen.title',
    ]) {
      await app.openSetting(row);
      await expect(app.button('pro.buy')).toBeVisible();
      await app.back();
    }
    await app.buyPro();
    await app.open();
    await app.tab('analytics');
    await expect(app.id('analytics-total')).toHaveText(app.text.money(456_200));
    await app.button('common.previousYear').click();
    await expect(app.id('analytics-total')).toHaveText(app.text.money(325_000));
  });

  test('check 8: a budget of 50 with a forecast of 62 is 12.00 over', async ({ app }) => {
    const water = app.text.name({ builtInName: 'water' });
    await openAsPro(app);
    await setBudget(app, water, '50');
    await app.tab('forecast');
    await expect(app.id('overrun-banner')).toContainText(/12\.00 over|12,00 fazla/);
    await expect(app.card(app.text.money(6200))).toContainText(/12\.00 over|12,00 fazla/);
  });

  test('many overruns make one short banner, which leads with the total', async ({ app }) => {
    await openAsPro(app);
    await setBudget(app, app.text.name({ builtInName: 'water' }), '50');
    await setBudget(app, 'Site Aidatı', '100');
    await setBudget(app, app.t('budgets.total'), '1000');
    await app.tab('forecast');
    const banner = app.id('overrun-banner');
    await expect(banner).toContainText(app.t('budgets.total'));
    await expect(banner).toContainText(app.t('forecast.more', { count: 2 }));
    expect((await banner.boundingBox()).height).toBeLessThan(64);
    await expect(app.card('Site Aidatı')).toContainText(/over|fazla/);
  });

  test('check 9: back up, delete the profile and restore, and every row returns', async ({
    app,
  }) => {
    await openAsPro(app);
    await app.open('2026-05-10');
    await app.addBill('Site Aidatı', '4600');
    await setBudget(app, 'Site Aidatı', '5000');
    const before = await backUp(app);
    expect(before.rows.bills).toHaveLength(4);
    expect(before.rows.snapshots.filter(({ frozen }) => frozen)).toHaveLength(1);

    await addProfile(app, 'Yazlık');
    await app
      .button('profiles.editNamed', { name: app.text.name({ builtInName: 'home' }) })
      .click();
    await app.button('profiles.delete').click();
    await app.answer('common.delete');
    await app.sheetClosed();
    expect((await backUp(app)).rows).toMatchObject({ bills: [], budgets: [], snapshots: [] });

    await app.choose(app.button('backupScreen.restore'), before.file);
    await app.answer('backupScreen.confirm');
    await expect(app.toast(app.t('backupScreen.restored'))).toBeVisible();
    expect((await backUp(app)).rows).toEqual(before.rows);
    await app.tab('forecast');
    await expect(app.card('Site Aidatı')).toBeVisible();
  });

  test('exported CSV and XLSX import into another profile as the same bills', async ({ app }) => {
    await openAsPro(app);
    await app.openSetting('exportScreen.title');
    const csv = await app.download(app.button('exportScreen.run'));
    await app.named('radio', 'XLSX').click();
    const xlsx = await app.download(app.button('exportScreen.run'));
    for (const [name, file] of Object.entries({ csv, xlsx })) {
      await addProfile(app, name);
      await app.importFile(file);
    }
    const { bills } = (await backUp(app)).rows;
    const copies = bills
      .map(({ period, amountMinor, note }) => `${period} ${amountMinor} ${note}`)
      .sort();
    const originals = ['2025-12 325000 Asansör bakımı', '2026-02 450000 =1+1', '2026-03 6200 null'];
    expect(copies).toEqual(originals.flatMap((bill) => [bill, bill, bill]));
  });
});

test('check 11: Turkish and TRY apply at once, and stay', async ({ app }) => {
  await app.open('2026-04-10');
  await app.importRows(BILLS);
  await app.tab('settings');
  await app.named('radio', 'Türkçe').click();
  await app.named('radio', '₺ TRY').click();
  await expect(app.named('radio', '₺ TRY')).toBeChecked();
  for (const show of [() => app.tab('forecast'), app.open]) {
    await show();
    await expect(app.id('tab-records')).toContainText('Kayıtlar');
    await expect(app.id('forecast-total')).toHaveText('₺4.062,00');
    await expect(app.card('₺62,00').getByText('Su', { exact: true })).toBeVisible();
  }
});

test('a profile shows nothing of another, and losing Pro deletes nothing', async ({
  app,
  page,
}) => {
  await openAsPro(app);
  await setBudget(app, 'All categories', '1');
  await app.tab('forecast');
  await app.openCard('Water');
  await addProfile(app, 'Cabin');
  await app.tab('forecast');
  await expect(app.words(app.t('forecast.empty'))).toBeVisible();
  await app.addBill('Gas', '7');
  await expect(app.id('record-row')).toHaveText([/€7\.00/]);

  await page.evaluate(() => localStorage.removeItem('proUnlocked'));
  await app.open();
  await expect(app.id('forecast-total')).toHaveText('€7.00');
  await app.tab('analytics');
  await app.id('pro-restore').click();
  await expect(app.id('analytics-total')).toBeVisible();
  await app.openSetting('profiles.title');
  await app.id('profile-row').filter({ hasText: 'Home' }).click();
  await app.tab('forecast');
  await expect(app.id('forecast-total')).toHaveText('$4,062.00');
  await expect(app.id('overrun-banner')).toBeVisible();
});

test('a cut backup names its fault and changes nothing', async ({ app }) => {
  await openAsPro(app);
  const { file, rows } = await backUp(app);
  await app.choose(app.button('backupScreen.restore'), {
    ...file,
    buffer: file.buffer.subarray(0, -40),
  });
  await expect(app.words(app.t('backup.unreadable'))).toBeVisible();
  expect((await backUp(app)).rows).toEqual(rows);
});

test('Analytics says when its comparison rests on part of the year', async ({ app }) => {
  await app.open('2026-04-10');
  await app.importRows(
    ['2025-03', '2026-01', '2026-02', '2026-03'].map((period) => [period, 'Gas', '50']),
  );
  await app.buyPro();
  await expect(app.id('analytics-compared')).toHaveText(
    '$50.00 against $50.00, in the months and bills that both years have.',
  );
});

test('Analytics compares a partly entered month by its bills, and names one that never came', async ({
  app,
}) => {
  await app.open('2027-01-06');
  await app.importRows([
    ...monthlyRows('Rent', '2026-01', Array(12).fill(900)),
    ...monthlyRows('Phone', '2026-01', Array(13).fill(35)),
  ]);
  await app.buyPro();
  await expect(app.id('analytics-total')).toHaveText('$35.00');
  await expect(app.id('analytics-against')).toContainText(/about the same/i);
  await expect(app.id('analytics-compared')).toContainText('$35.00 against $35.00');
  await expect(app.id('analytics-missing')).toBeHidden();

  await app.open('2027-02-06');
  await app.tab('analytics');
  await expect(app.id('analytics-missing')).toContainText('Rent (January)');
});
