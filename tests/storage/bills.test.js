import { deleteBill, saveBill } from '@/storage/bills';
import { addCategories, deleteCategory, updateCategory } from '@/storage/categories';
import { PAGE_SIZE, readRecordsPage } from '@/storage/records';
import { undo } from '@/storage/undo';
import { addBill, editBill, openHousehold } from '../support/household';

let home, write, march;

beforeEach(async () => {
  home = await openHousehold('2026-03-20');
  write = home.store.write;
  march = await home.add('Gas', '2026-03', 20_000, 'meter read');
  await home.openOn('2026-04-18');
});

const importRows = (policy, ...rows) =>
  home.import(
    rows.map(([category, period, amountMinor]) => ({ category, period, amountMinor })),
    policy,
  );

test.each([
  [{ amountMinor: -1 }, 'amount.negative'],
  [{ amountMinor: 1e9 }, 'amount.tooLarge'],
  [{ amountMinor: 1.5 }, 'amount.invalid'],
  [{ period: '2026-05' }, 'period.future'],
  [{ period: '1969-12' }, 'period.tooEarly'],
  [{ note: 'x'.repeat(501) }, 'note.tooLong'],
  [{ newCategoryName: 'SU' }, 'categoryName.taken'],
  [{ newCategoryName: 'Rent', amountMinor: NaN }, 'amount.invalid'],
])('the repository refuses %j', async (fault, code) => {
  const before = await home.dump();
  await expect(write(addBill, home.profileId, { ...march, ...fault })).rejects.toMatchObject({
    code,
  });
  await expect(write(editBill, march, fault)).rejects.toMatchObject({ code });
  expect(await home.dump()).toEqual(before);
});

test('only a month’s first bill has a result', async () => {
  const draft = { categoryId: march.categoryId, period: '2026-04', amountMinor: 25_000 };
  expect((await write(saveBill, home.profileId, draft)).result).toEqual({
    forecastMinor: 20_000,
    actualMinor: 25_000,
  });
  expect((await write(saveBill, home.profileId, draft)).result).toBeNull();
});

test('undo puts back the very same row', async () => {
  const { bills } = await home.dump();
  const putBack = await home.undoable(deleteBill, march.id);
  expect((await home.dump()).bills).toEqual([]);
  await putBack();
  expect((await home.dump()).bills).toEqual(bills);
});

test('an edit keeps every field that it does not name', async () => {
  const details = { note: 'Roof', role: 'extra', date: '2026-04-09', usageMilli: 1500 };
  const { id, categoryId } = await home.add('Dues', '2026-04', 500, details);
  const edit = { id, categoryId, period: '2026-04', amountMinor: 600 };
  const { bill } = await write(saveBill, home.profileId, edit);
  expect(bill).toMatchObject({ ...details, amountMinor: 600 });
});

test('a moved bill keeps its day, and in another category teaches no price', async () => {
  const details = { date: '2026-03-31', role: 'newPrice', lineId: 1 };
  const { id, categoryId } = await home.add('Dues', '2026-03', 500, details);
  const move = async (to) =>
    (await write(saveBill, home.profileId, { id, period: '2026-02', ...to })).bill;
  expect(await move({ categoryId })).toMatchObject({ ...details, date: '2026-02-28' });
  expect(await move({ categoryId: march.categoryId })).toMatchObject({
    role: 'usual',
    lineId: null,
  });
});

describe('a failure at each statement in turn leaves everything as it was', () => {
  const april = { period: '2026-04', amountMinor: 25_000 };
  test.each(
    Object.entries({
      add: () => write(saveBill, home.profileId, { ...april, categoryId: march.categoryId }),
      'add with a new category': () =>
        write(saveBill, home.profileId, { ...april, newCategoryName: 'Rent' }),
      edit: () => write(editBill, march, { amountMinor: 1 }),
      move: () => write(editBill, march, april),
      delete: () => write(deleteBill, march.id),
      undo: () =>
        write(undo, home.profileId, [
          { table: 'bills', removed: [{ ...march, ...april, id: 'deleted' }] },
        ]),
      import: () =>
        importRows('replace', ['Gas', '2026-03', 1], ['Gas', '2026-04', 2], ['Rent', '2026-04', 3]),
    }),
  )('%s', async (_, operation) => {
    const before = await home.dump();
    let failAt = 0;
    for (; ; failAt += 1) {
      let count = 0;
      home.connection.beforeStatement = () => {
        if (count++ === failAt) throw new Error('Injected');
      };
      const error = await operation().then(
        () => null,
        (thrown) => thrown,
      );
      home.connection.beforeStatement = null;
      if (!error) break;
      expect([error.message, await home.dump()]).toEqual(['Injected', before]);
    }
    expect(failAt).toBeGreaterThan(7);
    expect((await home.dump()).snapshots).not.toEqual(before.snapshots);
  });
});

describe('import', () => {
  const twins = [
    ['doğalgaz', '2026-03', 300],
    ['GAS', '2026-03', 300],
    ['Rent', '2026-03', 7],
    ['rent ', '2026-03', 7],
  ];

  test.each([
    ['skip', 20_000, 2, 0],
    ['replace', 600, 0, 1],
    ['add', 20_600, 0, 0],
  ])('%s treats only earlier bills as duplicates', async (policy, gas, skipped, changed) => {
    const plan = await importRows(policy, ...twins);
    expect([plan.skipped.length, plan.changed.length]).toEqual([skipped, changed]);
    expect((await home.category('Gas')).actuals).toEqual({ '2026-03': gas });
    expect((await home.category('Rent')).actuals).toEqual({ '2026-03': 14 });
    expect((await importRows('skip', ...twins)).written).toEqual([]);
  });

  test('replace keeps the one-off mark of a bill whose amount has not changed', async () => {
    const rolesOf = async () =>
      (await home.category('Gas')).bills.map((bill) => `${bill.amountMinor} ${bill.role}`).sort();
    await write(editBill, march, { role: 'extra' });
    await importRows('replace', ['Gas', '2026-03', 500], ['Gas', '2026-03', 20_000]);
    expect(await rolesOf()).toEqual(['20000 extra', '500 usual']);
    await importRows('replace', ['Gas', '2026-03', 19_000]);
    expect(await rolesOf()).toEqual(['19000 usual']);
  });

  test('a failure on the last row undoes new categories and replaced bills too', async () => {
    await write((db) =>
      db.exec(
        "CREATE TRIGGER fail BEFORE INSERT ON bills WHEN new.amount_minor = 666 BEGIN SELECT RAISE(ABORT, 'Injected'); END",
      ),
    );
    const before = await home.dump();
    const rows = [...Array(1500).fill(twins).flat(), ['Gas', '2026-04', 666]];
    await expect(importRows('replace', ...rows)).rejects.toThrow('Injected');
    expect(await home.dump()).toEqual(before);
  });

  test('the 200th category is made, and the 201st is refused', async () => {
    const rows = Array.from({ length: 193 }, (_, at) => [`Name ${at}`, '2026-01', 1]);
    await expect(importRows('skip', ...rows)).rejects.toMatchObject({
      code: 'refused.importedCategories',
    });
    await importRows('skip', ...rows.slice(1));
    await expect(
      write(addCategories, home.profileId, [{ name: 'One more' }]),
    ).rejects.toMatchObject({ code: 'refused.tooManyCategories' });
  });
});

describe('categories', () => {
  test('a built-in name survives a new colour, but not a new name', async () => {
    await write(updateCategory, march.categoryId, { color: '#123456' });
    expect(await home.category('Gas')).toMatchObject({ builtInName: 'gas', color: '#123456' });
    await write(updateCategory, march.categoryId, { name: ' GAS ', color: '#123456' });
    expect(await home.category('GAS')).toMatchObject({ builtInName: null, isDefault: true });
  });

  test('one with bills is deleted only with its records', async () => {
    await expect(
      write(deleteCategory, march.categoryId, { withRecords: false }),
    ).rejects.toMatchObject({ code: 'refused.categoryHasBills' });
    await write(deleteCategory, march.categoryId, { withRecords: true });
    expect(await home.dump()).toMatchObject({ bills: [], snapshots: [], monthly_totals: [] });
  });

  test('open snapshots follow the settings', async () => {
    await home.change('Gas', () => ({
      method: 'adaptive',
      billingMonths: [5],
    }));
    expect((await home.category('Gas')).snapshots).toMatchObject([
      { period: '2026-04', dormant: true },
      { period: '2026-05', method: 'adaptive', dormant: false },
    ]);
  });
});

describe('reading', () => {
  test('pages hold every bill once, newest first, across a month that spans pages', async () => {
    await importRows(
      'add',
      ...Array.from({ length: 130 }, (_, at) => [
        at % 2 ? 'Gas' : 'Water',
        at < 100 ? '2026-01' : '2026-04',
        at,
      ]),
    );
    async function amountsOf(categoryId, after) {
      const page = await home.store.read(readRecordsPage, {
        profileId: home.profileId,
        categoryId,
        after,
      });
      const rest = page.length === PAGE_SIZE ? await amountsOf(categoryId, page.at(-1)) : [];
      return [...page.map((bill) => bill.amountMinor), ...rest];
    }
    const descending = Array.from({ length: 130 }, (_, at) => 129 - at);
    const all = [...descending.slice(0, 30), 20_000, ...descending.slice(30)];
    expect(await amountsOf(undefined)).toEqual(all);
    expect(await amountsOf(march.categoryId)).toEqual(
      all.filter((amount) => amount % 2 || amount === 20_000),
    );
  });
});
