// Backup and restore: every profile's data as one JSON file.
import { lightFormat } from 'date-fns/lightFormat';
import { shareFile } from '@/device/files';
import { logError } from '@/device/log';
import { noteBackup, readEverything } from '@/storage/backups';
import { writeBackup } from './file';

export { checkBackupSize, readBackup } from './file';

/** `onStage` is told what is being done, and is waited for before the thread is held up. */
export async function shareBackup(store, onStage) {
  const [data, createdAt] = await store.read(async (db) => [
    await readEverything(db, (share) => onStage?.({ name: 'reading', share })),
    db.timestamp,
  ]);

  await onStage?.({ name: 'writing' });
  await shareFile({
    name: `bill-forecaster-backup-${lightFormat(new Date(createdAt), 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    content: writeBackup(data, createdAt),
  });
  // The user has the file, whether or not its date can be saved.
  await store.write(noteBackup, createdAt).catch(logError);
}
