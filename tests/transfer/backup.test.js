import fc from 'fast-check';
import { Refusal } from '@/core/refusal';
import { readEverything } from '@/storage/backups';
import { importBills } from '@/storage/imports';
import { deleteProfile } from '@/storage/profiles';
import { openHousehold } from '../support/household';
import {
  anySteps,
  backUp,
  homesAfter,
  restore,
  withEveryRecord,
  sharedFiles,
  toBytes,
  toFile,
} from './backup.support';

test('backup then restore is the identity, on another phone that has its own data', async () => {
  const other = await withEveryRecord();
  await fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const { home, today } = await homesAfter(steps);
      other.setClock(today);
      await restore(other, await backUp(home));
      expect(await other.dump()).toEqual(await home.dump());
    }),
    { numRuns: 40 },
  );
});

test('a deleted profile returns with every row', async () => {
  const home = await withEveryRecord();
  const before = await home.dump();
  const bytes = await backUp(home);
  await home.store.write(deleteProfile, home.profileId);
  await restore(home, bytes);
  expect(await home.dump()).toEqual(before);
});

test('more bills than one batch return, with progress', async () => {
  const home = await openHousehold();
  const rows = Array.from({ length: 10_000 }, (_, at) => ({
    category: 'Gas',
    period: `2025-0${3 - (at % 3)}`,
    amountMinor: at,
  }));
  await home.store.write(importBills, home.profileId, { rows, policy: 'add' });
  const other = await openHousehold();
  const onProgress = jest.fn();
  await restore(other, await backUp(home), onProgress);
  expect(JSON.stringify(await other.dump()) === JSON.stringify(await home.dump())).toBe(true);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('the file is dated, and holds no derived value and no entitlement', async () => {
  const file = toFile(await backUp(await withEveryRecord()));
  expect(sharedFiles.lastCall[0]).toMatchObject({
    name: 'bill-forecaster-backup-2026-04-15.json',
    mimeType: 'application/json',
  });
  expect(Object.keys(file).join(' ')).toBe(
    'format schemaVersion createdAt profiles categories bills snapshots budgets importMappings payees',
  );
  expect(file.categories[0]).not.toHaveProperty('actuals');
});

test('bills dated after the clock restore, and can be backed up again', async () => {
  const home = await withEveryRecord();
  const behind = await openHousehold('2020-01-01');
  await restore(behind, await backUp(home));
  expect((await behind.dump()).bills).toEqual((await home.dump()).bills);
  expect(toFile(await backUp(behind)).bills).toHaveLength(4);
});

test('a later restore keeps frozen snapshots and opens one for the new month', async () => {
  const home = await withEveryRecord();
  const { snapshots } = await home.category('Gas');
  const bytes = await backUp(home);
  home.setClock('2026-09-01');
  await restore(home, bytes);
  expect(snapshots[0]).toMatchObject({ period: '2026-04', frozen: true });
  expect((await home.category('Gas')).snapshots).toEqual([
    ...snapshots,
    expect.objectContaining({ period: '2026-10', frozen: false }),
  ]);
});

test('a failure late in a restore leaves the old data', async () => {
  const bytes = await backUp(await withEveryRecord());
  const home = await withEveryRecord();
  const before = await home.dump();
  home.connection.beforeStatement = (sql) => {
    if (sql.includes('INSERT INTO budgets')) throw new Error('disk full');
  };
  await expect(restore(home, bytes)).rejects.toThrow('disk full');
  expect(await home.dump()).toEqual(before);
});

test('a backup that could not be restored is not written', async () => {
  const home = await withEveryRecord();
  await home.store.write((db) => db.run(`UPDATE bills SET created_at = 'yesterday'`));
  const shared = sharedFiles.calls.length;
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await expect(backUp(home)).rejects.toThrow('backup.unwritable');
  expect(log.mock.lastCall[0].message).toContain('"field":"createdAt"');
  log.mockRestore();
  expect(sharedFiles.calls).toHaveLength(shared);
});

describe('a damaged backup restores whole, or is refused with nothing changed', () => {
  let bytes;
  beforeAll(async () => (bytes = await backUp(await withEveryRecord())));

  const sorted = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
  // Open snapshots are refreshed by a restore, so only the frozen ones must match the file.
  const lasting = ({ profiles, categories, bills, snapshots, budgets }) =>
    [profiles, categories, bills, snapshots.filter(({ frozen }) => frozen), budgets].map(sorted);

  async function outcomesOf(anyDamage, numRuns) {
    const home = await withEveryRecord();
    const outcomes = new Set();
    const restoresWholeOrNot = fc.asyncProperty(anyDamage, async (damaged) => {
      const before = await home.dump();
      const error = await restore(home, damaged).catch((thrown) => thrown);
      outcomes.add(error ? 'refused' : 'restored');
      if (error) {
        expect(error).toBeInstanceOf(Refusal);
        expect(await home.dump()).toEqual(before);
      } else {
        expect(lasting(await home.store.read(readEverything))).toEqual(lasting(toFile(damaged)));
        await backUp(home);
      }
    });
    await fc.assert(restoresWholeOrNot, { numRuns });
    return [...outcomes].sort();
  }

  test('cut short', async () => {
    const cut = fc.nat(bytes.length - 1).map((length) => bytes.slice(0, length));
    expect(await outcomesOf(cut, 50)).toEqual(['refused']);
  });

  test('with a byte changed', async () => {
    const changed = fc
      .tuple(fc.nat(bytes.length - 1), fc.oneof(fc.nat(255), fc.integer({ min: 48, max: 57 })))
      .map(([at, byte]) => bytes.with(at, byte));
    expect(await outcomesOf(changed, 300)).toEqual(['refused', 'restored']);
  });

  test("with a field given any value, or another record's", async () => {
    const lists = Object.keys(toFile(bytes)).filter((key) => toFile(bytes)[key][0]?.id);
    const anyValue = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(undefined, 1, -1, 0.5, 1e21, true, '1969-12', '2999-12', '9999-12'),
    );
    const altered = fc
      .tuple(
        fc.constantFrom(...lists),
        fc.nat(),
        fc.nat(),
        fc.option(fc.nat(), { freq: 2 }),
        anyValue,
      )
      .map(([list, recordAt, fieldAt, donorAt, value]) => {
        const file = toFile(bytes);
        const among = (items, at) => items[at % items.length];
        const record = among(file[list], recordAt);
        const field = among(Object.keys(record), fieldAt);
        record[field] = donorAt === null ? value : among(file[list], donorAt)[field];
        return toBytes(file);
      });
    expect(await outcomesOf(altered, 400)).toEqual(['refused', 'restored']);
  });
});

test('a restore leaves every table, index and trigger in place', async () => {
  const home = await withEveryRecord();
  const schema = () =>
    home.store.read((db) => db.all('SELECT name, sql FROM sqlite_schema ORDER BY 1'));
  const before = await schema();
  await restore(home, await backUp(home));
  expect(await schema()).toEqual(before);
});
