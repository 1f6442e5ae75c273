// Checks that a mapping says enough to read bills with.
import { Refusal } from '@/core/refusal';
import { isChosen } from '../cells';

/** The jobs that one column each can have. `date` is a period's start where there is an `end`. */
export const ROLES = [
  'date',
  'end',
  'year',
  'month',
  'category',
  'note',
  'oneOff',
  'direction',
  'moneyIn',
  'currencyColumn',
];

export const usedColumns = (mapping) =>
  [...ROLES.map((role) => mapping[role]), ...mapping.amounts.map(({ column }) => column)].filter(
    isChosen,
  );

/** Returns the amounts that have a column. */
export function checkMapping(mapping) {
  const { date, year, month, category } = mapping;
  if (!isChosen(date) && !isChosen(month)) {
    throw new Refusal(isChosen(year) ? 'importing.needMonth' : 'importing.needDate');
  }
  const amounts = mapping.amounts.filter(({ column }) => isChosen(column));
  if (amounts.length === 0) throw new Refusal('importing.needAmount');
  if (isChosen(category) && amounts.length > 1) throw new Refusal('importing.needOneAmount');

  const used = usedColumns({ ...mapping, note: null });
  const twice = used.find((column, at) => used.indexOf(column) !== at);
  if (twice !== undefined) throw new Refusal('importing.columnTwice', { column: twice + 1 });
  return amounts;
}
