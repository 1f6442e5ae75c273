// A phone's input ignores a new value while a keystroke is on its way to JavaScript. So a digit
// typed just as the field is emptied arrives behind the old digits, and would join two amounts.
import { now } from './clock';

// Sooner than anyone can paste an amount, which is the only other way for several digits to come.
const LATE_MS = 2000;

/** Call `emptied(text)` as the field is emptied, and pass each change through `ownText`. */
export function createLateKeyGuard() {
  let old = null;
  return {
    emptied(text) {
      old = { text, typedSince: '', until: now().getTime() + LATE_MS };
    },
    ownText(changed) {
      const isLate =
        old !== null &&
        now().getTime() <= old.until &&
        changed.slice(0, -1) === old.text + old.typedSince;
      old = isLate ? { ...old, typedSince: changed.slice(old.text.length) } : null;
      return isLate ? old.typedSince : changed;
    },
  };
}
