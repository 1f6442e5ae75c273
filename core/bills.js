// The rules of one bill, shared by the editor, the importer and the repository.
import { isLongerThan, MAX_NOTE_LENGTH } from './limits';
import { amountFault } from './money';
import { storable } from './names';
import { FIRST_PERIOD, isPeriod } from './periods';
import { refuseFault } from './refusal';

/** What is wrong with a bill's month (invalid, tooEarly or future), or null. */
export function periodFault(period, currentPeriod) {
  if (!isPeriod(period)) return 'invalid';
  if (period < FIRST_PERIOD) return 'tooEarly';
  return period > currentPeriod ? 'future' : null;
}

/** A note as it is stored: trimmed, with one kind of line break, and null when blank. */
export const tidyNote = (note) => (note && storable(note).replace(/\r\n?/g, '\n').trim()) || null;

export const noteFault = (note) => (note && isLongerThan(note, MAX_NOTE_LENGTH) ? 'tooLong' : null);

export function checkBill({ period, amountMinor, note }, currentPeriod) {
  refuseFault('amount', amountFault(amountMinor));
  refuseFault('period', periodFault(period, currentPeriod));
  refuseFault('note', noteFault(note));
}
