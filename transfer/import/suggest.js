// Prefills the mapping from the headers and from what the columns hold.
import { isNoBill } from './amounts';
import { suggestAmount, suggestBills, suggestCategory, suggestPeriod } from './roles';
import { columnsOf, dataRows } from './table';
import { meaningsOf } from './words';

const SAMPLED_VALUES = 60;

// A column can begin years into the file, so its values are counted and not the rows.
function firstValues(rows, index) {
  const values = [];
  for (let at = 0; at < rows.length && values.length < SAMPLED_VALUES; at += 1) {
    const cell = rows[at].cells[index];
    if (cell !== undefined && !isNoBill(cell)) values.push(cell);
  }
  return values;
}

function describeColumns(table, hasHeader) {
  const rows = dataRows(table, { hasHeader });
  return columnsOf(table, { hasHeader }).map(({ index, header }) => {
    const values = firstValues(rows, index);
    const says = meaningsOf(header);
    return {
      index,
      header,
      says,
      isUnnamed: Object.keys(says).length === 0,
      holds: (test) => values.length > 0 && 2 * values.filter(test).length >= values.length,
    };
  });
}

/** `given` holds choices that are already made. Their columns are not suggested for anything else. */
export function suggestMapping(table, given = {}) {
  const { hasHeader = table.hasHeader } = given;
  const mapping = { hasHeader, date: null, year: null, month: null, category: null, note: null };
  Object.assign(mapping, { amounts: [], order: null, decimal: null }, given);

  const columns = describeColumns(table, hasHeader);
  function unused() {
    const { date, year, month, category, note, amounts } = mapping;
    const used = [date, year, month, category, note, ...amounts.map(({ column }) => column)];
    return columns.filter(({ index }) => !used.includes(index));
  }
  function fill(suggested) {
    for (const [role, column] of Object.entries(suggested)) mapping[role] ??= column?.index ?? null;
  }

  if (mapping.date === null) {
    const isSplit = mapping.year !== null || mapping.month !== null;
    const named = (role) => unused().find(({ says }) => says[role]);
    fill(isSplit ? { year: named('year'), month: named('month') } : suggestPeriod(unused()));
  }

  const parts = () => unused().filter(({ says }) => !says.total);
  const bills = given.amounts ? [] : suggestBills(parts());
  const category = suggestCategory(unused());
  const isColumnPerBill = bills.some(({ says }) => says.bill) && !category?.says.category;
  if (!isColumnPerBill && given.category === undefined) fill({ category });

  if (!given.amounts) {
    const chosen =
      mapping.category !== null
        ? [suggestAmount(unused())]
        : isColumnPerBill || bills.length > 1
          ? bills
          : [suggestAmount(parts())].filter(Boolean);
    mapping.amounts = chosen.map((each) => ({
      column: each?.index ?? null,
      category: each?.header ?? '',
    }));
  }
  fill({ note: unused().find(({ says }) => says.note) });
  return mapping;
}
