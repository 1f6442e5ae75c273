// A write checks the same field rules as a backup, so whatever is stored can be backed up.
import { setInflation } from '@/storage/plans';
import { bills, budgets, categories, profiles, snapshots } from '@/storage/tables';
import { BAD_FIELDS } from '../support/badFields';
import { withEveryRecord } from '../transfer/backup.support';

const TABLES = { bills, budgets, categories, profiles, snapshots };

let home, before;

beforeAll(async () => {
  home = await withEveryRecord();
  before = await home.dump();
});

test.each(BAD_FIELDS)('a bad %s %s cannot be stored (case %#)', async (list, field, value) => {
  const { read, write } = home.store;
  const [record] = await read(TABLES[list].select, 'ORDER BY id DESC');
  const bad = { ...record, [field]: value };
  const reason = `Not a valid ${field} for ${list}`;
  await expect(write(TABLES[list].insert, [bad])).rejects.toThrow(reason);
  await expect(write(TABLES[list].updateAll, [record, bad])).rejects.toThrow(reason);
  expect(await home.dump()).toEqual(before);
});

test('the repositories cannot store one either', async () => {
  await expect(home.add('Gas', '2026-04', 1, { usageMilli: -5 })).rejects.toThrow('usageMilli');
  await expect(home.change('Gas', () => ({ dueDay: 0.5 }))).rejects.toThrow('dueDay');
  await expect(home.store.write(setInflation, home.profileId, -5)).rejects.toThrow('inflation');
  expect(await home.dump()).toEqual(before);
});
