// Small facts about this installation. They are in no backup, and a restore leaves them alone.

/** The value, or null if none was written. */
export async function readState(db, key) {
  const row = await db.first('SELECT value FROM app_state WHERE key = ?', key);
  return row ? JSON.parse(row.value) : null;
}

export const writeState = (db, key, value) =>
  db.run('INSERT OR REPLACE INTO app_state VALUES (?, ?)', key, JSON.stringify(value));
