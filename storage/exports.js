// Reading a profile's bills for an export or a backup. A `year` of null means every year.
import { FIRST_PERIOD, LAST_PERIOD, toPeriod } from '@/core/periods';
import { bills } from './tables';

const BILLS_PER_READ = 5000;

const spanOf = (year) =>
  year ? [toPeriod(year, 1), toPeriod(year, 12)] : [FIRST_PERIOD, LAST_PERIOD];

const NEXT_BATCH = {
  rows: `SELECT * FROM bills WHERE profile_id = ? AND (period, id) > (?, ?) AND period <= ?
    ORDER BY period, id LIMIT ${BILLS_PER_READ}`,
  orderBy: 'period, id',
};

const TOTALS_IN_SPAN = `FROM monthly_totals
  WHERE category_id IN (SELECT id FROM categories WHERE profile_id = ?) AND period BETWEEN ? AND ?`;

/** Oldest first. `onRead` gets the number read so far. */
export async function readBillsForExport(db, profileId, year, onRead) {
  const [first, last] = spanOf(year);
  const read = [];
  let after = { period: first, id: '' };
  while (after) {
    const batch = await bills.selectMany(db, NEXT_BATCH, profileId, after.period, after.id, last);
    read.push(...batch);
    onRead?.(read.length);
    after = batch[BILLS_PER_READ - 1];
  }
  return read;
}

export async function countBills(db, profileId, year) {
  const query = `SELECT coalesce(sum(bill_count), 0) AS count ${TOTALS_IN_SPAN}`;
  return (await db.first(query, profileId, ...spanOf(year))).count;
}

/** Each category's `amountMinor` and `billCount` in each month, oldest first. */
export const readMonthlyTotals = (db, profileId, year) =>
  db.all(
    `SELECT period, category_id AS categoryId, total_minor AS amountMinor, bill_count AS billCount
     ${TOTALS_IN_SPAN} ORDER BY period`,
    profileId,
    ...spanOf(year),
  );
