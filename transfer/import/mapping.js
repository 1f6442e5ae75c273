// Checks that a mapping says enough to read bills with.
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { nameFault } from '@/core/names';
import { Refusal } from '@/core/refusal';

export const isChosen = (column) => Number.isInteger(column);

function periodColumns({ date, year, month }) {
  if (isChosen(date)) return [date];
  if (isChosen(year) && isChosen(month)) return [year, month];
  if (isChosen(year)) throw new Refusal('importing.needMonth');
  throw new Refusal(isChosen(month) ? 'importing.needYear' : 'importing.needDate');
}

function checkCategoryName({ column, category }) {
  const fault = nameFault(category ?? '', MAX_CATEGORY_NAME_LENGTH);
  if (!fault) return;
  const code = fault === 'empty' ? 'importing.needCategory' : 'importing.needShorterCategory';
  throw new Refusal(code, { column: column + 1, limit: MAX_CATEGORY_NAME_LENGTH });
}

/** Returns the columns that give the month, and the amounts that have a column. */
export function checkMapping(mapping) {
  const period = periodColumns(mapping);
  const amounts = mapping.amounts.filter(({ column }) => isChosen(column));
  if (amounts.length === 0) throw new Refusal('importing.needAmount');
  if (!isChosen(mapping.category)) amounts.forEach(checkCategoryName);
  else if (amounts.length > 1) throw new Refusal('importing.needOneAmount');

  const used = [...period, mapping.category, ...amounts.map(({ column }) => column)];
  const twice = used.find((column, at) => used.indexOf(column) !== at);
  if (twice !== undefined) throw new Refusal('importing.columnTwice', { column: twice + 1 });
  return { period, amounts };
}
