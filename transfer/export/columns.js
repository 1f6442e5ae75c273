// The columns of every export, under headers that the importer recognises in both languages.
const COLUMNS = ['month', 'category', 'amount', 'note'];

export const columnHeaders = (text) => COLUMNS.map((column) => text.t(`common.${column}`));
