// Opens the app's database, and brings it up to date for this version and this month.
import { openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '@/core/refusal';
import { migrate } from './migrations';
import { ensureFirstProfile } from './profiles';
import { refreshEverySnapshot } from './snapshots';
import { createStore } from './store';

const DATABASE_NAME = 'bills.db';

export async function prepareDatabase(db, firstCurrency) {
  await migrate(db);
  await ensureFirstProfile(db, firstCurrency);
  await refreshEverySnapshot(db);
}

// In a browser, only one tab can hold the database's file.
function explainOpenFailure(error) {
  throw /Access ?Handle/.test(error.message) ? new Refusal('failure.otherTab') : error;
}

export async function openStore({ now, firstCurrency }) {
  const connection = await openDatabaseAsync(DATABASE_NAME).catch(explainOpenFailure);
  try {
    const store = await createStore(connection, now);
    await store.write(prepareDatabase, firstCurrency);
    return store;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
