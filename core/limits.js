// Every stated limit, shared by the forms, the repositories, the importer and restore.
export const MAX_AMOUNT_MINOR = 999_999_999;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_PROFILE_NAME_LENGTH = 40;
export const MAX_CATEGORIES = 200;
export const MAX_LINES = 20;
export const MAX_PRICE_CHANGES = 120;
// In hundredths of a percent: from −99% to +1,000%.
export const PRICE_CHANGE_BASIS_POINTS = { least: -9900, most: 100_000 };
export const MAX_INFLATION_BASIS_POINTS = 20_000;
export const MAX_UNIT_LENGTH = 12;
export const MAX_USAGE_MILLI = 999_999_999_999;

export const MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BILLS = 100_000;
export const MAX_IMPORT_COLUMNS = 256;
export const MAX_IMPORT_CELLS = 2_000_000;
export const MAX_CELL_LENGTH = 32_767;
export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 32 * MEGABYTE;
export const MAX_BACKUP_BYTES = 80 * MEGABYTE;
// Over all homes. A bill takes some 340 bytes of a backup, so these leave 6 MB for the rest.
export const MAX_BILLS = 200_000;
export const MAX_NOTE_BYTES = 8 * MEGABYTE;
// A printed bill takes some 36 KB of memory, so 50,000 of them would need 1.8 GB.
export const MAX_PDF_BILLS = 2000;

/** Counts characters as SQLite does, so that an emoji is one and not two. */
export const isLongerThan = (text, limit) =>
  text.length > limit && (text.length > 2 * limit || [...text].length > limit);
