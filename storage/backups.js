// Everything that a backup holds, read out and written back. Derived values are rebuilt instead.
import { readBillsForExport } from './exports';
import { forgetHistories } from './histories';
import { readProfiles } from './profiles';
import { settleSnapshots } from './snapshots';
import { bills, budgets, categories, importMappings, profiles, snapshots } from './tables';

const BY_ID = 'ORDER BY id';

export async function readEverything(db) {
  const everyProfile = await readProfiles(db);
  const billsOfEach = [];
  for (const { id } of everyProfile) billsOfEach.push(await readBillsForExport(db, id, null));
  return {
    profiles: everyProfile,
    categories: await categories.select(db, BY_ID),
    bills: billsOfEach.flat(),
    snapshots: await snapshots.select(db, BY_ID),
    budgets: await budgets.select(db, BY_ID),
    importMappings: await importMappings.select(db, BY_ID),
  };
}

/** `data` comes from `readBackup`. `onProgress` gets the share of the bills written so far. */
export async function replaceEverything(db, data, onProgress) {
  // The cascade takes every other row, and is the only way that a frozen snapshot may go.
  await db.exec('DELETE FROM profiles');
  await profiles.insert(db, data.profiles);
  await categories.insert(db, data.categories);
  await bills.insert(db, data.bills, onProgress);
  await snapshots.insert(db, data.snapshots);
  await budgets.insert(db, data.budgets);
  await importMappings.insert(db, data.importMappings);
  forgetHistories(db, null);
  for (const { id } of data.profiles) await settleSnapshots(db, id);
}
