// The one way that bills change. Adding, editing, deleting, undoing and importing all come here.
import { checkCapacity } from './capacity';
import { forgetLedgers } from './ledgers';
import { freezeBilledMonths, settleSnapshots } from './snapshots';

/**
 * Runs `change`, which may touch the bills of `categoryIds`, or of any category when that is null.
 * Snapshots are frozen as they stood before anything recomputes them, in the same transaction.
 * The `cause` is 'setting' for a change that only says what a bill is.
 */
export async function changeBills(db, profileId, categoryIds, change, cause = 'bills') {
  await change();
  await checkCapacity(db);
  await freezeBilledMonths(db, profileId);
  forgetLedgers(db, categoryIds);
  await settleSnapshots(db, profileId, cause);
}
