// What This month reads beyond the monthly sums, and what its taps write.
import { recentPeriods } from '@/core/month/overview';
import { oneOffsAmong } from '@/core/month/questions';
import { fixedBillsToCome, unmatched, usualBills } from '@/core/month/usual';
import { newBill } from './bills';
import { readWithHistory } from './categories';
import { changeBills, changeEachBill } from './changes';
import { markOneOffs, readRegularBills } from './oneOffs';
import { bills } from './tables';

/** `{ categoryId: { period: frozenMinor | null } }` for the snapshots that This month can show. */
export async function readRecentSnapshots(db, profileId) {
  const { packed } = await db.first(
    `SELECT json_group_object(id, json((
       SELECT json_group_object(period, iif(frozen, forecast_minor, NULL)) FROM snapshots
       WHERE category_id = categories.id AND period >= ? AND NOT dormant))) AS packed
     FROM categories WHERE profile_id = ?`,
    recentPeriods(db.currentPeriod)[0],
    profileId,
  );
  return JSON.parse(packed);
}

/** A month's bill, or null if it has several. */
export async function readOnlyBill(db, { id, profileId }, period) {
  const where = 'WHERE category_id = ? AND profile_id = ? AND period = ? LIMIT 2';
  const found = await bills.select(db, where, id, profileId, period);
  return found.length === 1 ? found[0] : null;
}

/** `fixedBillsToCome`. Where a month has several, each keeps the note that tells it apart. */
export async function readFixedBills(db, category, period) {
  const toCome = fixedBillsToCome(category, period);
  const usual = usualBills(category, period);
  if (toCome.length === 0 || usual.amounts.length === 1) return toCome;
  const models = await readRegularBills(db, category, usual.period);
  const noted = usual.amounts.map((amountMinor, at) => ({ amountMinor, note: models[at]?.note }));
  return unmatched(noted, await readRegularBills(db, category, period));
}

/**
 * Enters each `{ category, amountMinor, note? }` that `period` still awaits, and returns the new
 * bills. One that is in already is passed over, so no tap can enter a bill twice.
 */
export async function enterFixedBills(db, period, picks) {
  const entered = [];
  const categoryIds = [...new Set(picks.map((pick) => pick.category.id))];
  for (const id of categoryIds) {
    const category = await readWithHistory(db, id);
    const awaited = await readFixedBills(db, category, period);
    for (const { amountMinor, note } of picks.filter((pick) => pick.category.id === id)) {
      const at = awaited.findIndex(
        (bill) => bill.amountMinor === amountMinor && (note === undefined || bill.note === note),
      );
      if (at < 0) continue;
      entered.push(newBill(db, category, { ...awaited.splice(at, 1)[0], period }, 'manual'));
    }
  }
  if (entered.length > 0) {
    await changeBills(db, entered[0].profileId, categoryIds, () => bills.insert(db, entered));
  }
  return entered;
}

export const undoFixedBills = (db, entered) =>
  changeEachBill(db, entered[0].profileId, entered, (id) => bills.remove(db, id));

/** Keeps what was odd about a month out of the forecasts. Returns what `undoOneOff` takes. */
export async function callOneOff(db, categoryId, period) {
  const category = await readWithHistory(db, categoryId);
  const marked = oneOffsAmong(await readRegularBills(db, category, period), category, period);
  await markOneOffs(db, category.profileId, marked, true);
  return { profileId: category.profileId, marked };
}

export const undoOneOff = (db, { profileId, marked }) => markOneOffs(db, profileId, marked, false);
