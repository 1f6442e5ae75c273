// Reads one sheet of an Excel workbook into a table.
import { Refusal } from '@/core/refusal';
import { inflateWorkbook } from './archive';
import { remembering } from './cells';
import { MAX_COLUMNS } from './layout';
import { dateOfSerial } from './serials';
import { addRow, tableOf } from './table';

// Values and number formats only: making each cell's display text is half of xlsx's work.
const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const xlsx = () => require('../xlsx');

// Excel 95 keeps its sheets in "Book", and its text in a code page, which would come out garbled.
function refuseExcel95(bytes) {
  const { CFB } = xlsx();
  const container = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, '/Book') && !CFB.find(container, '/Workbook')) {
    throw new Refusal('importing.excel95');
  }
}

function parse(bytes, format) {
  try {
    if (format === 'xls') refuseExcel95(bytes);
    return xlsx().read(format === 'xlsx' ? inflateWorkbook(bytes) : bytes, { ...READ_OPTIONS });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const isLocked = /password|encrypt/i.test(error?.message);
    throw new Refusal(isLocked ? 'importing.password' : 'importing.damaged');
  }
}

// A date becomes text here, so that one in an amount column is an error and not 46,082.00.
function valueReader(date1904) {
  const isDateFormat = remembering((format) => xlsx().SSF.is_date(format ?? ''));
  const dateOf = remembering((serial) => dateOfSerial(serial, date1904));
  return (cell) => {
    if (cell.t === 's' || cell.t === 'z') return cell.v;
    if (cell.t !== 'n') return xlsx().utils.format_cell(cell);
    if (!Number.isFinite(cell.v)) return undefined;
    return isDateFormat(cell.z) ? dateOf(cell.v) : cell.v;
  };
}

// Only the rows that exist are visited. The range that a sheet claims can be billions of cells.
function rowsOf(sheet, date1904) {
  const valueOf = valueReader(date1904);
  const grid = sheet['!data'] ?? [];
  const rows = [];
  for (const index of Object.keys(grid)) {
    const cells = grid[index]?.slice(0, MAX_COLUMNS).map((cell) => cell && valueOf(cell));
    addRow(rows, Number(index) + 1, cells ?? []);
  }
  return rows;
}

function firstWithBills({ SheetNames, Workbook }, tableFor) {
  const isHidden = (at) => Boolean(Workbook?.Sheets?.[at]?.Hidden);
  const visibleFirst = [false, true].flatMap((hidden) =>
    SheetNames.filter((_, at) => isHidden(at) === hidden),
  );
  let fallback;
  for (const name of visibleFirst) {
    const table = tableFor(name);
    if (table.hasBills) return table;
    if (!fallback?.rows.length) fallback = table;
  }
  return fallback;
}

export function openWorkbook(bytes, format, chosenSheet) {
  const workbook = parse(bytes, format);
  const sheetNames = workbook.SheetNames;
  const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  if (sheetNames.length === 0) throw new Refusal('importing.damaged');

  function tableFor(sheet) {
    if (!workbook.Sheets[sheet]) throw new Refusal('importing.damaged');
    const rows = rowsOf(workbook.Sheets[sheet], date1904);
    return tableOf(rows, { kind: 'workbook', sheetNames, sheet, date1904 });
  }

  if (!chosenSheet) return firstWithBills(workbook, tableFor);
  if (sheetNames.includes(chosenSheet)) return tableFor(chosenSheet);
  throw new Refusal('importing.noSheet', { value: chosenSheet, sheets: sheetNames.join(', ') });
}
