// Categories as the engine reads them, with their bills' monthly sums: see `Category` in
// core/forecast/history.js. The sums are read once and kept until `forgetHistories`, and a category
// that has not changed stays the same object, so the engine does not work it out again.
import { SCORED_MONTHS } from '@/core/accuracy';
import { PARTS_KEPT } from '@/core/forecast/history';
import { categories } from './tables';

const OF_CATEGORY = 'category_id = categories.id';
const REGULAR_IN_MONTH = `${OF_CATEGORY} AND profile_id = categories.profile_id
  AND period = month.period AND NOT is_one_off`;

const ACTUALS = `SELECT json_group_object(period, total_minor) FROM monthly_totals WHERE ${OF_CATEGORY}`;

const BILL_COUNT = `SELECT coalesce(sum(bill_count), 0) FROM monthly_totals WHERE ${OF_CATEGORY}`;

const WITHOUT_ONE_OFFS = `
  SELECT json_group_object(period, (SELECT sum(amount_minor) FROM bills WHERE ${REGULAR_IN_MONTH}))
  FROM (SELECT DISTINCT period FROM bills INDEXED BY one_offs
    WHERE ${OF_CATEGORY} AND is_one_off) AS month`;

const PARTS = `
  SELECT json_group_object(period, json(CASE WHEN bill_count <= ${PARTS_KEPT.billsInMonth} THEN
    (SELECT json_group_array(amount_minor ORDER BY amount_minor DESC) FROM bills
      WHERE ${REGULAR_IN_MONTH}) END))
  FROM (SELECT period, bill_count FROM monthly_totals WHERE ${OF_CATEGORY}
    ORDER BY period DESC LIMIT ${PARTS_KEPT.months}) AS month
  WHERE bill_count > 1`;

// One more than is scored, in case the newest is still waiting for a bill.
const SCORED = `
  SELECT json_group_array(json_object('period', period, 'forecastMinor', forecast_minor) ORDER BY period)
  FROM (SELECT period, forecast_minor FROM snapshots JOIN monthly_totals USING (category_id, period)
    WHERE ${OF_CATEGORY} AND frozen AND total_minor > 0
    ORDER BY snapshots.period DESC LIMIT ${SCORED_MONTHS + 1})`;

// Packed as JSON, since every row that crosses from SQLite to JavaScript has a price.
const SUMS = `
  SELECT json_group_object(id, json_object(
    'actuals', json((${ACTUALS})), 'withoutOneOffs', json((${WITHOUT_ONE_OFFS})),
    'parts', json((${PARTS})), 'billCount', (${BILL_COUNT}), 'scored', json((${SCORED}))
  )) AS packed FROM categories WHERE id IN (SELECT value FROM json_each(?))`;

const RECORDS = {
  rows: 'SELECT * FROM categories WHERE profile_id = ?',
  orderBy: 'sort_order, id',
};

/** Call it when the bills of these categories change, or with null for those of any. */
export function forgetHistories(db, categoryIds) {
  if (categoryIds === null) db.cache.clear();
  else for (const id of categoryIds) db.cache.delete(id);
}

/** A profile's categories in their order. */
export async function readHistories(db, profileId) {
  const records = await categories.selectMany(db, RECORDS, profileId);
  const unread = records.map(({ id }) => id).filter((id) => !db.cache.has(id));
  if (unread.length > 0) {
    const { packed } = await db.first(SUMS, JSON.stringify(unread));
    for (const [id, sums] of Object.entries(JSON.parse(packed))) db.cache.set(id, { sums });
  }
  return records.map((record) => {
    const kept = db.cache.get(record.id);
    const stored = JSON.stringify(record);
    if (kept.stored !== stored)
      Object.assign(kept, { stored, category: { ...record, ...kept.sums } });
    return kept.category;
  });
}
