import { monthOverview } from '@/core/month/overview';
import { acceptingPrice, questionAbout } from '@/core/month/questions';
import { periodsFrom } from '@/core/periods';
import { saveBill } from '@/storage/bills';
import {
  callOneOff,
  enterFixedBills,
  readFixedBills,
  readRecentSnapshots,
  undoFixedBills,
  undoOneOff,
} from '@/storage/month';
import { changeCategorySettings } from '@/storage/settings';
import { openCurrentMonth } from '@/storage/snapshots';
import { openHousehold } from '../support/household';

const NOW = '2027-01';
let home;
const write = (...job) => home.store.write(...job);
const idOf = async (name) => (await home.category(name)).id;
const nextForecast = async (name) =>
  (await home.forecast()).entries.find(({ category }) => category.name === name).outlook.forecast
    .forecastMinor;
const question = async (name, period = NOW, now = NOW) =>
  questionAbout(await home.category(name), period, now);
const save = async (name, amountMinor, period = NOW) =>
  write(saveBill, home.profileId, { categoryId: await idOf(name), period, amountMinor });

async function overview(now = NOW) {
  const snapshots = await home.store.read(readRecentSnapshots, home.profileId);
  return monthOverview((await home.forecast()).entries, now, snapshots);
}

const everyFixed = async () =>
  (await overview()).toCome.flatMap(({ category, fixed }) =>
    fixed.map((bill) => ({ ...bill, category })),
  );

beforeEach(async () => {
  home = await openHousehold('2027-01-06');
  for (const period of periodsFrom('2026-09', 4)) {
    await home.add('Dues', period, 20_000, `Receipt of ${period}`);
    await home.add('Subscriptions', period, 999, 'Music');
    await home.add('Subscriptions', period, 1599, 'Films');
  }
  await write(openCurrentMonth, home.profileId);
});

describe('one tap', () => {
  test('enters every fixed bill once, with the notes that tell a pair apart, and is undone', async () => {
    const { bills } = await home.dump();
    const picks = await everyFixed();
    const [entered, again] = await Promise.all(
      [1, 2].map(() => write(enterFixedBills, NOW, picks)),
    );
    expect(entered.map(({ amountMinor, note, period }) => [amountMinor, note, period])).toEqual([
      [20_000, null, NOW],
      [1599, 'Films', NOW],
      [999, 'Music', NOW],
    ]);
    expect(again).toEqual([]);
    expect(await overview()).toMatchObject({ toCome: [], enteredMinor: 22_598 });
    await write(undoFixedBills, entered);
    expect((await home.dump()).bills).toEqual(bills);
  });

  test('enters all or none', async () => {
    const [before, picks] = [await home.dump(), await everyFixed()];
    home.connection.beforeStatement = (sql) => {
      if (sql.includes('SET frozen')) throw new Error('Disk full');
    };
    await expect(write(enterFixedBills, NOW, picks)).rejects.toThrow('Disk full');
    expect(await home.dump()).toEqual(before);
  });

  test('tells two bills of one amount apart by their notes', async () => {
    for (const period of ['2026-11', '2026-12']) {
      for (const note of ['Mine', 'Hers']) await home.add('Phone', period, 3500, note);
    }
    const category = await home.category('Phone');
    for (const note of ['Mine', 'Hers']) {
      const entered = await write(enterFixedBills, NOW, [{ category, amountMinor: 3500, note }]);
      const left = await home.store.read(readFixedBills, await home.category('Phone'), NOW);
      expect(left.map((bill) => bill.note)).toEqual([note === 'Mine' ? 'Hers' : 'Mine']);
      await write(undoFixedBills, entered);
    }
  });
});

test('a month of two bills is judged after the second', async () => {
  expect((await save('Subscriptions', 1799)).result).toBeNull();
  expect(await question('Subscriptions')).toBeNull();
  expect((await save('Subscriptions', 999)).result).toEqual({
    forecastMinor: 2598,
    actualMinor: 2798,
  });
  expect(await question('Subscriptions')).toMatchObject({ amountMinor: 2798, usualMinor: 2598 });
});

test('after an undo the figure on show is still the one that is scored', async () => {
  await write(undoFixedBills, await write(enterFixedBills, NOW, await everyFixed()));
  await home.add('Dues', '2026-12', 6000);
  const { expectedMinor } = (await overview()).toCome[0];
  expect(expectedMinor).toBe(20_000);
  expect((await save('Dues', 26_000)).result.forecastMinor).toBe(expectedMinor);
});

describe('a different amount for a fixed bill', () => {
  async function acceptPrice(name) {
    const asked = await question(name);
    await write(changeCategorySettings, asked.category.id, (stored) =>
      acceptingPrice(stored, asked),
    );
  }

  test('as a new price, is the next forecast, keeps its score, and is not asked about again', async () => {
    await save('Dues', 25_000);
    await acceptPrice('Dues');
    expect(await home.category('Dues')).toMatchObject({
      method: 'adaptive',
      priceChanges: [{ period: NOW, amountMinor: 25_000 }],
      scored: [{ period: NOW, forecastMinor: 20_000 }],
    });
    expect([await nextForecast('Dues'), await question('Dues')]).toEqual([25_000, null]);
    await home.openOn('2027-02-06');
    await save('Dues', 25_000, '2027-02');
    expect([await nextForecast('Dues'), await question('Dues', '2027-02', '2027-02')]).toEqual([
      25_000,
      null,
    ]);
  });

  test('as a new price, is the next forecast even after several rises', async () => {
    const amounts = [...Array(10).fill(3000), 3300, 3600, 3900];
    for (const [at, period] of periodsFrom('2025-12', 13).entries())
      await home.add('Internet', period, amounts[at]);
    await save('Internet', 5000);
    await acceptPrice('Internet');
    expect([await nextForecast('Internet'), await question('Internet')]).toEqual([5000, null]);
  });

  test.each([
    ['alone', 'Dues', [25_000], 1, 20_000],
    ['beside the usual one', 'Dues', [20_000, 7500], 1, 20_000],
    ['as one of a pair', 'Subscriptions', [1599, 1299], 2, 2598],
  ])(
    'just this once, %s, leaves the forecast as it was',
    async (_, name, amounts, markedCount, usual) => {
      for (const amount of amounts) await save(name, amount);
      const asked = await question(name);
      const undo = await write(callOneOff, asked.category.id, NOW);
      expect(undo.marked).toHaveLength(markedCount);
      expect([await nextForecast(name), await question(name)]).toEqual([usual, null]);
      expect((await overview()).toCome.map(({ category }) => category.name)).not.toContain(name);
      await write(undoOneOff, undo);
      expect(await question(name)).toMatchObject({ kind: 'price', amountMinor: asked.amountMinor });
    },
  );

  test('is not asked about behind a later bill, or long ago', async () => {
    await save('Dues', 20_000);
    await save('Dues', 5000, '2026-12');
    expect(await question('Dues', '2026-12')).toBeNull();
    for (const period of ['2025-01', '2025-02']) await save('Phone', 3000, period);
    await save('Phone', 3500, '2025-03');
    expect(await question('Phone', '2025-03')).toBeNull();
  });
});
