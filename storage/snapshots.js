// The snapshot life cycle. Every write that can move a forecast ends in `settleSnapshots`.
import { targetPeriod } from '@/core/forecast/forecast';
import { planSnapshots } from '@/core/snapshots';
import { readHistories } from './histories';
import { newId } from './ids';
import { profiles, snapshots } from './tables';

const freezeBilledMonths = (db, profileId) =>
  db.run(
    `UPDATE snapshots SET frozen = 1
     WHERE NOT frozen AND profile_id = ? AND EXISTS (SELECT 1 FROM monthly_totals AS total
       WHERE total.category_id = snapshots.category_id AND total.period = snapshots.period)`,
    profileId,
  );

export async function readOpenForecast(db, categoryId, period) {
  const clause = 'WHERE category_id = ? AND period = ? AND NOT frozen';
  const [open] = await snapshots.select(db, clause, categoryId, period);
  return open?.forecastMinor ?? null;
}

async function readTarget(db, profileId) {
  const { latest } = await db.first(
    'SELECT max(period) AS latest FROM bills WHERE profile_id = ?',
    profileId,
  );
  return targetPeriod(latest, db.currentPeriod);
}

async function idsWithoutSnapshot(db, profileId, period) {
  const rows = await db.all(
    `SELECT id FROM categories WHERE profile_id = ? AND NOT EXISTS
       (SELECT 1 FROM snapshots WHERE category_id = categories.id AND period = ?)`,
    profileId,
    period,
  );
  return rows.map(({ id }) => id);
}

/**
 * Freezes the snapshots whose month now has a bill, before anything recomputes them, and then
 * refreshes the open ones: of `changedIds`, or of every category when that is null.
 */
export async function settleSnapshots(db, profileId, changedIds) {
  await freezeBilledMonths(db, profileId);
  const target = await readTarget(db, profileId);
  // The target may have moved, so unchanged categories can need a new snapshot too.
  const ids = changedIds && [...changedIds, ...(await idsWithoutSnapshot(db, profileId, target))];

  const created = [];
  for (const category of await readHistories(db, profileId, ids)) {
    const { create, update, remove } = planSnapshots(category, target);
    for (const id of remove) await snapshots.remove(db, id);
    for (const { id, ...figures } of update) await snapshots.update(db, id, figures);
    if (create) {
      const owner = { profileId, categoryId: category.id };
      created.push({ ...create, ...owner, id: newId(), frozen: false, createdAt: db.timestamp });
    }
  }
  await snapshots.insert(db, created);
}

export async function refreshEverySnapshot(db) {
  for (const profile of await profiles.select(db, '')) await settleSnapshots(db, profile.id, null);
}
