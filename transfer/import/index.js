// The file reader. Bytes become a book of sheets, any layout of it one plain table, and a mapping
// turns the table's rows into bills, which are then filed under categories.
import { openBook } from './file/open';
import { layOut } from './layout';
import { describeColumns } from './mapping/columns';

export { DECIMAL_MARKS } from './amounts';
export { DATE_ORDERS } from './dates';
export { checkImportSize, openBook } from './file/open';
export { ENCODINGS } from './file/text';
export { checkFiling, fileBills, labelKey, labelsOf } from './filing';
export { previewOf, readDraft } from './preview';
export { choicesToKeep, headersKey, recallChoices } from './remembered';
export { ROLES, usedColumns } from './mapping/check';
export { suggestMapping } from './mapping/suggest';
export { nameInHeader } from './names';
export { questionIn } from './questions';
export { readBills } from './rows/bills';
export { recentYears } from './rows/years';

/**
 * @typedef {object} Table A file as one plain table, with months running down.
 * @property {string[]} headers One for each column, and '' for a column with none.
 * @property {Row[]} rows
 * @property {object[]} columns What each one says and holds: see mapping/columns.js.
 * @property {object[]} leftOut The sheets, columns and rows that did not fit, each with its reason.
 * @property {string[]} sheets Those that were read, out of `sheetNames`.
 * @property {string[]} sheetNames
 * @property {'text' | 'workbook'} kind
 * @property {boolean} hasHeader
 * @property {boolean} isAcross Whether the file has its months across, so that a column was a row.
 * @property {boolean} date1904 Whether its serial dates count from 1904.
 */

/**
 * @typedef {object} Row
 * @property {(string | number | undefined)[]} cells
 * @property {number} number As a spreadsheet shows it.
 * @property {number[]} [numbers] Each cell's own row, where months ran across.
 * @property {object} context What holds for its whole block: see layout/stack.js.
 */

/**
 * `choices` may name the `sheets`, and say whether the file `hasHeader`.
 * @returns {Table}
 */
export function tableOf(book, choices) {
  const table = layOut(book, choices);
  return { ...table, columns: describeColumns(table) };
}

export const openTable = async (file, { encoding, ...choices } = {}) =>
  tableOf(openBook(file, encoding), choices);
