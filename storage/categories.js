// Categories: their names and looks. Their plans are in plans.js.
import { colorAt } from '@/constants/categoryColors';
import { iconOf } from '@/constants/categoryIcons';
import { recordOf } from '@/core/fields';
import { DEFAULT_METHOD } from '@/core/forecast/methods';
import { MAX_CATEGORIES, MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { nameFault, tidyName } from '@/core/names';
import { firstPlan } from '@/core/plan/fields';
import { CATEGORY } from '@/core/records';
import { Refusal, refuseFault } from '@/core/refusal';
import { changeBills } from './changes';
import { newId } from './ids';
import { categories, profiles } from './tables';

export const readCategories = (db, profileId) =>
  categories.select(db, 'WHERE profile_id = ? ORDER BY sort_order, id', profileId);

export async function readCategory(db, id) {
  const [category] = await categories.select(db, 'WHERE id = ?', id);
  if (!category) throw new Refusal('refused.categoryGone');
  return category;
}

function checkedName(name, others) {
  refuseFault('categoryName', nameFault(name, MAX_CATEGORY_NAME_LENGTH, others));
  return tidyName(name);
}

/** Adds each draft, a `name` and any other fields, after the last category. Returns the new ones. */
export async function addCategories(db, profileId, drafts) {
  if (drafts.length === 0) return [];
  const all = await readCategories(db, profileId);
  const existingCount = all.length;
  if (existingCount + drafts.length > MAX_CATEGORIES) {
    throw new Refusal('refused.tooManyCategories');
  }
  const [profile] = await profiles.select(db, 'WHERE id = ?', profileId);
  for (const draft of drafts) {
    const sortOrder = (all.at(-1)?.sortOrder ?? -1) + 1;
    all.push(
      recordOf(CATEGORY, {
        ...firstPlan(draft.name),
        method: profile.method === DEFAULT_METHOD ? null : profile.method,
        ...draft,
        id: newId(),
        profileId,
        name: checkedName(draft.name, all),
        color: draft.color ?? colorAt(sortOrder),
        isDefault: Boolean(draft.builtInName),
        sortOrder,
      }),
    );
  }
  const added = all.slice(existingCount);
  await categories.insert(db, added);
  return added;
}

/** What is left out is kept. So is a built-in name's translation, unless a `name` is given. */
export async function updateCategory(db, id, { name, color, icon }) {
  const old = await readCategory(db, id);
  const others = (await readCategories(db, old.profileId)).filter((other) => other.id !== id);
  const renamed = name !== undefined && {
    name: checkedName(name, others),
    builtInName: null,
    // The icon that the old name suggested stays.
    icon: icon ?? iconOf(old),
  };
  await categories.update(db, id, { color, icon, ...renamed });
}

export async function deleteCategory(db, id, { withRecords }) {
  const { profileId } = await readCategory(db, id);
  if (!withRecords && (await db.first('SELECT 1 FROM bills WHERE category_id = ? LIMIT 1', id))) {
    throw new Refusal('refused.categoryHasBills');
  }
  await changeBills(db, profileId, [id], () => categories.remove(db, id));
}
