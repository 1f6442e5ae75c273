// Every screen, empty and then with the longest names and largest amounts, at both phone sizes.
import axe from 'axe-core';
import { periodsFrom } from '@/core/periods';
import { csvOf } from './support/app';
import { PHONE, SMALL_PHONE } from './support/browser';
import { expect, inBothLanguages, test } from './support/test';

const LONG_NAME = 'W'.repeat(30);
const EXTREME_BILLS = [
  ['2026-13', 'Gas', '1'],
  ...periodsFrom('2025-01', 24).map((period, at) => [
    period,
    LONG_NAME,
    9_999_999 - at * 300_000,
    'note '.repeat(100),
  ]),
  ...['2026-03', '2026-06', '2026-09', '2026-12'].map((period) => [period, 'Water', '150']),
];

function textOffScreen() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((node) => {
      const { left, right, width } = node.getBoundingClientRect();
      return (
        width > 0 &&
        (left < 0 || right > innerWidth + 1) &&
        !scrollsSideways(node) &&
        !node.closest('[aria-hidden=true]')
      );
    })
    .map((node) => node.textContent);
}

async function inspect({ page }, screen) {
  for (const size of [PHONE, SMALL_PHONE]) {
    await page.setViewportSize(size);
    await expect.poll(() => page.evaluate(textOffScreen), { message: screen }).toEqual([]);
  }
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.slice(0, 2).map(({ html }) => `${screen}: ${id}: ${html.slice(0, 200)}`),
    );
  expect.soft(serious).toEqual([]);
}

async function inspectTabs(app) {
  for (const tab of ['forecast', 'records', 'analytics', 'settings']) {
    await app.tab(tab);
    await inspect(app, tab);
  }
}

async function inspectSheet(app, opener, name) {
  await opener.click();
  await inspect(app, name);
  await app.button('common.close').click();
}

inBothLanguages(() => {
  test('no screen has a serious access fault or text off its edge', async ({ app }) => {
    test.slow();
    await app.open('2026-12-10');
    await inspectTabs(app);
    await app.tab('records');
    await app.button('importScreen.title').click();
    await inspect(app, 'import');
    await app.choose(app.button('importScreen.choose'), csvOf(EXTREME_BILLS));
    await app.button('importScreen.formats').click();
    await inspect(app, 'import preview');
    await app.button('importScreen.confirm').click();
    await expect(app.id('import-summary')).toBeVisible();
    await inspect(app, 'import summary');

    await app.open('2027-01-06');
    await app.addBill(LONG_NAME, '9999999');
    await inspectSheet(app, app.id('add-bill'), 'new bill');
    await inspectSheet(app, app.id('record-row').first(), 'bill');
    await app.buyPro();
    await app.openSetting('budgets.title');
    await app.named('button', LONG_NAME).click();
    await app.field('budgets.limit').fill('1');
    await inspect(app, 'budget');
    await app.button('common.save').click();
    await app.sheetClosed();
    await inspect(app, 'budgets');
    await app.back();
    await inspectTabs(app);

    for (const row of ['exportScreen.title', 'backupScreen.title', 'categories.title']) {
      await app.openSetting(row);
      await inspect(app, row);
    }
    await inspectSheet(app, app.id('category-row').last(), 'category');
    await app.openSetting('profiles.title');
    await inspect(app, 'profiles');
    await inspectSheet(app, app.button('profiles.add'), 'profile');

    await app.tab('forecast');
    await app.row('projection.title');
    await inspect(app, 'year ahead');
    await app.back();
    await app.openCard(LONG_NAME);
    await app.button('detail.chartTable').click();
    await app.button('backtest.months').click();
    await inspect(app, 'detail');
  });
});
