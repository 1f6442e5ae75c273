// Prefills the mapping from the headers and from what the columns hold.
import { isChosen } from '../cells';
import { isGeneric, nameInHeader } from '../names';
import { ROLES, usedColumns } from './check';
import { pick } from './columns';
import { judgeFigures } from './figures';
import {
  suggestCategory,
  suggestCurrency,
  suggestDirection,
  suggestPayee,
  suggestPeriod,
} from './roles';

/**
 * @typedef {object} Mapping How a table is read. Each of `ROLES` is a column's index, or null. The
 *   last five properties answer the reader's questions, and are null while the file decides.
 * @property {{ column: number, category: string }[]} amounts With a category column there is one.
 *   Otherwise there is one for each bill, which `category` labels.
 * @property {'dmy' | 'mdy' | 'ymd' | null} order
 * @property {'.' | ',' | null} decimal
 * @property {number | null} firstYear The year of the first month that is written without one.
 * @property {string | null} currency The one to import, of several.
 * @property {'negative' | 'positive' | null} payments The sign that a payment has.
 */

/** @type {Mapping} */
const BLANK = {
  ...Object.fromEntries(ROLES.map((role) => [role, null])),
  amounts: [],
  order: null,
  decimal: null,
  firstYear: null,
  currency: null,
  payments: null,
};

/** The one column that has each row's amount. */
function suggestAmount({ money, reasons }, columns) {
  const totals = [...reasons.keys()].filter((column) => reasons.get(column) === 'total');
  const named = pick(
    money,
    ({ says }) => says.amount && Object.keys(says).length === 1,
    ({ says }) => says.amount || says.spent,
    // A total that is due may carry an unpaid bill as well.
    ({ header }) => /current charges/i.test(header),
  );
  return (
    named ??
    totals[0] ??
    pick(
      money,
      ({ says }) => says.cost || says.total,
      () => money.length === 1,
    ) ??
    columns.find((column) => column.says.amount && !reasons.has(column))
  );
}

function suggestSources({ money, reasons }, columns, hasCategory) {
  const named = money.filter(({ header }) => !isGeneric(header));
  // Beside a plain "Amount", an unfamiliar column such as "Late fee" is a detail of it.
  const hasAmount = money.some(
    ({ says, header }) => isGeneric(header) && (says.amount || says.cost),
  );
  const isDetail = hasAmount && !named.some(({ says }) => says.bill);
  if (!hasCategory && named.length > 0 && !isDetail) return named;
  if (!hasCategory && money.every(({ header }) => header === '')) return money;
  return [suggestAmount({ money, reasons }, columns)].filter(Boolean);
}

/** `given` holds choices that are already made. Their columns are not suggested for anything else. */
export function suggestMapping({ columns, rows }, given = {}) {
  const mapping = { ...BLANK, ...given };
  const unused = () => columns.filter(({ index }) => !usedColumns(mapping).includes(index));
  const headedAs = (meaning) => unused().find(({ says }) => says[meaning]);
  function fill(suggested) {
    for (const [role, column] of Object.entries(suggested)) {
      if (given[role] === undefined) mapping[role] ??= column?.index ?? null;
    }
  }

  if (isChosen(mapping.year) || isChosen(mapping.month)) {
    fill({ year: headedAs('year'), month: headedAs('month') });
  } else if (!isChosen(mapping.date)) fill(suggestPeriod(unused()));
  fill({ oneOff: headedAs('oneOff') });
  fill({ direction: suggestDirection(unused()), currencyColumn: suggestCurrency(unused()) });

  const isLabel = ({ says }) => says.category || (says.note && !says.bill);
  const figures = judgeFigures(
    unused().filter((column) => !isLabel(column)),
    rows,
  );
  const named = figures.money.filter(({ header }) => !isGeneric(header));
  const hasAmount = named.length < figures.money.length || named.some(({ says }) => says.spent);
  const isColumnPerBill = named.some(({ says }) => says.bill) || (named.length > 1 && !hasAmount);
  const mayHavePayees = hasAmount || named.every(({ says }) => says.amount || says.cost);
  const category =
    suggestCategory(unused()) ?? (mayHavePayees ? suggestPayee(unused()) : undefined);
  if (category?.says.category || !isColumnPerBill) fill({ category });

  if (!given.amounts) {
    mapping.amounts = suggestSources(figures, unused(), isChosen(mapping.category)).map(
      ({ index, header }) => ({ column: index, category: nameInHeader(header) }),
    );
  }
  const incoming = [...figures.reasons].find(([, reason]) => reason === 'income')?.[0];
  if (isChosen(mapping.category) && unused().includes(incoming)) fill({ moneyIn: incoming });
  fill({ note: headedAs('note') ?? headedAs('description') });
  return mapping;
}
