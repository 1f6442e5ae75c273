// Reading all of a profile's bills, for an export or a backup.
import { toPeriod } from '@/core/periods';
import { bills } from './tables';

const BILLS_PER_READ = 5000;

// Packed as JSON, since every row that crosses from SQLite to JavaScript has a price.
const NEXT_BATCH = `
  SELECT json_group_array(${bills.asJson} ORDER BY period, id) AS packed
  FROM (SELECT * FROM bills WHERE profile_id = ? AND (period, id) > (?, ?) AND period <= ?
    ORDER BY period, id LIMIT ${BILLS_PER_READ})`;

/** The bills of one year, or of every year when `year` is null, oldest first. */
export async function readBillsForExport(db, profileId, year) {
  const lastPeriod = toPeriod(year ?? 9999, 12);
  const batches = [];
  let after = { period: year ? toPeriod(year, 1) : '', id: '' };
  while (after) {
    const { packed } = await db.first(NEXT_BATCH, profileId, after.period, after.id, lastPeriod);
    batches.push(bills.unpack(packed));
    after = batches.at(-1)[BILLS_PER_READ - 1];
  }
  return batches.flat();
}
