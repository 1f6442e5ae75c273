// Writing single bills.
import { checkBill, tidyNote } from '@/core/bills';
import { answering, answerKey } from '@/core/forecast/answers';
import { BILL_DETAILS, recordOf } from '@/core/records';
import { Refusal } from '@/core/refusal';
import { addCategories, readCategory } from './categories';
import { changeBills } from './changes';
import { newId } from './ids';
import { readOpenForecast } from './snapshots';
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

export async function addBill(db, profileId, draft) {
  return insertBill(db, await newManualBill(db, profileId, draft));
}

/** Takes a bill out of its month and returns it as `draft` has it, for `insertBill`. */
async function takeOutEdited(db, id, draft) {
  const old = await readBill(db, id);
  // With the clock set back, a bill may stay in the month that it already has.
  const latestPeriod = draft.period === old.period ? old.period : db.currentPeriod;
  const details = checkedDetails({ isOneOff: old.isOneOff, ...draft }, latestPeriod);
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

/** Adds or, given an `id`, edits. A month's first bill also has the `result` of its forecast. */
export async function saveBill(db, profileId, draft) {
  const bill = await (draft.id
    ? takeOutEdited(db, draft.id, draft)
    : newManualBill(db, profileId, draft));
  const forecastMinor = await readOpenForecast(db, bill.categoryId, bill.period);
  await insertBill(db, bill);
  const result = forecastMinor === null ? null : { forecastMinor, actualMinor: bill.amountMinor };
  return { bill, result };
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
