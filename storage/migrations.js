// Brings the schema up to date. A step is SQL or a function, and a released one is never edited.
import { Refusal } from '@/core/refusal';
import { VERSION_1 } from './schema/version1';
import { toVersion2 } from './schema/version2';
import { toVersion3 } from './schema/version3';
import { inTransaction } from './store';

export const MIGRATIONS = [VERSION_1, toVersion2, toVersion3];

// With foreign keys on, dropping a table to rebuild it would delete its children. Without the
// legacy setting, a trigger that names the dropped table would stop the new one being renamed.
const FOR_REBUILDING = 'PRAGMA foreign_keys = OFF; PRAGMA legacy_alter_table = ON';
const AS_USUAL = 'PRAGMA foreign_keys = ON; PRAGMA legacy_alter_table = OFF';

async function runSteps(db, steps, version) {
  for (const step of steps) await (typeof step === 'string' ? db.exec(step) : step(db));
  const orphan = await db.first('PRAGMA foreign_key_check');
  if (orphan) throw new Error(`A migration left a row of ${orphan.table} with no ${orphan.parent}`);
  await db.exec(`PRAGMA user_version = ${version}`);
}

/**
 * Call it through `read`: it opens its own transaction, since foreign keys cannot be switched
 * inside one. A failed step leaves the database at its old version.
 */
export async function migrate(db, migrations = MIGRATIONS) {
  const { user_version: version } = await db.first('PRAGMA user_version');
  if (version > migrations.length) throw new Refusal('failure.newer');
  if (version === migrations.length) return;
  await db.exec(FOR_REBUILDING);
  try {
    await inTransaction(db, runSteps, migrations.slice(version), migrations.length);
  } finally {
    await db.exec(AS_USUAL);
  }
}
