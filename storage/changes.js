// The one way that bills change. Adding, editing, deleting, undoing and importing all come here.
import { checkCapacity } from './capacity';
import { forgetHistories } from './histories';
import { freezeBilledMonths, settleSnapshots } from './snapshots';
import { bills } from './tables';

/**
 * Runs `change`, which may touch the bills of `categoryIds`, or of any category when that is null.
 * Snapshots are frozen as they stood before anything recomputes them, in the same transaction.
 */
export async function changeBills(db, profileId, categoryIds, change) {
  await change();
  await checkCapacity(db);
  await freezeBilledMonths(db, profileId);
  forgetHistories(db, categoryIds);
  await settleSnapshots(db, profileId);
}

/** Calls `change(id)` for each of `earlier` that still exists, wherever an edit has since put it. */
export async function changeEachBill(db, profileId, earlier, change) {
  const ids = JSON.stringify(earlier.map(({ id }) => id));
  const stored = await bills.select(db, 'WHERE id IN (SELECT value FROM json_each(?))', ids);
  const categoryIds = stored.map(({ categoryId }) => categoryId);
  await changeBills(db, profileId, categoryIds, async () => {
    for (const { id } of stored) await change(id);
  });
}
