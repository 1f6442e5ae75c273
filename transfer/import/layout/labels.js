// Makes one label of several: a header of two or three rows, or a row's labels in several columns.
import { nameKey } from '@/core/names';
import { currencyIn } from '../amounts';
import { cellText, isNoBill } from '../cells';
import { defaultNamedBy, isName } from '../names';
import { meaningsOf } from '../words';
import { isBareYear } from './kinds';

// "Utilities" over "Gas" is only a group's name, but "Usage" or "2025" over it says what it holds.
const qualifies = (label) =>
  isBareYear(label) ||
  meaningsOf(label).received ||
  (!isName(label) && (currencyIn(label) || !meaningsOf(label).total));

/** `parts` run from the outermost to the innermost. */
export function joinLabels(parts) {
  const labels = [...new Set(parts.map(cellText).filter((part) => !isNoBill(part)))];
  const name = labels.findLast(isName);
  const kept = labels.filter(
    (label, at) => !name || at >= labels.indexOf(name) || qualifies(label),
  );
  return kept.join(' ');
}

/** Each label copied over the empty cells to its right, as a merged cell is shown. */
export function spreadRight(cells, width, stopsAt = () => false) {
  let label = '';
  return Array.from({ length: width }, (_, at) => {
    label = cellText(cells[at]) || (stopsAt(at) ? '' : label);
    return label;
  });
}

// Under "Phone", "Mine" and "Hers" are phone bills. Under "Subscriptions", each is its own.
function isShareOfBill(levels, at) {
  const [upper, lower] = levels.slice(-2);
  const bill = lower && defaultNamedBy(upper[at]);
  if (!bill || ['subscriptions', 'other'].includes(nameKey(bill))) return false;
  const shares = lower.filter((_, column) => upper[column] === upper[at]);
  return shares.length > 1 && shares.every((label) => isName(label) && !namesBill(label));
}

/** One header for each column. */
export function joinHeaderRows(rows, width) {
  const levels = [];
  rows.forEach(({ cells }, level) => {
    const hasLabelBelow = (at) => rows.slice(level + 1).some((row) => cellText(row.cells[at]));
    const startsGroup = (at) => levels.some((upper) => upper[at] !== upper[at - 1]);
    levels.push(spreadRight(cells, width, (at) => !hasLabelBelow(at) || startsGroup(at)));
  });
  return Array.from({ length: width }, (_, at) => {
    const parts = levels.map((level) => level[at]);
    if (isShareOfBill(levels, at)) return `${parts.at(-2)} (${parts.at(-1)})`;
    // The month's column and a note keep their own header, whatever group they stand under.
    const { date, month, category, note } = meaningsOf(parts.at(-1));
    const standsAlone = (date || month || category || note) && !parts.some(isBareYear);
    return standsAlone && !parts.slice(0, -1).some(namesBill) ? parts.at(-1) : joinLabels(parts);
  });
}

const namesBill = (label) => meaningsOf(label).bill;
