// Categories as the engine reads them, each with its ledger: see `Category` in core/plan/ledger.js.
// A ledger is read once and kept until `forgetLedgers`, and a category that has not changed stays
// the same object, so the engine does not work it out again.
import { SCORED_MONTHS } from '@/core/accuracy';
import { calendarOf } from '@/core/plan/calendar';
import { LISTED } from '@/core/plan/ledger';
import { categories, jsonOf, profiles } from './tables';

const OF_CATEGORY = 'category_id = categories.id';
const TOTALS = `FROM monthly_totals WHERE ${OF_CATEGORY}`;

const LISTED_BILLS = `
  SELECT json_group_array(${jsonOf(LISTED.fields)} ORDER BY period, id) FROM (
    SELECT bills.* FROM (SELECT period AS month, bill_count ${TOTALS}
        ORDER BY period DESC LIMIT ${LISTED.months})
      CROSS JOIN bills ON ${OF_CATEGORY} AND profile_id = categories.profile_id AND period = month
      WHERE bill_count <= ${LISTED.billsInMonth} AND role = 'usual'
    UNION ALL
    SELECT * FROM bills INDEXED BY marked_bills WHERE ${OF_CATEGORY} AND role != 'usual')`;

const UNPAID_BILLS = `
  SELECT json_group_array(${jsonOf(LISTED.fields)} ORDER BY period, id) FROM (
    SELECT * FROM bills INDEXED BY unpaid_bills WHERE ${OF_CATEGORY} AND is_unpaid
    ORDER BY period DESC, id DESC LIMIT ${LISTED.unpaid})`;

const HAS_USUAL_BILL = `EXISTS (SELECT 1 FROM bills WHERE ${OF_CATEGORY}
  AND profile_id = categories.profile_id AND period = snapshots.period AND role != 'extra')`;

// One more than is scored, in case the newest is still waiting for a bill.
const FROZEN = `
  SELECT json_group_array(${jsonOf(['period', 'forecastMinor'])} ORDER BY period)
  FROM (SELECT period, forecast_minor FROM snapshots JOIN monthly_totals USING (category_id, period)
    WHERE ${OF_CATEGORY} AND frozen AND NOT set_aside AND total_minor > 0 AND ${HAS_USUAL_BILL}
    ORDER BY snapshots.period DESC LIMIT ${SCORED_MONTHS + 1})`;

// Packed as JSON, since every row that crosses from SQLite to JavaScript has a price.
const LEDGERS = `
  SELECT json_group_object(id, json_object(
    'actuals', json((SELECT json_group_object(period, total_minor) ${TOTALS})),
    'billCounts', json((SELECT json_group_object(period, bill_count) ${TOTALS} AND bill_count > 1)),
    'billCount', (SELECT coalesce(sum(bill_count), 0) ${TOTALS}),
    'bills', json((${LISTED_BILLS})),
    'unpaid', json((${UNPAID_BILLS})),
    'frozen', json((${FROZEN}))
  )) AS packed FROM categories WHERE id IN (SELECT value FROM json_each(?))`;

const RECORDS = {
  rows: 'SELECT * FROM categories WHERE profile_id = ?',
  orderBy: 'sort_order, id',
};

/** Call it when the bills of these categories change, or with null for those of any. */
export function forgetLedgers(db, categoryIds) {
  if (categoryIds === null) db.cache.clear();
  else for (const id of categoryIds) db.cache.delete(id);
}

/** A profile's categories in their order. */
export async function readWithLedgers(db, profileId) {
  const records = await categories.selectMany(db, RECORDS, profileId);
  const unread = records.map(({ id }) => id).filter((id) => !db.cache.has(id));
  if (unread.length > 0) {
    const { packed } = await db.first(LEDGERS, JSON.stringify(unread));
    for (const [id, ledger] of Object.entries(JSON.parse(packed))) db.cache.set(id, { ledger });
  }
  return records.map((record) => {
    const kept = db.cache.get(record.id);
    const stored = JSON.stringify(record);
    if (kept.stored !== stored) {
      Object.assign(kept, { stored, category: { ...record, ...kept.ledger } });
    }
    return kept.category;
  });
}

/** A home's `profile`, its `categories` and their `calendar`. */
export async function readHome(db, profileId) {
  const [profile] = await profiles.withIds(db, [profileId]);
  const all = await readWithLedgers(db, profileId);
  return { profile, categories: all, calendar: calendarOf(all, db.currentPeriod, profile) };
}
