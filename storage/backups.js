// Everything that a backup holds, read out and written back. Derived values are rebuilt instead.
import { sum } from '@/core/exact';
import { readState, writeState } from './appState';
import { inheritUsage } from './capacity';
import { countBills, readBillsForExport } from './exports';
import { forgetLedgers } from './ledgers';
import { readProfiles } from './profiles';
import { settleSnapshots } from './snapshots';
import { bills, budgets, categories, importMappings, payees, profiles, snapshots } from './tables';

const OF_REAL_HOMES =
  'WHERE profile_id NOT IN (SELECT id FROM profiles WHERE is_sample) ORDER BY id';
const LAST_BACKUP = 'lastBackup';

/** When the last backup was made, or the one that was restored since, or null. */
export const readLastBackup = (db) => readState(db, LAST_BACKUP);
export const noteBackup = (db, createdAt) => writeState(db, LAST_BACKUP, createdAt);

async function readBillsOf(db, homes, onProgress) {
  const counts = [];
  for (const { id } of homes) counts.push(await countBills(db, id, null));
  let all = [];
  const report = (count) => onProgress?.((all.length + count) / (sum(counts) || 1));
  for (const { id } of homes) all = all.concat(await readBillsForExport(db, id, null, report));
  return all;
}

/** All but the sample home. `onProgress` gets the share of the bills read so far. */
export async function readEverything(db, onProgress) {
  const homes = (await readProfiles(db)).filter(({ isSample }) => !isSample);
  return {
    profiles: homes,
    categories: await categories.select(db, OF_REAL_HOMES),
    bills: await readBillsOf(db, homes, onProgress),
    snapshots: await snapshots.select(db, OF_REAL_HOMES),
    budgets: await budgets.select(db, OF_REAL_HOMES),
    importMappings: await importMappings.select(db, OF_REAL_HOMES),
    payees: await payees.select(db, OF_REAL_HOMES),
  };
}

/**
 * Deleting bills row by row takes longer than writing them, so the table is made anew, and what
 * its triggers keep is cleared by hand. Returns the SQL of its indexes, which are quicker to
 * build once it is full.
 */
async function dropEveryBill(db) {
  const parts = await db.all(
    `SELECT type, sql FROM sqlite_schema WHERE tbl_name = 'bills' AND sql IS NOT NULL`,
  );
  const sqlOf = (kind) =>
    parts.flatMap(({ type, sql }) => (type === kind ? `${sql};` : [])).join('');
  await db.exec(`DROP TABLE bills; ${sqlOf('table')} ${sqlOf('trigger')}
    DELETE FROM monthly_totals; UPDATE capacity SET note_bytes = 0`);
  return sqlOf('index');
}

/** `data` comes from `readBackup`. `onProgress` gets the share of the bills written so far. */
export async function replaceEverything(db, data, onProgress) {
  const billIndexes = await dropEveryBill(db);
  // The cascade takes every other row, and is the only way that a frozen snapshot may go.
  await db.exec('DELETE FROM profiles');
  await profiles.insert(db, data.profiles);
  await categories.insert(db, data.categories);
  await bills.insert(db, data.bills, onProgress);
  await db.exec(billIndexes);
  await snapshots.insert(db, data.snapshots);
  await budgets.insert(db, data.budgets);
  await importMappings.insert(db, data.importMappings);
  await payees.insert(db, data.payees);
  await inheritUsage(db);
  forgetLedgers(db, null);
  for (const { id } of data.profiles) await settleSnapshots(db, id);
}

/** `backup` is all that `readBackup` gave. */
export async function restoreBackup(db, { data, summary }, onProgress) {
  await replaceEverything(db, data, onProgress);
  await noteBackup(db, summary.createdAt);
}
