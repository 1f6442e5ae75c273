// The one way that a change is taken back. While a job runs, the tables note what it adds, changes
// and removes. Undo goes through those steps backwards, and leaves alone whatever has changed since.
import { MAX_CATEGORIES } from '@/core/limits';
import { holderOfName } from '@/core/names';
import { Refusal } from '@/core/refusal';
import { readCategories } from './categories';
import { changeBills } from './changes';
import { putBackOpenSnapshots } from './movedSnapshots';
import {
  bills,
  budgets,
  categories,
  idsOf,
  importMappings,
  lastImports,
  payees,
  profiles,
  snapshotPlaces,
} from './tables';

const TABLES = {
  bills,
  budgets,
  categories,
  import_mappings: importMappings,
  last_imports: lastImports,
  payees,
  profiles,
  snapshots: snapshotPlaces,
};

/**
 * Runs `job(db, ...args)`, and returns its `result` with the `steps` that `undo` takes. They are
 * plain data, so they can be stored.
 */
export async function undoably(db, job, ...args) {
  const journal = [];
  const result = await job({ ...db, journal }, ...args);
  // An added bill or payee goes again whether or not it was edited, so its id is all that is needed.
  const steps = journal.map((step) =>
    step.added && step.table !== 'categories'
      ? { table: step.table, addedIds: idsOf(step.added) }
      : step,
  );
  return { result, steps };
}

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const byId = (records) => new Map(records.map((record) => [record.id, record]));

// A frozen snapshot is for good, so a category that has one stays.
const IS_IN_USE = `SELECT 1 FROM monthly_totals WHERE category_id = ?1
  UNION ALL SELECT 1 FROM budgets WHERE category_id = ?1
  UNION ALL SELECT 1 FROM snapshots WHERE category_id = ?1 AND frozen LIMIT 1`;

async function removeUntouchedCategories(db, added) {
  const made = byId(added);
  for (const stored of await categories.withIds(db, idsOf(added))) {
    const isUntouched = Object.entries(made.get(stored.id)).every(([field, value]) =>
      isSame(stored[field], value),
    );
    if (isUntouched && !(await db.first(IS_IN_USE, stored.id))) {
      await categories.remove(db, stored.id);
    }
  }
}

async function revertFields(db, table, { before, after }) {
  const [earlier, patches] = [byId(before), byId(after)];
  const stored = await table.withIds(db, idsOf(before));
  const gone = new Set(before.flatMap(({ categoryId }) => categoryId ?? []));
  for (const { id } of await categories.withIds(db, [...gone])) gone.delete(id);
  // What was in a category that has since gone has nowhere to go back to.
  for (const record of stored.filter(({ id }) => !gone.has(earlier.get(id).categoryId))) {
    for (const [field, value] of Object.entries(patches.get(record.id))) {
      if (isSame(record[field], value)) record[field] = earlier.get(record.id)[field];
    }
  }
  await table.updateAll(db, stored);
}

async function putBackBills(db, removed) {
  const owners = [...new Set(removed.map(({ categoryId }) => categoryId))];
  const existing = byId(await categories.withIds(db, owners));
  const kept = removed.filter(({ categoryId }) => existing.has(categoryId));
  await bills.insert(db, kept);
  return kept.length;
}

async function putBackCategory(db, category) {
  const others = await readCategories(db, category.profileId);
  if (holderOfName(category.name, others)) throw new Refusal('categoryName.taken');
  if (others.length >= MAX_CATEGORIES) throw new Refusal('refused.tooManyCategories');
  await categories.insert(db, [category]);
}

const movesMoney = ({ addedIds, removed, after }) =>
  addedIds || removed || after?.some((patch) => 'amountMinor' in patch || 'categoryId' in patch);

/** Refuses if all that it had to do was to put back bills whose category has gone. */
export async function undo(db, profileId, steps) {
  const cause = steps.some(movesMoney) ? 'bills' : 'setting';
  const takeBack = async () => {
    for (const step of [...steps].reverse()) {
      if (step.addedIds) await TABLES[step.table].removeAll(db, step.addedIds);
      else if (step.added) await removeUntouchedCategories(db, step.added);
      else if (step.before) await revertFields(db, TABLES[step.table], step);
      else if (step.open) await putBackOpenSnapshots(db, step);
      else if (step.table === 'categories') await putBackCategory(db, ...step.removed);
      else if (step.table !== 'bills') await TABLES[step.table].insert(db, step.removed);
      else if ((await putBackBills(db, step.removed)) === 0 && steps.length === 1) {
        throw new Refusal('refused.categoryGone');
      }
    }
  };
  await changeBills(db, profileId, null, takeBack, cause);
}
