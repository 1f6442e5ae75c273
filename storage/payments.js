// Marking bills as paid: by a tap, or on the day of one that pays itself.
import { hasPaidItself, unpaidDues } from '@/core/month/dues';
import { planOf } from '@/core/plan/plan';
import { forgetLedgers, readHome } from './ledgers';
import { bills } from './tables';

/** Returns those that were unpaid. No forecast depends on it. */
export async function markPaid(db, billIds) {
  const unpaid = (await bills.withIds(db, billIds)).filter(({ isUnpaid }) => isUnpaid);
  await bills.updateAll(
    db,
    unpaid.map(({ id }) => ({ id, isUnpaid: false, updatedAt: db.timestamp })),
  );
  forgetLedgers(
    db,
    unpaid.map(({ categoryId }) => categoryId),
  );
  return unpaid;
}

/** Stores what has paid itself by today, so that it stays paid if the standing order is ended. */
export async function settleSelfPaying(db) {
  const homes = await db.all(
    'SELECT DISTINCT profile_id AS id FROM bills INDEXED BY unpaid_bills WHERE is_unpaid AND date <= ?',
    db.today,
  );
  for (const { id } of homes) {
    const { categories, calendar } = await readHome(db, id);
    const settled = categories
      .filter(({ unpaid }) => unpaid.length > 0)
      .flatMap((category) => unpaidDues(planOf(category, calendar)))
      .filter((due) => hasPaidItself(due, db.today));
    await markPaid(
      db,
      settled.map(({ bill }) => bill.id),
    );
  }
}
