// Makes one plain table of a book's chosen sheets.
import { Refusal } from '@/core/refusal';
import { oncePerValue } from './cells';
import { describeColumns } from './columns/describe';
import { joinSheets, layOutSheet } from './layout';
import { readTable } from './reading';
import { isOwnExport } from './rows/fields';
import { chooseSheets } from './sheets';

function tableFrom(book, sheets) {
  const table = joinSheets(book, sheets);
  return {
    ...table,
    columns: describeColumns(table),
    isOwnExport: isOwnExport(table),
    sheets: sheets.map(({ name }) => name),
    otherSheets: [],
  };
}

function named(sheets, name) {
  const sheet = sheets.find((each) => each.name === name);
  if (sheet) return sheet;
  const names = sheets.map((each) => each.name).join(', ');
  throw new Refusal('importing.noSheet', { value: name, sheets: names });
}

/** See index.js for the `layout` and the table. */
export function tableOf(book, { sheets: names, ...layout }, currentPeriod) {
  const all = book.sheets.map((sheet) => layOutSheet(sheet, layout));
  const filled = all.filter(({ rows }) => rows.length > 0);
  const readAlone = oncePerValue((sheet) => readTable(tableFrom(book, [sheet]), {}, currentPeriod));
  const likeliest =
    filled.length > 1 ? chooseSheets(filled, readAlone) : { chosen: filled, reasons: new Map() };
  const wanted = names ? names.map((name) => named(all, name)) : likeliest.chosen;
  const chosen = all.filter((sheet) => wanted.includes(sheet));
  const table = tableFrom(book, chosen);
  // With nothing else to choose, a header alone is a file without bills.
  if (
    table.rows.length === 0 &&
    (names ?? filled).length === 1 &&
    !layout.startRow &&
    !layout.isAcross
  ) {
    throw new Refusal('importing.noRows');
  }

  const others = filled
    .filter((sheet) => !chosen.includes(sheet))
    .map((sheet) => {
      const reason = likeliest.chosen.includes(sheet) ? 'notChosen' : likeliest.reasons.get(sheet);
      return { kind: 'sheet', name: sheet.name, reason };
    });
  const isOpen = (sheet) =>
    !likeliest.chosen.includes(sheet) && likeliest.reasons.get(sheet) === 'notChosen';
  return {
    ...table,
    sheetNames: filled.map(({ name }) => name),
    otherSheets: filled.filter(isOpen).map(({ name }) => name),
    leftOut: [...others, ...table.leftOut],
  };
}
