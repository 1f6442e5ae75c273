// Parsing can take 50 times a file's size in memory, as for `[[[…` or `{},{},…`, so the brackets
// and commas are counted first. The largest real backup stays well within these.
import { Refusal } from '@/core/refusal';

const MAX_DEPTH = 32;
const MAX_LISTS_AND_RECORDS = 500_000;
const MAX_VALUES = 4_000_000;
const MAX_FIELDS_IN_A_RECORD = 100_000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_RECORD, CLOSE_RECORD] = [
  ...'"\\,:[]{}',
].map((mark) => mark.charCodeAt(0));

export function checkStructure(bytes) {
  const { length } = bytes;
  // For each bracket that is open, the number of fields within it.
  const open = [];
  let [opened, commas] = [0, 0];
  for (let at = 0; at < length; at++) {
    const byte = bytes[at];
    let isTooMuch = false;
    if (byte === QUOTE) {
      for (at++; at < length && bytes[at] !== QUOTE; at++) if (bytes[at] === BACKSLASH) at++;
    } else if (byte === COMMA) {
      isTooMuch = ++commas > MAX_VALUES;
    } else if (byte === COLON) {
      isTooMuch = ++open[open.length - 1] > MAX_FIELDS_IN_A_RECORD;
    } else if (byte === OPEN_LIST || byte === OPEN_RECORD) {
      isTooMuch = open.push(0) > MAX_DEPTH || ++opened > MAX_LISTS_AND_RECORDS;
    } else if (byte === CLOSE_LIST || byte === CLOSE_RECORD) {
      open.pop();
    }
    if (isTooMuch) throw new Refusal('backup.notBackup');
  }
}
