// Merging two categories and moving bills between them.
import { monthlyRows, SUBSCRIPTION_ROWS } from './support/renter';
import { expect, inBothLanguages, test } from './support/test';

const ROWS = [...SUBSCRIPTION_ROWS, ...monthlyRows('Spotify', '2026-07', Array(6).fill(10.99))];

inBothLanguages(() => {
  test('a subscription is merged, brought back, merged again and moved on', async ({ app }) => {
    const { t, text } = app;
    const [into, other] = ['subscriptions', 'other'].map((builtInName) =>
      text.name({ builtInName }),
    );
    async function mergeSpotify() {
      await app.openAbout('Spotify');
      await app.named('radio', t('about.kinds.fixed')).click();
      await app.row('regroup.mergeRow');
      await app.id('regroup-into').selectOption({ label: into });
      await expect(app.id('regroup-preview')).toContainText(
        t('regroup.merges', { count: 6, from: 'Spotify', into }),
      );
      await app.id('regroup-confirm').dblclick();
      await expect(app.card(into)).toContainText(text.money(4496));
    }

    await app.open('2027-01-06');
    await app.importRows(ROWS);
    await mergeSpotify();
    await app.button('records.undo').click();
    await expect(app.card(into)).not.toContainText(text.money(4496));
    await mergeSpotify();

    await app.openAbout(into);
    await expect(app.id('plan-line')).toContainText(['Films', 'Music', 'Newspaper', 'Spotify']);
    await app.row('regroup.moveRow');
    await app.page.getByRole('checkbox', { name: 'Newspaper' }).click();
    await app.id('regroup-into').selectOption({ label: other });
    await app.id('regroup-confirm').dblclick();
    await expect(app.toast(t('regroup.moved', { count: 6, into: other }))).toBeVisible();
    await expect(app.id('plan-line')).toContainText(['Films', 'Music', 'Spotify']);
    await expect(app.id('plan-line')).toHaveCount(3);
  });
});
