// Exports a profile's bills as a file, and hands it to the device.
import { unaccented } from '@/core/names';
import { Refusal } from '@/core/refusal';
import { shareFile } from '@/device/files';
import { sharePdf } from '@/device/printing';
import { readCategories } from '@/storage/categories';
import { readBillsForExport } from '@/storage/exports';
import { billsAsCsv } from './csv';
import { billsAsHtml } from './html';
import { billsAsXlsx } from './xlsx';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SHARE_AS = {
  csv: (name, { rows }, text) =>
    shareFile({ name, mimeType: 'text/csv', content: billsAsCsv(rows, text) }),
  xlsx: (name, { rows }, text) =>
    shareFile({ name, mimeType: XLSX_TYPE, content: billsAsXlsx(rows, text) }),
  pdf: (name, report, text) => sharePdf({ name, html: billsAsHtml(report, text) }),
};

export const EXPORT_FORMATS = Object.keys(SHARE_AS);

/** Rows of `{ period, category, amountMinor, note }`, which is also what an import gives. */
async function readRows(db, profileId, year, text) {
  const categories = await readCategories(db, profileId);
  const names = new Map(categories.map((category) => [category.id, text.name(category)]));
  const bills = await readBillsForExport(db, profileId, year);
  return bills.map(({ period, categoryId, amountMinor, note }) => ({
    period,
    category: names.get(categoryId),
    amountMinor,
    note,
  }));
}

// Plain letters and digits only: a profile's name may hold a slash, or what a receiver rejects.
const fileStem = (words) =>
  unaccented(words.join(' '))
    .match(/[a-z\d]+/g)
    .join('-');

/** `year` is null for every year. */
export async function exportBills(store, { profile, format, year }, text) {
  const rows = await store.read(readRows, profile.id, year, text);
  if (rows.length === 0) throw new Refusal('exporting.empty');

  const profileName = text.name(profile);
  const name = `${fileStem([text.t('exporting.bills'), profileName, year])}.${format}`;
  await SHARE_AS[format](name, { profileName, rows }, text);
}
