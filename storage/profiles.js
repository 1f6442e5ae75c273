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
export const addProfile = async (db, draft) =>
  insertProfile(db, { ...draft, ...(await checkedName(db, draft.name)) });

/** Leave `name` out to keep it, and with it a built-in name's translation. */
export const updateProfile = async (db, id, { name, currency }) =>
  profiles.update(db, id, {
    currency,
    ...(name !== undefined && (await checkedName(db, name, id))),
  });

export async function deleteProfile(db, id) {
  await profiles.remove(db, id);
  // The sample does not count, since it must always be removable.
  const isLast = (await readProfiles(db)).every(({ isSample }) => isSample);
  if (isLast) throw new Refusal('refused.lastProfile');
}
