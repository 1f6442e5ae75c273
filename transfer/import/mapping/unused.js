// The columns of figures that a mapping does not import, each with its reason.
import { isAmount } from '../amounts';
import { usedColumns } from './check';
import { judgeFigures } from './figures';

export function unusedFigures({ columns, rows, isAcross }, mapping) {
  const used = usedColumns(mapping);
  const isAmountColumn = ({ index }) => mapping.amounts.some(({ column }) => column === index);
  const candidates = columns.filter((each) => !used.includes(each.index) || isAmountColumn(each));
  const { money, reasons } = judgeFigures(candidates, rows);
  return candidates
    .filter((column) => !isAmountColumn(column))
    .flatMap((column) => {
      const isStray = column.values.some(isAmount) && 'words';
      const reason = reasons.get(column) ?? (money.includes(column) ? 'notChosen' : isStray);
      return reason
        ? {
            kind: 'column',
            name: column.header,
            number: column.index + 1,
            reason,
            isMappable: true,
            isAcross,
          }
        : [];
    });
}
