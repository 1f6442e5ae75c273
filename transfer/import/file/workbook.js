// Reads the sheets of an Excel or OpenDocument workbook, or the tables of a web page.
import { Refusal } from '@/core/refusal';
import { currencyIn, isAmount, unitsOfNumber } from '../amounts';
import { FORMULA_ZERO, oncePerValue } from '../cells';
import { dateOfSerial } from '../serials';
import { meaningsOf } from '../words';
import { unpackWorkbook } from './archive';
import { checkCellCount, createGrid } from './grid';
import { checkWebPage } from './room';
import { decode } from './text';

// Values and number formats only: making each cell's display text is half of xlsx's work.
const READ_OPTIONS = { dense: true, cellNF: true, cellText: false, cellHTML: false };

const xlsx = () => require('../../xlsx');

function parseXls(bytes) {
  const { CFB, read } = xlsx();
  const container = CFB.read(bytes, { type: 'array' });
  // Excel 95 keeps its sheets in "Book", and its text in a code page, which would come out garbled.
  if (CFB.find(container, '/Book') && !CFB.find(container, '/Workbook')) {
    throw new Refusal('importing.excel95');
  }
  return read(bytes, { ...READ_OPTIONS });
}

function parseXlsx(bytes) {
  const { parts, hasFormulas } = unpackWorkbook(bytes);
  const { CFB, parseParts } = xlsx();
  const container = CFB.utils.cfb_new();
  for (const [name, content] of parts)
    CFB.utils.cfb_add(container, name, content, { unsafe: true });
  return parseParts(container, { ...READ_OPTIONS, cellFormula: hasFormulas });
}

function parse(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const isLocked = /password|encrypt/i.test(error?.message);
    throw new Refusal(isLocked ? 'importing.password' : 'importing.damaged');
  }
}

// What a number's format says of it becomes text, as in a CSV: a date in an amount column is then
// an error and not 46,082.00, and a percent, a unit or a currency stays with its figure.
function numberReader(format, date1904) {
  if (xlsx().SSF.is_date(format)) return oncePerValue((serial) => dateOfSerial(serial, date1904));
  if (format.includes('%')) return (value) => `${unitsOfNumber(value * 100) / 100}%`;
  const shown = format.replace(/_.|\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]/g, '$1').replaceAll('\\', '');
  const unit = /"([^"]+)"/.exec(shown)?.[1];
  if (meaningsOf(unit).unit) return (value) => `${value} ${unit.trim()}`;
  const currency = currencyIn(shown);
  if (!currency) return (value) => value;
  return (value) => `${(unitsOfNumber(value) / 100).toFixed(2)} ${currency}`;
}

function valueReader(date1904) {
  const readerFor = oncePerValue((format) => numberReader(format ?? '', date1904));
  return (cell) => {
    if (!cell || cell.t === 's' || cell.t === 'z') return cell?.v;
    if (cell.t !== 'n') return xlsx().utils.format_cell(cell);
    if (cell.v === 0 && (cell.f ?? cell.F) !== undefined) return FORMULA_ZERO;
    return Number.isFinite(cell.v) ? readerFor(cell.z)(cell.v) : undefined;
  };
}

// A label or a date merged down several rows belongs to each. An amount is still one bill.
function copyMergedDown(grid, merges, valueOf) {
  let copied = 0;
  for (const { s: first, e: last } of merges) {
    const cell = grid[first.r]?.[first.c];
    if (!cell || isAmount(valueOf(cell))) continue;
    const end = Math.min(last.r, grid.length - 1);
    checkCellCount((copied += Math.max(0, end - first.r)));
    for (let row = first.r + 1; row <= end; row += 1) if (grid[row]) grid[row][first.c] = cell;
  }
}

// Only the rows that exist are visited. The range that a sheet claims can be billions of cells.
function rowsOf(sheet, valueOf) {
  const grid = createGrid();
  const cells = sheet['!data'] ?? [];
  copyMergedDown(cells, sheet['!merges'] ?? [], valueOf);
  for (const index of Object.keys(cells)) {
    grid.add(Number(index) + 1, cells[index]?.map(valueOf) ?? []);
    cells[index] = null;
  }
  return grid.rows;
}

function bookOf({ SheetNames, Sheets, Workbook }, kind) {
  if (SheetNames.length === 0 || SheetNames.some((name) => !Sheets[name])) {
    throw new Refusal('importing.damaged');
  }
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  const valueOf = valueReader(date1904);
  const sheets = SheetNames.map((name, at) => ({
    name,
    isHidden: Boolean(Workbook?.Sheets?.[at]?.Hidden),
    rows: rowsOf(Sheets[name], valueOf),
  }));
  return { kind, date1904, sheets };
}

export const openWorkbook = (bytes, format) =>
  bookOf(
    parse(() => (format === 'xls' ? parseXls(bytes) : parseXlsx(bytes))),
    'workbook',
  );

export function openWebPage(bytes, encoding) {
  const page = decode(bytes, encoding);
  if (!/<table[\s>]/i.test(page) || !/<td[\s>]/i.test(page))
    throw new Refusal('importing.notSpreadsheet');
  checkWebPage(page);
  // xlsx knows a web page by how it starts. With `raw`, it leaves 40,50 and 01.02.2026 as written.
  const tables = `<html>${page.slice(page.search(/<table[\s>]/i))}`;
  return bookOf(
    parse(() => xlsx().read(tables, { type: 'string', raw: true, dense: true })),
    'page',
  );
}
