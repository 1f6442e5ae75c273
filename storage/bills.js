// Writing single bills.
import { checkBill, tidyNote } from '@/core/bills';
import { answering, answerKey } from '@/core/forecast/answers';
import { isAwaited } from '@/core/month/usual';
import { BILL_DETAILS, recordOf } from '@/core/records';
import { Refusal } from '@/core/refusal';
import { addCategories, readCategory, readWithHistory } from './categories';
import { changeBills } from './changes';
import { newId } from './ids';
import { bills, categories } from './tables';

function checkedDetails(draft, latestPeriod) {
  const details = recordOf(BILL_DETAILS, draft);
  details.note = tidyNote(details.note);
  checkBill(details, latestPeriod);
  return details;
}

export const newBill = (db, category, draft, source) =>
  Object.assign(checkedDetails(draft, db.currentPeriod), {
    id: newId(),
    profileId: category.profileId,
    categoryId: category.id,
    source,
    createdAt: db.timestamp,
    updatedAt: db.timestamp,
  });

async function readBill(db, id) {
  const [bill] = await bills.select(db, 'WHERE id = ?', id);
  if (!bill) throw new Refusal('refused.billGone');
  return bill;
}

// A category typed into the editor is made with the bill, so a failed save leaves neither.
async function categoryFor(db, profileId, { categoryId, newCategoryName, billingMonths }) {
  if (newCategoryName === undefined) return readCategory(db, categoryId);
  return (await addCategories(db, profileId, [{ name: newCategoryName, billingMonths }]))[0];
}

async function insertBill(db, bill) {
  await changeBills(db, bill.profileId, [bill.categoryId], () => bills.insert(db, [bill]));
  return bill;
}

const removeBill = (db, bill) =>
  changeBills(db, bill.profileId, [bill.categoryId], () => bills.remove(db, bill.id));

async function newManualBill(db, profileId, draft) {
  return newBill(db, await categoryFor(db, profileId, draft), draft, 'manual');
}

/** Takes a bill out of its month and returns it as `draft` has it, for `insertBill`. */
async function takeOutEdited(db, id, draft) {
  const old = await readBill(db, id);
  // With the clock set back, a bill may stay in the month that it already has.
  const latestPeriod = draft.period === old.period ? old.period : db.currentPeriod;
  const details = checkedDetails({ ...old, ...draft }, latestPeriod);
  const category = await categoryFor(db, old.profileId, draft);
  if (old.isOneOff && !details.isOneOff) {
    await categories.update(
      db,
      category.id,
      answering(category, answerKey('oneOff', details.period)),
    );
  }

  const edited = { ...old, ...details, categoryId: category.id, updatedAt: db.timestamp };
  // A moved bill first leaves its old month, or it would be scored against a forecast made from it.
  const isMoved = edited.period !== old.period || edited.categoryId !== old.categoryId;
  await (isMoved ? removeBill(db, old) : bills.remove(db, id));
  return edited;
}

export const updateBill = async (db, id, draft) =>
  insertBill(db, await takeOutEdited(db, id, draft));

/** Marks a bill as a one-off, or takes the mark off. */
export const setOneOff = async (db, id, isOneOff) =>
  updateBill(db, id, { ...(await readBill(db, id)), isOneOff });

/** A month's bills other than `exceptId`, and its forecast if that is frozen. */
export const readMonthOfBill = (db, categoryId, period, exceptId = '') =>
  db.first(
    `SELECT coalesce(bill_count, 0) - (bills.id IS NOT NULL) AS billCount,
       coalesce(total_minor, 0) - coalesce(amount_minor, 0) AS totalMinor,
       forecast_minor AS frozenMinor
     FROM (SELECT ?1 AS category_id, ?2 AS period) AS month
     LEFT JOIN monthly_totals USING (category_id, period)
     LEFT JOIN bills ON bills.id = ?3 AND bills.category_id = ?1 AND bills.period = ?2
     LEFT JOIN snapshots ON snapshots.category_id = ?1 AND snapshots.period = ?2 AND frozen`,
    categoryId,
    period,
    exceptId,
  );

/**
 * Adds or, given an `id`, edits. Returns the `bill`, and its `category` as it now stands. The bill
 * that makes its month whole also has the `result` of that month's forecast.
 */
export async function saveBill(db, profileId, draft) {
  const old = draft.id && (await readBill(db, draft.id));
  const bill = await (old ? takeOutEdited(db, old.id, draft) : newManualBill(db, profileId, draft));
  const { categoryId, period } = bill;
  const isCorrection = old?.categoryId === categoryId && old.period === period;
  const isOpen = (each) => !(period in each.actuals) || isAwaited(each, period);
  const wasOpen = !isCorrection && isOpen(await readWithHistory(db, categoryId));
  await insertBill(db, bill);

  const category = await readWithHistory(db, categoryId);
  const { frozenMinor, totalMinor } = await readMonthOfBill(db, categoryId, period);
  const isScored = wasOpen && !isOpen(category) && frozenMinor !== null;
  const result = isScored ? { forecastMinor: frozenMinor, actualMinor: totalMinor } : null;
  return { bill, category, result };
}

/** Returns the bill, which `restoreBill` puts back exactly as it was. */
export async function deleteBill(db, id) {
  const bill = await readBill(db, id);
  await removeBill(db, bill);
  return bill;
}

export async function restoreBill(db, bill) {
  await readCategory(db, bill.categoryId);
  return insertBill(db, bill);
}
