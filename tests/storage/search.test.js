import fc from 'fast-check';
import { unaccented } from '@/core/names';
import { ALL_MONTHS } from '@/core/periods';
import { searchTerms } from '@/core/search';
import { PAGE_SIZE, readRecordsPage } from '@/storage/records';
import { textFor } from '@/text';
import { openHousehold } from '../support/household';

async function search(home, typed, { language = 'en', after } = {}) {
  const text = textFor(language);
  const terms = searchTerms(typed, {
    categories: (await home.categories()).map((each) => ({ id: each.id, name: text.name(each) })),
    monthNames: ALL_MONTHS.map(text.monthName),
    language,
  });
  return home.store.read(readRecordsPage, { profileId: home.profileId, terms, after });
}

describe('a search', () => {
  let home;
  beforeAll(async () => {
    home = await openHousehold();
    await home.add('Electricity', '2026-02', 12_050, 'IŞIK sayacı değişti');
    await home.add('Internet', '2026-01', 4999, '50% off [promo] *');
    await home.add('Gas', '2025-02', 325_000);
  });

  test.each([
    ['2026-02', 'en', [12_050]],
    ['1/2026', 'en', [4999]],
    ['02.2025', 'tr', [325_000]],
    ['13/2026', 'en', []],
    ['3.250 TL', 'tr', [325_000]],
    ['3.250 TL', 'en', [325_000]],
    ['ışık', 'tr', [12_050]],
    ['isik SAYACI', 'tr', [12_050]],
    ['İNTERNET', 'en', [4999]],
    ['dogalgaz', 'tr', [325_000]],
    ['120', 'en', [12_050]],
    ['120,5', 'tr', [12_050]],
    ['120.00', 'en', []],
    ['3.250', 'tr', [325_000]],
    ['$49.99', 'en', [4999]],
    ['şubat', 'tr', [12_050, 325_000]],
    ['feb 2025', 'en', [325_000]],
    ['gas 2026', 'en', []],
    ['*', 'en', [4999]],
    ['[promo]', 'en', [4999]],
    ['^', 'en', []],
    ['?', 'en', []],
    ["' OR 1=1 --", 'en', []],
    ['  ', 'en', [12_050, 4999, 325_000]],
  ])('for %j in %s finds %j', async (typed, language, amounts) => {
    const found = await search(home, typed, { language });
    expect(found.map(({ amountMinor }) => amountMinor)).toEqual(amounts);
  });
});

test('a note is found exactly when it holds the word, whatever the case and accents', async () => {
  const written = (most) =>
    fc.string({ unit: fc.constantFrom(...'ıIİşŞüÜçÇЖж*?[]^-'), minLength: 2, maxLength: most });
  const home = await openHousehold();
  const notes = fc.sample(written(6), 30);
  for (const note of notes) await home.add('Gas', '2026-01', 1, note);
  await fc.assert(
    fc.asyncProperty(written(3), async (word) => {
      // With two letters or more of these, only a note or the category's name can match.
      const holding = notes.filter((note) => unaccented(note).includes(unaccented(word)));
      expect((await search(home, word)).map(({ note }) => note).sort()).toEqual(holding.sort());
    }),
  );
});

test('matches are read a page at a time', async () => {
  const home = await openHousehold();
  for (let at = 0; at < PAGE_SIZE + 5; at += 1) await home.add('Water', '2026-01', at, 'meter');
  await home.add('Water', '2025-12', 1);
  const first = await search(home, 'meter');
  expect(first).toHaveLength(PAGE_SIZE);
  expect(await search(home, 'meter', { after: first.at(-1) })).toHaveLength(5);
});
