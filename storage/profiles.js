// Profiles: one for each home, with its own currency, categories, bills and budgets.
import { recordOf } from '@/core/fields';
import { MAX_PROFILE_NAME_LENGTH } from '@/core/limits';
import { BUILT_IN_NAMES, DEFAULT_CATEGORIES, nameFault, tidyName } from '@/core/names';
import { PROFILE } from '@/core/records';
import { Refusal, refuseFault } from '@/core/refusal';
import { addCategories } from './categories';
import { newId } from './ids';
import { profiles } from './tables';

export const readProfiles = (db) => profiles.select(db, 'ORDER BY id');

async function checkedName(db, name, ownId) {
  const others = (await readProfiles(db)).filter(({ id }) => id !== ownId);
  refuseFault('profileName', nameFault(name, MAX_PROFILE_NAME_LENGTH, others));
  return { name: tidyName(name), builtInName: null };
}

async function insertProfile(db, fields) {
  const profile = recordOf(PROFILE, { ...fields, id: newId(), createdAt: db.timestamp });
  await profiles.insert(db, [profile]);
  await addCategories(db, profile.id, DEFAULT_CATEGORIES);
  return profile;
}

export async function ensureFirstProfile(db, currency) {
  if ((await readProfiles(db)).length > 0) return;
  await insertProfile(db, { name: BUILT_IN_NAMES.home.en, builtInName: 'home', currency });
}

/** `draft` has a `name`, a `currency` and any other fields. */
export const addProfile = async (db, { name, ...draft }) =>
  insertProfile(db, { ...(await checkedName(db, name)), ...draft });

const HOMES_BEHIND_SAMPLE = `SELECT id FROM profiles AS home
  WHERE (SELECT is_sample FROM profiles WHERE id = ?)
    AND NOT EXISTS (SELECT 1 FROM bills WHERE profile_id = home.id)`;

/** What is left out is kept. So is a built-in name's translation, unless a `name` is given. */
export async function updateProfile(db, id, { name, ...changes }) {
  const renamed = name !== undefined && (await checkedName(db, name, id));
  await profiles.update(db, id, { ...changes, ...renamed });
  // A currency that is chosen in the sample is meant for the home that has yet to get a bill.
  for (const home of changes.currency ? await db.all(HOMES_BEHIND_SAMPLE, id) : []) {
    await profiles.update(db, home.id, { currency: changes.currency });
  }
}

export async function deleteProfile(db, id) {
  await profiles.remove(db, id);
  // The sample does not count, since it must always be removable.
  const isLast = (await readProfiles(db)).every(({ isSample }) => isSample);
  if (isLast) throw new Refusal('refused.lastProfile');
}
