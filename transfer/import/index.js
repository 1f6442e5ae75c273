// The file reader: bytes become a table, and a mapping turns the table's rows into bills.
export { readBills } from './bills';
export { checkImportSize, openTable } from './open';
export { suggestMapping } from './suggest';
export { columnsOf } from './table';
export { ENCODINGS } from './text';
