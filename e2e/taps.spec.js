// Second taps, toasts and the keyboard: what every screen shares.
import { periodsFrom } from '@/core/periods';
import { SMALL_PHONE } from './support/browser';
import { expect, test } from './support/test';

const YEAR_OF_GAS = periodsFrom('2025-04', 12).map((period, at) => [
  period,
  'Gas',
  at === 0 ? 120 : 100 + at,
]);

async function openRecords(app) {
  await app.open('2026-03-20');
  await app.importRows(YEAR_OF_GAS);
  await app.tab('records');
}

async function deleteTopRows(app, count) {
  for (let done = 0; done < count; done += 1) {
    const amount = `$${111 - done}.00`;
    const row = app.id('record-row').filter({ hasText: amount });
    await app.swipeAway(row);
    await expect(row).toHaveCount(0);
    await expect(app.toast(amount)).toBeVisible();
  }
}

/** Taps, and gives what a second tap would hit at the moment that `selector` comes or goes. */
async function underSecondTap({ page }, target, selector) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const point = [x + width - 20, y + height / 2];
  const watch = await page.evaluateHandle(
    ([watched, place]) => {
      const isThere = () => document.querySelector(watched) !== null;
      const atFirst = isThere();
      const hit = new Promise((resolve) => {
        const look = () =>
          isThere() !== atFirst && resolve(document.elementFromPoint(...place).dataset.testid);
        new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
      });
      return { hit };
    },
    [selector, point],
  );
  await page.mouse.click(...point);
  return watch.evaluate(({ hit }) => hit);
}

test('a second tap reaches neither the sheet that opened nor the tab bar under it', async ({
  app,
}) => {
  await openRecords(app);
  expect(await underSecondTap(app, app.id('record-row').nth(4), '[role=dialog]')).toBe(
    'tap-shield',
  );
  expect(await underSecondTap(app, app.id('bill-save'), '[role=dialog]')).toBe('tap-shield');
  await app.tab('settings');
  await expect(app.words(app.t('settings.language'))).toBeVisible();
});

test('after two deletes, a double tap on Undo brings back one', async ({ app }) => {
  await openRecords(app);
  await deleteTopRows(app, 2);
  await app.toast('$110.00').getByRole('button').dblclick({ delay: 40 });
  await expect(app.id('record-row').filter({ hasText: '$110.00' })).toBeVisible();
  await expect(app.id('toast')).toHaveCount(0);
  await expect(app.id('record-row').filter({ hasText: '$111.00' })).toHaveCount(0);
});

test('a double tap does not answer the question that it raises', async ({ app, page }) => {
  await app.open('2026-03-20');
  await app.openSetting('categories.title');
  await app.id('category-row').first().click();
  await app.button('categories.delete').dblclick({ delay: 40 });
  await expect(page.getByRole('alertdialog')).toHaveCount(1);
  await app.answer('common.cancel');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a stepper counts every quick tap', async ({ app }) => {
  await app.open('2026-03-20');
  await app.openSetting('homeSettings.freshStart');
  await app.button('common.previousYear').click({ clickCount: 3 });
  await expect(app.named('radio', 'March 2023')).toBeChecked();
});

test('toasts stay few, and clear of the "+" and of a form', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openRecords(app);
  await deleteTopRows(app, 4);
  expect(await app.id('toast').count()).toBeLessThanOrEqual(3);
  const bottomOfToasts = async () => {
    const { y, height } = await app.id('toast').last().boundingBox();
    return y + height;
  };
  expect(await bottomOfToasts()).toBeLessThan((await app.id('add-bill').boundingBox()).y);
  await app.id('add-bill').click();
  await expect(app.id('toast')).toHaveCount(1);
  expect(await bottomOfToasts()).toBeLessThan(90);
});

test('under safe-area insets a message takes no tap, on it or elsewhere', async ({ app, page }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await app.open('2026-03-20');
  await app.openSetting('pro.restore');
  const { x, y, height } = await app.id('toast').boundingBox();
  const isInToast = (point) =>
    document.elementFromPoint(...point).closest('[data-testid=toast]') !== null;
  expect(await page.evaluate(isInToast, [x + 30, y + height / 2])).toBe(false);
  await app.tab('records');
  expect((await app.id('import-open').boundingBox()).y).toBeGreaterThan(47);
  await app.id('import-open').click();
  await app.back();
  await expect(app.id('add-bill')).toBeVisible();
});

test('Escape closes a sheet, asking first if it has changes, and Space picks a chip', async ({
  app,
  page,
}) => {
  await app.open('2026-03-20');
  await app.openSetting('categories.title');
  await app.button('categories.add').click();
  await page.keyboard.press('Escape');
  await app.sheetClosed();

  await app.button('categories.add').click();
  await app.named('radio', 'Teal').press('Space');
  await expect(app.named('radio', 'Teal')).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(app.named('radio', 'Teal')).toBeChecked();
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${moves ? 'slides' : 'is still'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open('2026-03-20');
    await app.button('editor.add').click();
    const animation = await page
      .getByRole('dialog')
      .evaluate((sheet) => getComputedStyle(sheet).animationName);
    expect(animation !== 'none').toBe(moves);
  });
}
