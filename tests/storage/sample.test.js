import { forecastHousehold } from '@/core/forecast/household';
import { unusualMonth } from '@/core/forecast/unusual';
import { periodsFrom } from '@/core/periods';
import { addCategories } from '@/storage/categories';
import { readWithLedgers } from '@/storage/ledgers';
import { deleteProfile, readProfiles, updateProfile } from '@/storage/profiles';
import { addSampleHome, removeSampleHome } from '@/storage/sample';
import { textFor } from '@/text';
import { openHousehold } from '../support/household';

const SAMPLE = { currency: 'USD' };

test.each(periodsFrom('2027-01', 12))(
  'in %s the sample is up to date, scored and ordinary',
  async (period) => {
    const home = await openHousehold(`${period}-06`);
    const sample = await home.store.write(addSampleHome, SAMPLE);
    const categories = await home.store.read(readWithLedgers, sample.id);
    const { entries, calendar } = forecastHousehold(categories, period);
    expect(calendar.latest).toBe(period);
    expect(entries).toHaveLength(6);
    for (const { category, plan, outlook } of entries) {
      expect(outlook.accuracy.score).toBeGreaterThan(80);
      expect(unusualMonth(plan, outlook.history.at(-1).period)).toBeNull();
      expect(plan.months).toHaveLength(category.name === 'Water' ? 4 : 12);
    }
  },
);

test('opening it twice and removing it leaves the user’s data as it was', async () => {
  const home = await openHousehold();
  await home.add('Gas', '2026-03', 100);
  const before = await home.dump();
  await home.store.write(addSampleHome, SAMPLE);
  await home.store.write(addSampleHome, SAMPLE);
  expect((await home.dump()).profiles).toHaveLength(2);
  await home.store.write(removeSampleHome);
  expect(await home.dump()).toEqual(before);
});

test('it cannot be left as the only home', async () => {
  const home = await openHousehold();
  await home.store.write(addSampleHome, SAMPLE);
  await expect(home.store.write(deleteProfile, home.profileId)).rejects.toMatchObject({
    code: 'refused.lastProfile',
  });
});

test('it follows the language, and leaves its currency and added categories to an empty home', async () => {
  const { store, categories } = await openHousehold();
  const sample = await store.write(addSampleHome, SAMPLE);
  expect(['en', 'tr'].map((each) => textFor(each).name(sample))).toEqual([
    'Sample home',
    'Örnek ev',
  ]);
  await store.write(updateProfile, sample.id, { currency: 'TRY' });
  await store.write(addCategories, sample.id, [{ name: 'Kira', icon: 'home' }]);
  await store.write(removeSampleHome);
  expect(await store.read(readProfiles)).toMatchObject([{ currency: 'TRY' }]);
  expect((await categories()).slice(8)).toMatchObject([{ name: 'Kira', icon: 'home' }]);
});

test('its currency never reaches a home that has bills', async () => {
  const home = await openHousehold();
  await home.add('Gas', '2026-03', 100);
  const sample = await home.store.write(addSampleHome, SAMPLE);
  await home.store.write(updateProfile, sample.id, { currency: 'TRY' });
  expect((await home.store.read(readProfiles)).map(({ currency }) => currency)).toEqual([
    'USD',
    'TRY',
  ]);
});
