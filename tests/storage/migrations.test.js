import { migrate, MIGRATIONS } from '@/storage/migrations';
import { addProfile, updateProfile } from '@/storage/profiles';
import { openHousehold } from '../support/household';
import { withEveryRecord } from '../transfer/backup.support';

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
