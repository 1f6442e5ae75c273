// Whether more bills fit in the app, which holds no more than it can back up.
import { sum } from './exact';
import { MAX_BILLS, MAX_NOTE_BYTES, MEGABYTE } from './limits';
import { Refusal } from './refusal';

// As a backup writes it: JSON in UTF-8.
const noteBytes = ({ note }) =>
  note ? encodeURIComponent(JSON.stringify(note)).replace(/%../g, '.').length : 0;

/**
 * The refusal that storing `added` in place of `removed` would meet, or null.
 * @param {{ bills: number, noteBytes: number }} room What is still free, from `readRoom`.
 */
export function roomFault(room, added = [], removed = []) {
  if (added.length - removed.length > room.bills) {
    return new Refusal('capacity.bills', { limit: MAX_BILLS });
  }
  if (sum(added.map(noteBytes)) - sum(removed.map(noteBytes)) > room.noteBytes) {
    return new Refusal('capacity.notes', { limit: MAX_NOTE_BYTES / MEGABYTE });
  }
  return null;
}
