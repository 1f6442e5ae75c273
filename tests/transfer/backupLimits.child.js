// Run by backupLimits.test.js under a small heap. Prints what becomes of one full-size backup.
import { readFileSync } from 'node:fs';
import {
  MAX_BACKUP_BYTES,
  MAX_BILLS,
  MAX_NOTE_BYTES,
  MAX_USAGE_MILLI,
  MEGABYTE,
} from '@/core/limits';
import { addMonths } from '@/core/periods';
import { newId } from '@/storage/ids';
import { readBackup, writeBackup } from '@/transfer/backup/file';

const SIZE = MAX_BACKUP_BYTES - MEGABYTE;
const SNAPSHOTS = 18_000;

const filledWith = (unit, start = '[', end = '0]') =>
  Buffer.concat([start, Buffer.alloc(SIZE - (SIZE % unit.length), unit), end].map(Buffer.from));
const listOf = (length, make) => Array.from({ length }, (_, at) => make(at));

// Every bill and note that the app takes, with every field at its longest, and many saved forecasts.
function fullApp() {
  const { data, summary } = readBackup(readFileSync('tests/released/backup-1.json'));
  const [{ id: categoryId, profileId }] = data.categories;
  const owner = () => ({ id: newId(), categoryId, profileId });
  const note = 'x'.repeat(498);
  const bills = listOf(MAX_BILLS, (at) => ({
    ...data.bills[0],
    ...owner(),
    amountMinor: 999_999_999,
    date: `${data.bills[0].period}-28`,
    role: 'newPrice',
    lineId: 99,
    usageMilli: MAX_USAGE_MILLI,
    note: at < MAX_NOTE_BYTES / 500 ? note : null,
  }));
  const snapshots = listOf(SNAPSHOTS, (at) => ({
    ...data.snapshots[0],
    ...owner(),
    period: addMonths('1970-01', at),
    frozen: true,
  }));
  return writeBackup({ ...data, bills, snapshots }, summary.createdAt);
}

const FILES = {
  fullApp,
  nestedLists: () => filledWith('['),
  nestedRecords: () => filledWith('{"a":'),
  zeros: () => filledWith('0,'),
  emptyRecords: () => filledWith('{},'),
  shortTexts: () => filledWith('"ab",'),
  oneText: () => filledWith('a', '["₺', '"]'),
  wideRecord: () => filledWith('"a long name for a field":0,', '{', '"a":0'),
};

try {
  console.log(readBackup(FILES[process.argv[2]]()).summary.bills);
} catch (error) {
  console.log(error.message);
}
