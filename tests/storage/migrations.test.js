import { readFileSync } from 'node:fs';
import { readEverything } from '@/storage/backups';
import { migrate, MIGRATIONS } from '@/storage/migrations';
import { addProfile, updateProfile } from '@/storage/profiles';
import { createStore } from '@/storage/store';
import { openHousehold } from '../support/household';
import { openConnection } from '../support/sqlite';
import { backUp, restore, withEveryRecord, toBytes, toFile } from '../transfer/backup.support';

const version = async ({ store }) =>
  (await store.read((db) => db.first('PRAGMA user_version'))).user_version;

describe('the runner', () => {
  test('only the new steps run, and a failed one leaves the old version', async () => {
    const home = await openHousehold();
    const next = [...MIGRATIONS, 'CREATE TABLE later (id TEXT)'];
    await expect(home.store.read(migrate, [...next, 'NOT SQL'])).rejects.toThrow('syntax');
    expect(await version(home)).toBe(MIGRATIONS.length);
    await home.store.read(migrate, next);
    expect(await version(home)).toBe(MIGRATIONS.length + 1);
  });

  test('a database from a newer version is refused and left alone', async () => {
    const home = await openHousehold();
    await home.add('Gas', '2026-03', 100);
    await home.store.write((db) => db.exec('PRAGMA user_version = 99'));
    const before = await home.dump();
    await expect(home.openOn('2026-09-01')).rejects.toMatchObject({ code: 'failure.newer' });
    expect([await home.dump(), await version(home)]).toEqual([before, 99]);
  });

  const rebuilding = (table, rows) => async (db) => {
    const { sql } = await db.first('SELECT sql FROM sqlite_schema WHERE name = ?', table);
    await db.exec(`${sql.replace(new RegExp(`"?${table}"?`), 'rebuilt')};
      INSERT INTO rebuilt SELECT * FROM ${table} WHERE ${rows};
      DROP TABLE ${table}; ALTER TABLE rebuilt RENAME TO ${table}`);
  };

  test.each(['profiles', 'categories'])(
    'rebuilding %s keeps its children, and their cascade',
    async (table) => {
      const home = await withEveryRecord();
      const before = await home.dump();
      await home.store.read(migrate, [...MIGRATIONS, rebuilding(table, 'true')]);
      expect(await home.dump()).toEqual(before);
      await home.store.write((db) => db.exec('DELETE FROM profiles'));
      expect(Object.values(await home.dump()).flat()).toEqual([]);
    },
  );

  test('a step that would leave rows without their parent is rolled back', async () => {
    const home = await withEveryRecord();
    const before = await home.dump();
    const losesOne = rebuilding('profiles', "name = 'Home'");
    await expect(home.store.read(migrate, [...MIGRATIONS, losesOne])).rejects.toThrow(
      'no profiles',
    );
    expect([await home.dump(), await version(home)]).toEqual([before, MIGRATIONS.length]);
    expect(await home.store.read((db) => db.first('PRAGMA foreign_keys'))).toEqual({
      foreign_keys: 1,
    });
  });
});

// Both files were written by release 1.0.0, from the same records, on this day.
describe('what release 1.0.0 stored', () => {
  const DAY = '2026-01-12';
  const database = () => readFileSync('tests/released/database-1.db');
  const backup = readFileSync('tests/released/backup-1.json');
  const released = toFile(backup);

  async function restored() {
    const home = await openHousehold(DAY);
    await restore(home, backup);
    return home;
  }

  test.each([
    ['database', () => openHousehold(DAY, database())],
    ['backup', restored],
  ])('its %s opens whole', async (_, open) => {
    const home = await open();
    const now = await home.store.read(readEverything);
    const frozenOf = ({ snapshots }) => snapshots.filter(({ frozen }) => frozen);
    expect(now.bills).toEqual(released.bills.map((bill) => ({ ...bill, isOneOff: false })));
    expect(frozenOf(now)).toEqual(frozenOf(released).map((each) => ({ ...each, dormant: false })));
    expect(frozenOf(now).map(({ method }) => method)).toContain('recent');
    expect(now.budgets).toEqual(released.budgets);
    expect(now.categories).toMatchObject(
      released.categories.map(({ billingMonths, followsRecent, dismissed, ...kept }) => kept),
    );

    const named = (name) => now.categories.find((category) => category.name === name);
    expect(['Electricity', 'Dues', 'Water', 'Phone', 'Internet'].map(named)).toMatchObject([
      { billingMonths: null, isStopped: false, method: 'standard', dismissed: [] },
      { method: 'adaptive', dismissed: ['adaptive'] },
      { billingMonths: [1, 4, 7, 10] },
      { billingMonths: null, isStopped: true },
      {
        billingMonths: expect.objectContaining({ length: 12 }),
        dismissed: ['schedule', 'stopped'],
      },
    ]);
    // "Home" no longer turns into "Ev" in Turkish, since the user has an "Ev" of their own.
    expect(now.profiles).toMatchObject([
      { name: 'Home', builtInName: null },
      { name: 'Ev', currency: 'TRY' },
    ]);
    expect(toFile(await backUp(home)).bills).toEqual(now.bills);
  });

  test('its sums and its guard on frozen snapshots still work', async () => {
    const home = await openHousehold(DAY, database());
    await home.add('Dues', '2026-01', 5);
    expect((await home.category('Dues')).actuals['2026-01']).toBe(420_005);
    await expect(home.store.write((db) => db.run('DELETE FROM snapshots'))).rejects.toThrow(
      'frozen',
    );
  });

  test('a failure at each statement of the upgrade leaves version 1 as it was', async () => {
    let failAt = 0;
    for (; ; failAt += 1) {
      const connection = await openConnection(database());
      const store = await createStore(connection, () => new Date());
      let count = 0;
      connection.beforeStatement = (sql) => {
        if (!sql.includes('foreign_keys = ON') && count++ === failAt) throw new Error('Injected');
      };
      if (
        await store.read(migrate).then(
          () => true,
          () => false,
        )
      )
        break;
      const kept =
        'SELECT count(*) AS bills FROM bills JOIN categories ON categories.id = category_id WHERE name_key NOT NULL';
      expect(await version({ store })).toBe(1);
      expect(await store.read((db) => db.first(kept))).toEqual({ bills: released.bills.length });
    }
    expect(failAt).toBeGreaterThan(20);
  });

  test('a damaged backup of version 1 is refused by name', async () => {
    const file = toFile(backup);
    file.categories[1].billingMonths = null;
    await expect(restore(await openHousehold(DAY), toBytes(file))).rejects.toMatchObject({
      code: 'backup.badField',
      details: { list: 'categories', position: 2, field: 'billingMonths' },
    });
  });
});

test('a profile’s name must be free in both languages', async () => {
  const { store, profileId } = await openHousehold();
  const add = (name) => store.write(addProfile, { name, currency: 'TRY' });
  const { id } = await add('Yazlık');
  for (const name of ['EV', 'home', 'yazlik']) {
    await expect(add(name)).rejects.toMatchObject({ code: 'profileName.taken' });
  }
  await expect(store.write(updateProfile, id, { name: 'Ev' })).rejects.toThrow('profileName.taken');
  await store.write(updateProfile, profileId, { name: 'Ev' });
  await expect(add('Home')).resolves.toMatchObject({ name: 'Home' });
});
