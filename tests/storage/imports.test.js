import { DEFAULT_CATEGORIES } from '@/core/names';
import { readCategories, updateCategory } from '@/storage/categories';
import { readImportChoices, saveImportChoices } from '@/storage/importMappings';
import { importBills, readImportTarget, readLastImport, undoLastImport } from '@/storage/imports';
import { addProfile } from '@/storage/profiles';
import {
  choicesToKeep,
  headersKey,
  labelKey,
  openTable,
  previewOf,
  readDraft,
  recallChoices,
  suggestMapping,
} from '@/transfer/import';
import { openHousehold } from '../support/household';
import { csv, read } from '../transfer/import/files';

const bill = (category, period, amountMinor) => ({ category, period, amountMinor });

async function newHome() {
  const home = await openHousehold('2026-03-20');
  const write = (job, ...args) => home.store.write(job, home.profileId, ...args);
  const importRows = (rows, policy, errors) =>
    write(importBills, { rows, policy, errors, fileName: 'a.csv' });
  return Object.assign(home, { write, importRows });
}

describe('undo', () => {
  test('removes the bills and their new category, and brings back the replaced ones', async () => {
    const home = await newHome();
    await home.importRows([bill('Gas', '2026-01', 100)], 'skip');
    await home.add('Gas', '2026-02', 200, 'by hand');
    const before = await home.dump();

    await home.importRows([bill('Gas', '2026-02', 900), bill('Garage', '2026-02', 5)], 'replace');
    expect(await home.write(readLastImport)).toMatchObject({
      fileName: 'a.csv',
      count: 2,
      replacedCount: 1,
    });
    await home.write(undoLastImport);
    const { bills, categories, monthly_totals } = before;
    expect(await home.dump()).toMatchObject({ bills, categories, monthly_totals });
    await expect(home.write(undoLastImport)).rejects.toMatchObject({
      code: 'importScreen.undo.gone',
    });
  });

  test('keeps later bills with their category, and what the import froze', async () => {
    const home = await newHome();
    await home.add('Gas', '2026-02', 200);
    await home.openOn('2026-04-10');
    await home.importRows([bill('Gas', '2026-04', 300), bill('Garage', '2026-02', 5)], 'skip');
    const frozen = async () => (await home.category('Gas')).snapshots.filter((each) => each.frozen);
    const before = await frozen();
    await home.add('Garage', '2026-03', 7);

    await home.write(undoLastImport);
    expect((await home.category('Garage')).actuals).toEqual({ '2026-03': 7 });
    expect((await home.category('Gas')).actuals).toEqual({ '2026-02': 200 });
    expect([before.length, await frozen()]).toEqual([1, before]);
  });

  test('is still for the earlier import after one that stored nothing', async () => {
    const home = await newHome();
    for (const minor of [100, 200]) await home.importRows([bill('Gas', '2026-01', minor)], 'skip');
    await home.write(undoLastImport);
    expect((await home.category('Gas')).actuals).toEqual({});
  });
});

test('replace leaves a month alone if one of its new rows is in error', async () => {
  const home = await newHome();
  await home.importRows(
    [bill('Phone', '2026-01', 10), bill('Phone', '2026-01', 20), bill('Phone', '2026-02', 30)],
    'skip',
  );
  const file = csv(
    'Date,Category,Amount',
    '2026-01,Phone,1',
    '2026-01,Telefon,2o',
    '2026-02,Phone,3',
  );
  const { bills, errors } = await read(file);
  expect((await home.importRows(bills, 'replace', errors)).skipped).toMatchObject([{ row: 2 }]);
  expect((await home.category('Phone')).actuals).toEqual({ '2026-01': 30, '2026-02': 300 });
});

test('the preview refuses bills that the app has no room for', async () => {
  const home = await newHome();
  const table = await openTable(csv('Month,Gas', '2026-01,1', '2026-02,2'));
  const draft = readDraft(
    { table, mapping: suggestMapping(table), lastAnswers: {} },
    [],
    '2026-03',
  );
  const target = await home.write(readImportTarget);
  const problemWith = (bills) =>
    previewOf(draft, { filing: {}, policy: 'skip' }, { ...target, room: { ...target.room, bills } })
      .problem;
  expect([problemWith(2), problemWith(1)?.code]).toEqual([undefined, 'capacity.bills']);
});

describe('kept choices', () => {
  const tableOf = (...rows) => openTable(csv('Date,Power,Netflix', ...rows));

  test("are a profile's own, follow a renamed category, and answer only an open question", async () => {
    const home = await newHome();
    const table = await tableOf('04/02/2026,80,18');
    const [power, netflix] = ['Power', 'Netflix'].map(labelKey);
    const made = {
      table,
      mapping: { ...suggestMapping(table), order: 'dmy' },
      filing: { [power]: 'Elektrik', [netflix]: null },
      groups: [],
    };
    await home.write(
      saveImportChoices,
      headersKey(table),
      choicesToKeep(made, await home.write(readCategories)),
    );
    await home.store.write(updateCategory, (await home.category('Electricity')).id, {
      name: 'Mains',
    });

    const kept = await home.write(readImportChoices, headersKey(table));
    const recalled = recallChoices(kept, table, await home.write(readCategories));
    expect(recalled.filing).toEqual({ [power]: 'Mains', [netflix]: null });
    const periodIn = async (date) =>
      readDraft({ ...recalled, table: await tableOf(`${date},80,18`) }, [], '2026-03').reading
        .bills[0].period;
    expect([await periodIn('01/03/2026'), await periodIn('01/23/2026')]).toEqual([
      '2026-03',
      '2026-01',
    ]);

    const other = await home.store.write(addProfile, { name: 'Cottage', currency: 'USD' });
    expect(await home.store.read(readImportChoices, other.id, headersKey(table))).toBeNull();
  });

  test('take in a column that was empty last time, and not one that was declined', async () => {
    const sheet = (row) => openTable(csv('Month,Gas,Netflix,Water', row));
    const table = await sheet('2026-01,60,18,');
    const mapping = { ...suggestMapping(table), amounts: [{ column: 1, category: 'Gas' }] };
    const kept = choicesToKeep({ table, mapping, filing: {}, groups: [] }, []);
    const { amounts } = recallChoices(kept, await sheet('2026-02,50,18,20'), []).mapping;
    expect(amounts.map(({ category }) => category)).toEqual(['Gas', 'Water']);
  });

  test.each([
    {},
    {
      mapping: { ...suggestMapping({ columns: [], rows: [] }), date: 9 },
      declined: [],
      answers: {},
      filing: {},
    },
  ])('are ignored when a backup holds %j', async (kept) => {
    expect(recallChoices(kept, await tableOf('2026-01,1,2'), DEFAULT_CATEGORIES)).toBeNull();
  });
});
