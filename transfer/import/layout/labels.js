// Makes one label of several: a header of two or three rows, or a row's labels in several columns.
import { currencyIn } from '../amounts';
import { cellText, isNoBill } from '../cells';
import { defaultNamedBy, isKnownBill } from '../names';
import { meaningsOf } from '../words';
import { isBareYear } from './kinds';

const isName = (label) => Boolean(meaningsOf(label).subject);

// "Utilities" over "Gas" is only a group's name, but "Usage" or "2025" over it says what it holds.
function qualifies(label) {
  const { subject, total, document, charge, wages } = meaningsOf(label);
  return (
    wages || currencyIn(label) || isBareYear(label) || !(subject || total || document || charge)
  );
}

/** `parts` run from the outermost to the innermost. */
export function joinLabels(parts) {
  const labels = [...new Set(parts.map(cellText).filter((part) => !isNoBill(part)))];
  const nameAt = labels.findLastIndex(isName);
  return labels.filter((label, at) => at >= nameAt || qualifies(label)).join(' ');
}

/** Each label copied over the empty cells to its right, as a merged cell is shown. */
export function spreadRight(cells, width, stopsAt = () => false) {
  let label = '';
  return Array.from({ length: width }, (_, at) => {
    label = cellText(cells[at]) || (stopsAt(at) ? '' : label);
    return label;
  });
}

/** One header for each column that the header `rows` or the `body` has. */
export function joinHeaderRows(rows, body) {
  const width = Math.max(0, ...body.map(({ cells }) => cells.length));
  const levels = [];
  rows.forEach(({ cells }, level) => {
    const hasLabelBelow = (at) => rows.slice(level + 1).some((row) => cellText(row.cells[at]));
    const startsGroup = (at) => levels.some((upper) => upper[at] !== upper[at - 1]);
    levels.push(spreadRight(cells, width, (at) => !hasLabelBelow(at) || startsGroup(at)));
  });
  return Array.from({ length: width }, (_, at) => {
    const parts = levels.map((level) => level[at]);
    const [own, group = ''] = [parts.at(-1), parts.at(-2)];
    // Under "Phone", "Mine" and "Hers" say little by themselves.
    if (defaultNamedBy(group) && isName(own) && !isKnownBill(own)) return `${group} (${own})`;
    // The month's column and a note keep their own header, whatever group they stand under.
    const { date, month, category, note } = meaningsOf(own);
    const standsAlone = (date || month || category || note) && !parts.some(isBareYear);
    return standsAlone && !isKnownBill(group) ? own : joinLabels(parts);
  });
}
