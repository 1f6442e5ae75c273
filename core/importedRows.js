// Where an imported row goes, and what it changes of a bill that is stored already.
import { MAX_CATEGORIES } from './limits';
import { nameKey, tidyName } from './names';
import { Refusal } from './refusal';

/** Returns `categoryOf(row)`: an existing category, or one of the `newCategories`. */
export function categoryFinder(categories) {
  const byKey = new Map(categories.map((category) => [nameKey(category.name), category]));
  const [bySpelling, newCategories] = [new Map(), []];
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
  return { categoryOf, newCategories };
}

/** The fields of a stored bill that a row changes. What was typed or marked in the app stays. */
export function changesTo(bill, row) {
  const isAsImported = bill.source === 'import' && bill.updatedAt === bill.createdAt;
  const details = ['date', 'note', 'usageMilli'].filter(
    (field) =>
      field in bill && (row[field] ?? null) !== null && (isAsImported || bill[field] === null),
  );
  const marks = row.role !== 'usual' && bill.role === 'usual' ? ['role'] : [];
  const fields = ['amountMinor', ...details, ...marks];
  const differing = fields.filter(
    (field) => row[field] !== undefined && row[field] !== bill[field],
  );
  return Object.fromEntries(differing.map((field) => [field, row[field]]));
}
