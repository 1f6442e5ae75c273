// Brings an open database up to date for this version and this month.
import { logError } from '@/device/log';
import { isDamage } from './damage';
import { migrate } from './migrations';
import { ensureFirstProfile } from './profiles';
import { refreshEverySnapshot } from './snapshots';

export async function prepareStore(store, firstCurrency) {
  await store.read(migrate);
  await store.write(ensureFirstProfile, firstCurrency);
  // With storage full this fails, but the records can still be read. The next write catches up.
  await store.write(refreshEverySnapshot).catch((error) => {
    if (isDamage(error)) throw error;
    logError(error);
  });
}
