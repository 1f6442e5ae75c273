// The rules of one bill, shared by the editor, the importer and the repository.
import { lowerMedian } from './exact';
import { isLongerThan, MAX_NOTE_LENGTH } from './limits';
import { amountFault } from './money';
import { storable } from './names';
import { addMonths, FIRST_PERIOD, isPeriod } from './periods';
import { refuseFault } from './refusal';

const USUAL_BILL_MONTHS = 12;
const SLIP_FACTOR = 5;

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

/** The median of the last months' average bill, or null when they were all zero. */
export function usualBill(months) {
  const bills = months
    .slice(-USUAL_BILL_MONTHS)
    .map(({ totalMinor, billCount }) => Math.round(totalMinor / billCount))
    .filter((amount) => amount > 0);
  return lowerMedian(bills) ?? null;
}

/** 'high' or 'low' for an amount so far from the usual one that it may be a typing slip. */
export function slipOf(amountMinor, usualMinor) {
  if (usualMinor === null) return null;
  if (amountMinor > usualMinor * SLIP_FACTOR) return 'high';
  return amountMinor * SLIP_FACTOR < usualMinor ? 'low' : null;
}

/** The nearest month before `period` that is not in `billedPeriods`, or null past the first. */
export function earlierEmptyPeriod(period, billedPeriods) {
  const billed = new Set(billedPeriods);
  let earlier = addMonths(period, -1);
  while (billed.has(earlier)) earlier = addMonths(earlier, -1);
  return earlier < FIRST_PERIOD ? null : earlier;
}
