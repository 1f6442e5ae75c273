// The household, which is the active profile with all that the screens share about it.
import { forecastHousehold } from '@/core/forecast/household';
import { readBudgets } from './budgets';
import { readHome, readWithLedgers } from './ledgers';
import { readProfiles } from './profiles';
import { bills } from './tables';

/** Falls back to the first profile when the active one was deleted or replaced by a restore. */
export async function readHousehold(db, activeProfileId) {
  const profiles = await readProfiles(db);
  const profile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0];
  // A bill that was saved under a wrong clock moves the whole forecast to the month after it.
  const [futureBill = null] = await bills.select(
    db,
    'WHERE profile_id = ? AND period > ? ORDER BY period DESC, id DESC LIMIT 1',
    profile.id,
    db.currentPeriod,
  );
  return {
    profiles,
    profile,
    categories: await readWithLedgers(db, profile.id),
    budgets: await readBudgets(db, profile.id),
    futureBill,
    currentPeriod: db.currentPeriod,
    today: db.today,
  };
}

export async function readForecast(db, profileId) {
  const { profile, categories } = await readHome(db, profileId);
  return forecastHousehold(categories, db.currentPeriod, profile);
}
