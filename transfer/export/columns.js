// The columns of every export, under headers that the importer recognises in both languages.
const COLUMNS = ['month', 'category', 'amount', 'note'];

export const billHeaders = (text) => COLUMNS.map((column) => text.t(`common.${column}`));

/** A spreadsheet has a column for the one-off mark, where the PDF puts it before the note. */
export const columnHeaders = (text) => [...billHeaders(text), text.t('exporting.oneOff')];
