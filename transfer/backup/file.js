// The backup file. Writing and reading make the same checks, so what is written can be restored.
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { MAX_BACKUP_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { logError } from '@/device/log';
import { checkRelations } from './relations';
import { checkedShape } from './shapes';
import { checkStructure } from './structure';
import { SCHEMA_VERSION, upgraded } from './upgrades';

const FORMAT = 'bill-forecaster-backup';

export function checkBackupSize(byteLength, code = 'backup.tooLarge') {
  if (byteLength > MAX_BACKUP_BYTES)
    throw new Refusal(code, { limit: MAX_BACKUP_BYTES / MEGABYTE });
}

function parse(bytes) {
  try {
    // The decoder throws on a damaged byte, which would otherwise garble a note unnoticed.
    return JSON.parse(utf8toString(bytes).replace(/^\uFEFF/, ''));
  } catch {
    throw new Refusal('backup.unreadable');
  }
}

function checkVersion(file) {
  if (file?.format !== FORMAT || !Number.isInteger(file.schemaVersion)) {
    throw new Refusal('backup.notBackup');
  }
  if (file.schemaVersion < 1 || file.schemaVersion > SCHEMA_VERSION) {
    const code = file.schemaVersion > SCHEMA_VERSION ? 'backup.newer' : 'backup.unknownVersion';
    throw new Refusal(code, { version: file.schemaVersion });
  }
}

function checkedContents(file) {
  checkVersion(file);
  const { createdAt, ...data } = checkedShape(upgraded(file));
  checkRelations(data);
  return { createdAt, data };
}

/** The file's bytes, for what `readEverything` gave. */
export function writeBackup(data, createdAt) {
  const file = { format: FORMAT, schemaVersion: SCHEMA_VERSION, createdAt, ...data };
  try {
    checkedContents(file);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The fault is the app's own, and its details name a record without quoting it.
    logError(new Error(`${error.code} ${JSON.stringify(error.details)}`));
    throw new Refusal('backup.unwritable');
  }
  const bytes = utf8fromString(JSON.stringify(file));
  checkBackupSize(bytes.length, 'backup.tooLargeToWrite');
  return bytes;
}

/** Checks the whole file. `data` is for `replaceEverything`, and `summary` counts its records. */
export function readBackup(bytes) {
  checkBackupSize(bytes.length);
  checkStructure(bytes);
  const { createdAt, data } = checkedContents(parse(bytes));
  const counts = Object.entries(data).map(([list, records]) => [list, records.length]);
  return { data, summary: { createdAt, ...Object.fromEntries(counts) } };
}
