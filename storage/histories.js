// Categories as the engine reads them: with monthly sums and snapshots, and never a single bill.
import { categories } from './tables';

// Packed as JSON, since every row that crosses from SQLite to JavaScript has a price.
const WITH_HISTORY = `
  SELECT ${categories.columns},
    (SELECT json_group_object(period, total_minor) FROM monthly_totals
      WHERE category_id = categories.id) AS actuals,
    (SELECT coalesce(sum(bill_count), 0) FROM monthly_totals
      WHERE category_id = categories.id) AS billCount,
    (SELECT json_group_array(json_object(
        'id', id, 'period', period, 'forecastMinor', forecast_minor, 'confidence', confidence,
        'method', method, 'trendPct', trend_pct, 'frozen', json(iif(frozen, 'true', 'false'))
      ) ORDER BY period) FROM snapshots WHERE category_id = categories.id) AS snapshots
  FROM categories`;

/** A profile's categories in their order: all of them, or those in `categoryIds`. */
export async function readHistories(db, profileId, categoryIds = null) {
  const rows = await db.all(
    `${WITH_HISTORY} WHERE profile_id = ?1 AND (?2 IS NULL OR id IN (SELECT value FROM json_each(?2)))
     ORDER BY sort_order, id`,
    profileId,
    categoryIds && JSON.stringify(categoryIds),
  );
  return rows.map((row) => ({
    ...categories.load(row),
    actuals: JSON.parse(row.actuals),
    snapshots: JSON.parse(row.snapshots),
  }));
}

/** `{ categoryId: { period: billCount } }` for a profile. */
export async function readBillCounts(db, profileId) {
  const rows = await db.all(
    `SELECT id, (SELECT json_group_object(period, bill_count) FROM monthly_totals
       WHERE category_id = categories.id) AS counts
     FROM categories WHERE profile_id = ?`,
    profileId,
  );
  return Object.fromEntries(rows.map(({ id, counts }) => [id, JSON.parse(counts)]));
}
