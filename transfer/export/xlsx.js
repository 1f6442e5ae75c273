// Bills as an Excel workbook. Each cell has its type, so text such as =1+1 needs no guard.
import { cellsOf, columnHeaders } from './columns';

const COLUMN_WIDTHS = [10, 24, 14, 48, 16, 6, 10, 8];
const AMOUNT_FORMAT = '#,##0.00';
// Without shared strings, text is stored as a formula's result, which xlsx unescapes twice.
const WRITE_OPTIONS = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true };

// In a workbook, _x0041_ means "A". xlsx decodes that when reading, but does not escape it.
const textCell = (value) => ({ t: 's', v: value.replace(/_(?=x[\da-f]{4})/gi, '_x005F_') });

const AS_CELLS = {
  text: textCell,
  amount: (minor) => ({ t: 'n', v: minor / 100, z: AMOUNT_FORMAT }),
  number: (value) => ({ t: 'n', v: value }),
};

export function billsAsXlsx(rows, text) {
  const { utils, write } = require('../xlsx');
  const cells = rows.map((bill) => cellsOf(bill, text, AS_CELLS));
  const sheet = utils.aoa_to_sheet([columnHeaders(text), ...cells], { dense: true });
  sheet['!cols'] = COLUMN_WIDTHS.map((wch) => ({ wch }));

  const workbook = utils.book_new(sheet, text.t('exporting.bills'));
  return new Uint8Array(write(workbook, WRITE_OPTIONS));
}
