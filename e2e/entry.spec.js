import { SMALL_PHONE } from './support/browser';
import { expect, inBothLanguages, test } from './support/test';

const HISTORY = [
  ['2026-01', 'Rent', '900'],
  ['2026-02', 'Rent', '950'],
  ['2026-02', 'Power', '80'],
];

async function openWithHistory(app) {
  await app.open('2026-03-20');
  await app.importRows(HISTORY);
}

/** Counts the taps that the page really gets during `journey`. */
async function tapsDuring({ page }, journey) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => (globalThis.taps += 1), true);
  });
  await journey();
  return page.evaluate(() => globalThis.taps);
}

const startEntering = (app, name) => app.button('forecast.enterBill', { name }).click();
const rowWith = (app, minor) => app.id('record-row').filter({ hasText: app.text.money(minor) });

inBothLanguages(() => {
  test('a fixed bill takes three taps, and a variable one its digits and two', async ({
    app,
    page,
  }) => {
    await openWithHistory(app);
    const fixed = await tapsDuring(app, async () => {
      await startEntering(app, 'Rent');
      await app.button('editor.sameAsLast', { amount: app.text.money(95_000) }).click();
      await app.id('bill-save').click();
      await app.sheetClosed();
    });
    await app.open();
    const variable = await tapsDuring(app, async () => {
      await startEntering(app, 'Power');
      await expect(app.id('bill-amount')).toBeFocused();
      await page.keyboard.type('84,5');
      await app.id('bill-save').click();
      await app.sheetClosed();
    });

    expect({ fixed, variable }).toEqual({ fixed: 3, variable: 2 });
    await expect(app.id('still-to-enter')).toBeHidden();
    await app.tab('records');
    await expect(app.id('record-month').first()).toHaveText(
      app.text.period('2026-03') + app.text.money(103_450),
    );
  });

  test('"save and add another" steps back to each month with no bill', async ({ app, page }) => {
    await openWithHistory(app);
    await startEntering(app, 'Power');
    const taps = await tapsDuring(app, async () => {
      for (const period of ['2026-03', '2026-01', '2025-12']) {
        await expect(
          app.named('textbox', app.t('editor.amountFor', { period: app.text.period(period) })),
        ).toBeFocused();
        await page.keyboard.type('70');
        await app.button('editor.saveAndAdd').click();
      }
    });
    expect(taps).toBe(3);
    await expect(app.id('bill-amount')).toHaveValue('');
    await app.button('common.close').click();
    await app.tab('records');
    await expect(rowWith(app, 7000)).toHaveCount(3);
  });

  test('each fault has its own message, and slips are pointed out without blocking', async ({
    app,
    page,
  }) => {
    await openWithHistory(app);
    await startEntering(app, 'Power');
    await expect(app.named('radio', app.text.period('2026-04'))).toBeDisabled();
    const typedByFault = {
      empty: '',
      invalid: '12abc',
      negative: '-5',
      decimals: '1.2345',
      tooLarge: '10000000',
    };
    for (const [fault, typed] of Object.entries(typedByFault)) {
      await app.id('bill-amount').fill(typed);
      await app.id('bill-save').click();
      await expect(page.getByRole('alert')).toHaveText(app.t(`amount.${fault}`));
      await expect(app.id('bill-amount')).toHaveValue(typed);
    }

    await app.id('bill-amount').fill('8450');
    await app.named('radio', app.text.period('2026-02')).click();
    await expect(app.id('amount-echo')).toHaveText(/^= (\$8,450\.00|₺8\.450,00)$/);
    await expect(
      app.words(app.t('editor.slip.high', { usual: app.text.money(8000) })),
    ).toBeVisible();
    await expect(
      app.words(app.t('editor.together', { sum: app.text.money(853_000) })),
    ).toBeVisible();
    await app.id('bill-save').click();
    await app.tab('records');
    await expect(rowWith(app, 845_000)).toBeVisible();
  });

  test('check 6: a swiped bill comes back with undo, and the forecast is unchanged', async ({
    app,
  }) => {
    await openWithHistory(app);
    const total = await app.id('forecast-total').textContent();
    await app.tab('records');
    await app.swipeAway(rowWith(app, 95_000));
    await expect(app.id('record-row')).toHaveCount(2);
    await app.button('records.undo').click();
    await expect(rowWith(app, 95_000)).toBeInViewport({ ratio: 1 });
    await app.tab('forecast');
    await expect(app.id('forecast-total')).toHaveText(total);
  });

  test('a category is made in the editor, then renamed and deleted with its records', async ({
    app,
    page,
  }) => {
    await app.open('2026-03-20');
    await app.button('editor.add').click();
    await app.id('bill-category').selectOption({ label: app.t('editor.newCategory') });
    await app.id('bill-amount').fill('12');
    for (const [fault, name] of Object.entries({
      empty: ' ',
      taken: 'ınternet',
      tooLong: 'x'.repeat(31),
    })) {
      await app.field('editor.newCategoryName').fill(name);
      await app.id('bill-save').click();
      await expect(page.getByRole('alert')).toHaveText(app.t(`categoryName.${fault}`));
    }
    await app.field('editor.newCategoryName').fill('Garage');
    await app.id('bill-save').click();
    await expect(app.card('Garage')).toBeVisible();

    await app.openSetting('categories.title');
    await app.id('category-row').last().click();
    await app.field('common.name').fill('Otopark');
    await app.named('radio', app.t('categories.colors.teal')).click();
    await app.button('common.save').click();
    await app.id('category-row').filter({ hasText: 'Otopark' }).click();
    await expect(app.named('radio', app.t('categories.colors.teal'))).toBeChecked();
    await app.button('categories.delete').click();
    await app.answer('categories.deleteWithRecords');
    await expect(app.id('category-row')).toHaveCount(8);
    await app.tab('forecast');
    await expect(app.words(app.t('forecast.empty'))).toBeVisible();
  });
});

test('after two deletes each undo restores its own bill, and an undo lapses', async ({ app }) => {
  await openWithHistory(app);
  await app.tab('records');
  await app.swipeAway(rowWith(app, 95_000));
  await expect(app.id('record-row')).toHaveCount(2);
  await rowWith(app, 8000).click();
  await app.button('common.delete').click();
  await expect(app.id('toast')).toHaveCount(2);
  await app.toast('$950.00').getByRole('button').dblclick();
  await expect(app.id('toast')).toHaveCount(0, { timeout: 4500 });
  await expect(app.id('record-row')).toHaveCount(2);
  await expect(rowWith(app, 95_000)).toBeVisible();
});

test('a double tap saves once, and leaving with changes asks first', async ({ app }) => {
  await app.open('2026-03-20');
  await app.tab('records');
  await app.id('add-bill').click();
  await app.id('bill-amount').fill('5');
  await app.field('editor.noteOptional').fill('<b>meter</b>');
  await app.button('common.close').click();
  await app.answer('common.keepEditing');
  await app.id('bill-save').evaluate((button) => [button.click(), button.click()]);
  await app.sheetClosed();
  await expect(app.id('record-row')).toHaveText([/<b>meter<\/b>\$5\.00/]);
});

test('deleting from the editor names the stored bill, whatever the picker shows', async ({
  app,
}) => {
  await openWithHistory(app);
  await app.tab('records');
  await rowWith(app, 8000).click();
  await app.id('bill-category').selectOption({ label: 'New category…' });
  await app.button('common.delete').click();
  await app.toast('Deleted Power').getByRole('button').click();
  await expect(rowWith(app, 8000)).toBeVisible();
});

test('with a keyboard up on a small phone, the field in use and Save stay in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.open('2026-03-20');
  await app.button('editor.add').click();
  for (const field of [app.field('editor.noteOptional'), app.id('bill-amount')]) {
    await page.setViewportSize(SMALL_PHONE);
    await field.fill('1.2345');
    await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - 260 });
    await expect(field).toBeInViewport({ ratio: 0.98 });
    await expect(app.id('bill-save')).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.95 });
});

for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-07:00'],
  ['Europe/Istanbul', '+03:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a bill entered at 23:59 on the last day lands in that month', async ({ app }) => {
      await app.open(`2026-03-31T23:59:00${offset}`);
      await app.addBill('Gas', '10');
      await expect(app.id('record-row')).toContainText('Mar 2026');
    });
  });
}
