// Categories, and the forecast settings that each one carries.
import { colorAt } from '@/constants/categoryColors';
import { DEFAULT_SETTINGS } from '@/core/forecast/outlook';
import { MAX_CATEGORIES, MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { nameFault, nameKey, tidyName } from '@/core/names';
import { Refusal, refuseFault } from '@/core/refusal';
import { newId } from './ids';
import { settleSnapshots } from './snapshots';
import { categories } from './tables';

export const readCategories = (db, profileId) =>
  categories.select(db, 'WHERE profile_id = ? ORDER BY sort_order, id', profileId);

export async function readCategory(db, id) {
  const [category] = await categories.select(db, 'WHERE id = ?', id);
  if (!category) throw new Refusal('refused.categoryGone');
  return category;
}

function checkedName(name, others) {
  refuseFault('categoryName', nameFault(name, MAX_CATEGORY_NAME_LENGTH, others));
  return { name: tidyName(name), nameKey: nameKey(name) };
}

/** Adds each `{ name, color? }` after the profile's last category, and returns the new ones. */
export async function addCategories(db, profileId, drafts) {
  const all = await readCategories(db, profileId);
  const existingCount = all.length;
  if (existingCount + drafts.length > MAX_CATEGORIES) {
    throw new Refusal('refused.tooManyCategories');
  }
  for (const { name, color, builtInName = null } of drafts) {
    const sortOrder = (all.at(-1)?.sortOrder ?? -1) + 1;
    all.push({
      id: newId(),
      profileId,
      ...checkedName(name, all),
      builtInName,
      color: color ?? colorAt(sortOrder),
      isDefault: builtInName !== null,
      sortOrder,
      ...DEFAULT_SETTINGS,
    });
  }
  const added = all.slice(existingCount);
  await categories.insert(db, added);
  return added;
}

/** Leave `name` out to keep it, and with it a built-in name's translation. */
export async function updateCategory(db, id, { name, color }) {
  const { profileId } = await readCategory(db, id);
  const others = (await readCategories(db, profileId)).filter((other) => other.id !== id);
  const renamed = name !== undefined && { ...checkedName(name, others), builtInName: null };
  await categories.update(db, id, { color, ...renamed });
}

/** `change` gets the settings as stored and returns the new ones, so quick taps add up. */
export async function changeCategorySettings(db, id, change) {
  const category = await readCategory(db, id);
  const { billingMonths, followsRecent, dismissed } = { ...category, ...change(category) };
  await categories.update(db, id, { billingMonths, followsRecent, dismissed });
  await settleSnapshots(db, category.profileId, [id]);
}

export async function deleteCategory(db, id, { withRecords }) {
  const { profileId } = await readCategory(db, id);
  if (!withRecords && (await db.first('SELECT 1 FROM bills WHERE category_id = ? LIMIT 1', id))) {
    throw new Refusal('refused.categoryHasBills');
  }
  await categories.remove(db, id);
  await settleSnapshots(db, profileId, []);
}
