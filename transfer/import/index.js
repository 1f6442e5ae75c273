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

/** `choices` may name the `sheets`, and say whether the file `hasHeader`. */
export function tableOf(book, choices) {
  const table = layOut(book, choices);
  return { ...table, columns: describeColumns(table) };
}

export const openTable = async (file, { encoding, ...choices } = {}) =>
  tableOf(openBook(file, encoding), choices);
