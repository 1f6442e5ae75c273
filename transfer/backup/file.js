// The backup file. Writing and reading make the same checks, so what is written can be restored.
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { MAX_BACKUP_BYTES, MEGABYTE } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { checkRelations } from './relations';
import { checkedShape } from './shapes';

const FORMAT = 'bill-forecaster-backup';
const SCHEMA_VERSION = 1;

export function checkBackupSize(byteLength, code = 'backup.tooLarge') {
  if (byteLength > MAX_BACKUP_BYTES)
    throw new Refusal(code, { limit: MAX_BACKUP_BYTES / MEGABYTE });
}

function parse(bytes) {
  try {
    // A fatal decoder, or a damaged byte in a note would be restored as a question mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Refusal('backup.unreadable');
  }
}

function checkVersion(file) {
  if (file?.format !== FORMAT || !Number.isInteger(file.schemaVersion)) {
    throw new Refusal('backup.notBackup');
  }
  if (file.schemaVersion !== SCHEMA_VERSION) {
    const code = file.schemaVersion > SCHEMA_VERSION ? 'backup.newer' : 'backup.unknownVersion';
    throw new Refusal(code, { version: file.schemaVersion });
  }
}

function checkedContents(file) {
  checkVersion(file);
  const { createdAt, ...data } = checkedShape(file);
  checkRelations(data);
  return { createdAt, data };
}

/** The file's bytes, for what `readEverything` gave. */
export function writeBackup(data, createdAt) {
  const file = { format: FORMAT, schemaVersion: SCHEMA_VERSION, createdAt, ...data };
  try {
    checkedContents(file);
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('backup.unwritable') : error;
  }
  const bytes = new TextEncoder().encode(JSON.stringify(file));
  checkBackupSize(bytes.length, 'backup.tooLargeToWrite');
  return bytes;
}

/** Checks the whole file. `data` is for `replaceEverything`, and `summary` counts its records. */
export function readBackup(bytes) {
  checkBackupSize(bytes.length);
  const { createdAt, data } = checkedContents(parse(bytes));
  const counts = Object.entries(data).map(([list, records]) => [list, records.length]);
  return { data, summary: { createdAt, ...Object.fromEntries(counts) } };
}
