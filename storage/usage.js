// Each month's usage. It explains and never forecasts, so only the screens that show it read it.

const USAGE = `
  SELECT json_group_object(id, json((
    SELECT json_group_object(period, milli) FROM (
      SELECT period, sum(usage_milli) AS milli FROM bills
      WHERE category_id = categories.id AND profile_id = categories.profile_id
      GROUP BY period HAVING count(usage_milli) = count(*))))) AS packed
  FROM categories WHERE profile_id = ? AND usage_unit IS NOT NULL`;

/** The `usage` of core/usage.js, by the id of each category that has a unit. */
export const readUsage = async (db, profileId) =>
  JSON.parse((await db.first(USAGE, profileId)).packed);
