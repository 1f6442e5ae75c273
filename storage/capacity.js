// Holds the stored bills to their limits, without reading any of them.
import { roomFault } from '@/core/capacity';
import { MAX_BILLS, MAX_NOTE_BYTES } from '@/core/limits';

const BILL_COUNT = '(SELECT coalesce(sum(bill_count), 0) FROM monthly_totals)';

/** How many more bills, and bytes of notes, fit. */
export const readRoom = (db) =>
  db.first(
    `SELECT max(?, inherited_bills) - ${BILL_COUNT} AS bills,
       max(?, inherited_note_bytes) - note_bytes AS noteBytes FROM capacity`,
    MAX_BILLS,
    MAX_NOTE_BYTES,
  );

export async function checkCapacity(db) {
  const fault = roomFault(await readRoom(db));
  if (fault) throw fault;
}

/**
 * Version 1.0.0 had no limits. Data that comes from it past them keeps its size as its own limit,
 * so that editing, deleting and undoing still work.
 */
export const inheritUsage = (db) =>
  db.exec(`UPDATE capacity SET inherited_bills = ${BILL_COUNT}, inherited_note_bytes = note_bytes`);
