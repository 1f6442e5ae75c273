// The bills that are marked as one-offs.
import { bills } from './tables';

/** A category's newest ones. */
export const readOneOffs = (db, categoryId, limit) =>
  bills.select(
    db,
    'WHERE category_id = ? AND is_one_off ORDER BY period DESC, id DESC LIMIT ?',
    categoryId,
    limit,
  );
