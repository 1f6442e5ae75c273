// Exports a profile's bills as a file, and hands it to the device.
import { MAX_PDF_BILLS } from '@/core/limits';
import { unaccented } from '@/core/names';
import { isOneOff } from '@/core/plan/ledger';
import { Refusal } from '@/core/refusal';
import { shareFile } from '@/device/files';
import { sharePdf } from '@/device/printing';
import { readCategories } from '@/storage/categories';
import { countBills, readBillsForExport, readMonthlyTotals } from '@/storage/exports';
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

export const givesTotalsOnly = (format, billCount) => format === 'pdf' && billCount > MAX_PDF_BILLS;

/** `rows` are bills, or monthly totals with `isTotalsOnly`, each with its `category`'s name. */
async function readReport(db, { profile, format, year }, text, onStage) {
  const billCount = await countBills(db, profile.id, year);
  if (billCount === 0) throw new Refusal('exporting.empty');

  const isTotalsOnly = givesTotalsOnly(format, billCount);
  const onRead = (count) => onStage?.({ name: 'reading', share: count / billCount });
  const rows = await (isTotalsOnly
    ? readMonthlyTotals(db, profile.id, year)
    : readBillsForExport(db, profile.id, year, onRead));

  const categories = await readCategories(db, profile.id);
  const shown = new Map(
    categories.map((each) => [each.id, { category: text.name(each), usageUnit: each.usageUnit }]),
  );
  for (const row of rows)
    Object.assign(row, shown.get(row.categoryId), { isOneOff: isOneOff(row) });
  return { profileName: text.name(profile), rows, isTotalsOnly };
}

// Plain letters and digits only: a profile's name may hold a slash, or what a receiver rejects.
const fileStem = (words) =>
  unaccented(words.join(' '))
    .match(/[a-z\d]+/g)
    .join('-');

/** `year` is null for every year. `onStage` is as for `shareBackup`. */
export async function exportBills(store, { profile, format, year }, text, onStage) {
  const report = await store.read(readReport, { profile, format, year }, text, onStage);
  const name = `${fileStem([text.t('exporting.bills'), report.profileName, year])}.${format}`;
  await onStage?.({ name: 'writing' });
  await SHARE_AS[format](name, report, text);
}
