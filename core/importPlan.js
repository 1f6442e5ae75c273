// What an import will do to a profile: the categories it makes, and what it skips or replaces.
import { MAX_CATEGORIES } from './limits';
import { nameKey, tidyName } from './names';
import { Refusal } from './refusal';

export const DUPLICATE_POLICIES = ['skip', 'replace', 'add'];

// Replacing a month with only some of its new bills would lose a good one for a typo.
function doubtTest(errors, categoryOf) {
  const namesByPeriod = new Map();
  for (const { period, category } of errors) {
    if (!namesByPeriod.has(period)) namesByPeriod.set(period, new Set());
    namesByPeriod.get(period).add(category ? nameKey(category) : null);
  }
  return (row) => {
    const names = namesByPeriod.get(row.period);
    return Boolean(names && (names.has(null) || names.has(nameKey(categoryOf(row).name))));
  };
}

/**
 * `rows` are `{ period, category, ... }` with the category's name as written. `billCounts` is
 * `{ categoryId: { period: count } }` from before the import, so rows never duplicate each other.
 * `categoryOf` gives a row's category: an existing one, or one of `newCategories`. `errors` are the
 * rows that could not be read, with their `period` and `category` where those are known.
 */
export function planImport(rows, { categories, billCounts }, policy, errors = []) {
  const byKey = new Map(categories.map((category) => [nameKey(category.name), category]));
  const bySpelling = new Map();
  const newCategories = [];

  function categoryOf({ category: spelling }) {
    if (bySpelling.has(spelling)) return bySpelling.get(spelling);
    const key = nameKey(spelling);
    if (!byKey.has(key)) {
      if (byKey.size >= MAX_CATEGORIES) throw new Refusal('refused.importedCategories');
      newCategories.push({ name: tidyName(spelling) });
      byKey.set(key, newCategories.at(-1));
    }
    bySpelling.set(spelling, byKey.get(key));
    return byKey.get(key);
  }

  const isDuplicate = (row) => billCounts[categoryOf(row).id]?.[row.period] > 0;
  const duplicates = rows.filter(isDuplicate);
  const isInDoubt = doubtTest(errors, categoryOf);
  const isSkipped = (row) =>
    policy !== 'add' && isDuplicate(row) && (policy === 'skip' || isInDoubt(row));
  const skipped = duplicates.filter(isSkipped);

  const replacedMonths = new Map();
  for (const row of policy === 'replace' ? duplicates : []) {
    if (isSkipped(row)) continue;
    const categoryId = categoryOf(row).id;
    replacedMonths.set(`${categoryId} ${row.period}`, [categoryId, row.period]);
  }
  const replaced = [...replacedMonths.values()];

  return {
    categoryOf,
    isSkipped,
    newCategories,
    duplicateCount: duplicates.length,
    skipped,
    written: skipped.length > 0 ? rows.filter((row) => !isSkipped(row)) : rows,
    replaced,
    removedCount: replaced.reduce((count, [id, period]) => count + billCounts[id][period], 0),
  };
}

/**
 * The skipped months whose amount in the file is not the stored one, as after a corrected bill.
 * Each is `[categoryId, period, fileMinor]`, the newest first.
 */
export function differingMonths({ skipped, categoryOf }, categoriesById) {
  const months = new Map();
  for (const row of skipped) {
    const { id } = categoryOf(row);
    const key = `${id} ${row.period}`;
    months.set(key, [id, row.period, (months.get(key)?.[2] ?? 0) + row.amountMinor]);
  }
  return [...months.values()]
    .filter(([id, period, fileMinor]) => categoriesById.get(id).actuals[period] !== fileMinor)
    .sort(([, a], [, b]) => (a < b) - (a > b));
}
