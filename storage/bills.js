// Writing bills. Adding, editing, deleting, undoing and importing all go through `changeBills`.
import { checkBill, tidyNote } from '@/core/bills';
import { Refusal } from '@/core/refusal';
import { addCategories, readCategory } from './categories';
import { newId } from './ids';
import { readOpenForecast, settleSnapshots } from './snapshots';
import { bills } from './tables';

/** Runs `change`, then freezes and refreshes snapshots in the same transaction. */
export async function changeBills(db, profileId, categoryIds, change) {
  await change();
  await settleSnapshots(db, profileId, categoryIds);
}

function checkedFields({ period, amountMinor, note }, latestPeriod) {
  const fields = { period, amountMinor, note: tidyNote(note) };
  checkBill(fields, latestPeriod);
  return fields;
}

export function newBill(db, category, draft, source) {
  const { period, amountMinor, note } = checkedFields(draft, db.currentPeriod);
  return {
    id: newId(),
    profileId: category.profileId,
    categoryId: category.id,
    period,
    amountMinor,
    note,
    source,
    createdAt: db.timestamp,
    updatedAt: db.timestamp,
  };
}

async function readBill(db, id) {
  const [bill] = await bills.select(db, 'WHERE id = ?', id);
  if (!bill) throw new Refusal('refused.billGone');
  return bill;
}

// A category typed into the editor is made with the bill, so a failed save leaves neither.
async function categoryFor(db, profileId, { categoryId, newCategoryName }) {
  if (newCategoryName === undefined) return readCategory(db, categoryId);
  return (await addCategories(db, profileId, [{ name: newCategoryName }]))[0];
}

async function insertBill(db, bill) {
  await changeBills(db, bill.profileId, [bill.categoryId], () => bills.insert(db, [bill]));
  return bill;
}

export async function addBill(db, profileId, draft) {
  return insertBill(db, newBill(db, await categoryFor(db, profileId, draft), draft, 'manual'));
}

export async function updateBill(db, id, draft) {
  const old = await readBill(db, id);
  // With the clock set back, a bill may stay in the month that it already has.
  const fields = checkedFields(draft, draft.period === old.period ? old.period : db.currentPeriod);
  const category = await categoryFor(db, old.profileId, draft);
  const changes = { ...fields, categoryId: category.id, updatedAt: db.timestamp };
  await changeBills(db, old.profileId, [old.categoryId, category.id], () =>
    bills.update(db, id, changes),
  );
  return { ...old, ...changes };
}

/** Adds or, given an `id`, edits. A month's first bill also has the `result` of its forecast. */
export async function saveBill(db, profileId, draft) {
  const forecastMinor = await readOpenForecast(db, draft.categoryId ?? null, draft.period);
  const bill = await (draft.id ? updateBill(db, draft.id, draft) : addBill(db, profileId, draft));
  const result = forecastMinor === null ? null : { forecastMinor, actualMinor: bill.amountMinor };
  return { bill, result };
}

/** Returns the bill, which `restoreBill` puts back exactly as it was. */
export async function deleteBill(db, id) {
  const bill = await readBill(db, id);
  await changeBills(db, bill.profileId, [bill.categoryId], () => bills.remove(db, id));
  return bill;
}

export async function restoreBill(db, bill) {
  await readCategory(db, bill.categoryId);
  return insertBill(db, bill);
}
