// Everything the screens share about the active profile, read in one turn of the queue.
import { readBudgets } from './budgets';
import { readHistories } from './histories';
import { readProfiles } from './profiles';

/** Falls back to the first profile when the active one was deleted or replaced by a restore. */
export async function readHousehold(db, activeProfileId) {
  const profiles = await readProfiles(db);
  const profile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0];
  return {
    profiles,
    profile,
    categories: await readHistories(db, profile.id),
    budgets: await readBudgets(db, profile.id),
    currentPeriod: db.currentPeriod,
  };
}
