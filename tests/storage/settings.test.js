import fc from 'fast-check';
import { forecastHousehold } from '@/core/forecast/household';
import { withPriceChange } from '@/core/forecast/knowledge';
import { resuming } from '@/core/forecast/schedule';
import { withAnswers } from '@/core/forecast/suggestions';
import { MAX_PRICE_CHANGES } from '@/core/limits';
import { periodsFrom } from '@/core/periods';
import { setOneOff, updateBill } from '@/storage/bills';
import { addCategories } from '@/storage/categories';
import { readHistories } from '@/storage/histories';
import { readHousehold } from '@/storage/household';
import { importBills } from '@/storage/imports';
import {
  applyAnswers,
  changeCategorySettings,
  setHomeMethod,
  undoAnswers,
} from '@/storage/settings';
import { anyBills } from '../support/categories';
import { addBill, openHousehold } from '../support/household';

const projectionsOf = ({ entries }) => entries.map(({ outlook }) => outlook.projection);

test('answers do exactly what their preview showed, and undo takes all of it back', async () => {
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(anyBills, anyBills, async (gas, water) => {
      const home = await openHousehold('2027-04-06');
      const { write, read } = home.store;
      const rows = Object.entries({ Gas: gas, Water: water }).flatMap(([category, bills]) =>
        bills.map((bill) => ({ ...bill, category })),
      );
      await write(importBills, home.profileId, { rows, policy: 'add' });
      const { snapshots, ...before } = await home.dump();
      const categories = await read(readHistories, home.profileId);
      const answers = forecastHousehold(categories, '2027-04').questions.map((suggestion) => ({
        suggestion,
        answer: suggestion.answer,
      }));
      for (const { suggestion } of answers) kinds.add(suggestion.kind);

      const undo = await write(applyAnswers, home.profileId, answers);
      const preview = forecastHousehold(withAnswers(categories, answers), '2027-04');
      expect(projectionsOf(await home.forecast())).toEqual(projectionsOf(preview));
      await write(undoAnswers, undo);
      expect(await home.dump()).toMatchObject(before);
    }),
    { numRuns: 30 },
  );
  expect([...kinds]).toEqual(expect.arrayContaining(['oneOff', 'adaptive', 'heating']));
});

describe('with gas billed in March', () => {
  let home, write, march;
  const change = (settingsOf) => write(changeCategorySettings, march.categoryId, settingsOf);

  beforeEach(async () => {
    home = await openHousehold('2026-03-20');
    write = home.store.write;
    march = await home.add('Gas', '2026-03', 20_000);
  });

  test('stopping and resuming keeps this month’s forecast, to be scored', async () => {
    await home.openOn('2026-04-10');
    await change(() => ({ isStopped: true }));
    await change((stored) => resuming(stored, '2026-04'));
    await home.add('Gas', '2026-04', 25_000);
    expect((await home.forecast()).entries[0].outlook.accuracy.score).toBe(80);
  });

  test('a bill in a month that was not due is not scored against a forecast nobody saw', async () => {
    await home.openOn('2026-04-10');
    await change(() => ({ isStopped: true }));
    await home.add('Gas', '2026-04', 25_000);
    expect((await home.category('Gas')).snapshots.filter(({ frozen }) => frozen)).toEqual([]);
  });

  test('a quarterly bill is scored though the app stayed closed until its month was over', async () => {
    await change(() => ({ billingMonths: [3, 6, 9, 12] }));
    await home.openOn('2026-07-02');
    await home.add('Gas', '2026-06', 25_000);
    expect((await home.forecast()).entries[0].outlook.accuracy.score).toBe(80);
  });

  test('a home’s method reaches its categories, new ones too', async () => {
    await write(setHomeMethod, home.profileId, 'adaptive');
    await write(addCategories, home.profileId, [{ name: 'Rent' }]);
    expect(new Set((await home.categories()).map(({ method }) => method))).toEqual(
      new Set(['adaptive']),
    );
  });

  test('taking the one-off mark off answers the suggestion to put it back', async () => {
    await write(setOneOff, march.id, true);
    await write(setOneOff, march.id, false);
    expect((await home.category('Gas')).dismissed).toEqual(['oneOff:2026-03']);
  });

  test('a setting that a backup could not hold is refused', async () => {
    const priceChanges = periodsFrom('2000-01', MAX_PRICE_CHANGES).map((period) => ({
      period,
      basisPoints: 1,
    }));
    await change(() => ({ priceChanges }));
    const oneMore = (stored) => withPriceChange(stored, { period: '2026-01', basisPoints: 1 });
    await expect(change(oneMore)).rejects.toThrow('priceChange.tooMany');
    await expect(change(() => ({ dueDay: 0.5 }))).rejects.toThrow('dueDay');
  });

  test('a write leaves the other categories as the very objects they were', async () => {
    const before = await home.store.read(readHistories, home.profileId);
    await home.add('Water', '2026-03', 1);
    const after = await home.store.read(readHistories, home.profileId);
    expect(after.filter((each, at) => each !== before[at]).map(({ name }) => name)).toEqual([
      'Water',
    ]);
  });

  test('sums read inside a write that then fails are forgotten', async () => {
    async function addThenFail(db) {
      await addBill(db, home.profileId, march);
      throw new Error('Disk full');
    }
    await expect(write(addThenFail)).rejects.toThrow('Disk full');
    expect((await home.category('Gas')).actuals).toEqual({ '2026-03': 20_000 });
  });

  test('with the clock set back, the bill is named, and can be corrected in its month', async () => {
    const futureBill = async () => (await home.store.read(readHousehold)).futureBill;
    expect(await futureBill()).toBeNull();
    await home.openOn('2026-01-05');
    expect(await futureBill()).toEqual(march);
    await write(updateBill, march.id, { ...march, amountMinor: 1 });
    await expect(write(updateBill, march.id, { ...march, period: '2026-02' })).rejects.toThrow(
      'period.future',
    );
    await write(updateBill, march.id, { ...march, period: '2026-01' });
    expect(await futureBill()).toBeNull();
  });
});
