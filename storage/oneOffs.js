// The bills that are marked as one-offs.
import { changeEachBill } from './changes';
import { bills } from './tables';

/** A category's newest ones. */
export const readOneOffs = (db, categoryId, limit) =>
  bills.select(
    db,
    'WHERE category_id = ? AND is_one_off ORDER BY period DESC, id DESC LIMIT ?',
    categoryId,
    limit,
  );

/** A month's other bills, largest first. */
export const readRegularBills = (db, { id, profileId }, period) =>
  bills.select(
    db,
    `WHERE category_id = ? AND profile_id = ? AND period = ? AND NOT is_one_off
     ORDER BY amount_minor DESC, id`,
    id,
    profileId,
    period,
  );

export const markOneOffs = (db, profileId, marked, isOneOff) =>
  changeEachBill(db, profileId, marked, (id) => bills.update(db, id, { isOneOff }));
