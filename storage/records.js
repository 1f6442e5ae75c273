// Reading bills for the records list and the editor, never more than a page at a time.
import { bills } from './tables';

export const PAGE_SIZE = 40;

const NEWEST_FIRST = 'ORDER BY period DESC, id DESC';
const BEFORE_ANY = { period: '9999-99', id: '' };

/** The bills that follow the bill `after`, newest first, of one category or of all. */
export function readRecordsPage(db, { profileId, categoryId, after }) {
  const { period, id } = after ?? BEFORE_ANY;
  return bills.select(
    db,
    `WHERE profile_id = ? AND (period, id) < (?, ?) ${categoryId ? 'AND category_id = ?' : ''}
     ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
    profileId,
    period,
    id,
    ...(categoryId ? [categoryId] : []),
  );
}

/** A category's months, oldest first, and its latest bill, as if `exceptId` did not exist. */
export async function readOtherBills(db, { id: categoryId, profileId }, exceptId = '') {
  const months = await db.all(
    `SELECT total.period, total_minor - coalesce(bills.amount_minor, 0) AS totalMinor,
       bill_count - (bills.id IS NOT NULL) AS billCount
     FROM monthly_totals AS total LEFT JOIN bills ON bills.id = ?
       AND bills.category_id = total.category_id AND bills.period = total.period
     WHERE total.category_id = ? AND billCount > 0 ORDER BY total.period`,
    exceptId,
    categoryId,
  );
  const [latest = null] = await bills.select(
    db,
    `WHERE category_id = ? AND profile_id = ? AND id != ? ${NEWEST_FIRST} LIMIT 1`,
    categoryId,
    profileId,
    exceptId,
  );
  return { months, latest };
}
