// Which column of words says what each bill is.
import { cellText } from '../cells';
import { isWord } from '../layout/kinds';
import { defaultNamedBy } from '../names';
import { isOnlyBanking } from '../statement/payee';
import { meaningsOf, onlySays, wordsOf } from '../words';
import { pick } from './describe';

const isBillName = (cell) => wordsOf(cell).length <= 3 && meaningsOf(cell).bill;
const varies = ({ values }) => new Set(values.map(cellText)).size > 1;

// "Bill type" heads the bills, and "Read type" does not. Beside a balance, "Type" is the bank's own.
const namesKind = ({ header, says, holds }, hasBalance) =>
  onlySays(header, 'kind') &&
  !(says.paid || says.id || says.meter || says.rate || says.usage) &&
  !(says.direction && hasBalance) &&
  !holds((cell) => /\d{5}/.test(cell));

// To a bank, "Gas" is fuel.
const namesUtilities = ({ says, values }) =>
  says.category &&
  values.some((cell) => ['Electricity', 'Water'].includes(defaultNamedBy(cellText(cell))));

const namesNoOne = (cell) => isOnlyBanking(cellText(cell));

// A bank's own category is too coarse: it puts the gas and the water under "Bills".
const findPayee = (columns) =>
  pick(
    columns.filter(
      ({ holds, isMostlyFilled, says }) =>
        isMostlyFilled && holds(isWord) && !says.id && !holds(namesNoOne),
    ),
    ({ says }) => says.payee,
    ({ says }) => says.description,
    ({ says }) => says.note && !columns.some((other) => other.says.category),
  );

/**
 * `{ category, isSure }`. Where the table `hasNamedBills` in its headers, or `isOfOneBill` and not
 * `isCrowded` with several rows a month, it needs no such column.
 */
export function findCategory(columns, setting) {
  const { hasNamedBills, isOfOneBill, isCrowded, hasBalance, isFromBank } = setting;
  const payee = isFromBank && !columns.some(namesUtilities) && findPayee(columns);
  if (payee) return { category: payee, isSure: true };
  const headed = columns.find(({ says, values }) => says.category && values.length > 0);
  if (headed || hasNamedBills) return { category: headed, isSure: true };

  const worded = columns.filter(({ holds, says }) => holds(isWord) && !says.id);
  const filled = worded.filter(({ isMostlyFilled }) => isMostlyFilled);
  const naming = filled.find(({ holds, says }) => holds(isBillName) && (isCrowded || !says.note));
  if (naming || (isOfOneBill && !isCrowded)) return { category: naming, isSure: true };
  const stated = pick(
    filled,
    (column) => namesKind(column, hasBalance),
    ({ says }) => says.payee,
    ({ says }) => says.description,
  );
  if (stated) return { category: stated, isSure: true };

  const unknown = filled.filter(
    ({ says }) => !says.detail && (isCrowded || !says.note) && !says.usage && !says.kind,
  );
  const varied = unknown.filter(varies);
  if (varied.length === 0) return { isSure: true };
  const isClear = varied.length === 1 && (isCrowded || varied[0].header === '');
  return { category: varied[0], isSure: isClear };
}
