// Bills as an Excel workbook. Each cell has its type, so text such as =1+1 needs no guard.
import { columnHeaders } from './columns';

const COLUMN_WIDTHS = [10, 24, 14, 48, 12];
const AMOUNT_FORMAT = '#,##0.00';
// Without shared strings, text is stored as a formula's result, which xlsx unescapes twice.
const WRITE_OPTIONS = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true };

// In a workbook, _x0041_ means "A". xlsx decodes that when reading, but does not escape it.
const textCell = (value) => ({ t: 's', v: value.replace(/_(?=x[\da-f]{4})/gi, '_x005F_') });

export function billsAsXlsx(rows, text) {
  const { utils, write } = require('../xlsx');
  const yes = text.t('exporting.yes');
  const cells = rows.map(({ period, category, amountMinor, note, isOneOff }) => [
    textCell(period),
    textCell(category),
    { t: 'n', v: amountMinor / 100, z: AMOUNT_FORMAT },
    note && textCell(note),
    isOneOff ? textCell(yes) : null,
  ]);
  const sheet = utils.aoa_to_sheet([columnHeaders(text), ...cells], { dense: true });
  sheet['!cols'] = COLUMN_WIDTHS.map((wch) => ({ wch }));

  const workbook = utils.book_new(sheet, text.t('exporting.bills'));
  return new Uint8Array(write(workbook, WRITE_OPTIONS));
}
