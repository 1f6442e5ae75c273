// Backup and restore: every profile's data as one JSON file.
import { lightFormat } from 'date-fns/lightFormat';
import { shareFile } from '@/device/files';
import { readEverything } from '@/storage/backups';
import { writeBackup } from './file';

export { checkBackupSize, readBackup } from './file';

export async function shareBackup(store) {
  const [data, createdAt] = await store.read(async (db) => [
    await readEverything(db),
    db.timestamp,
  ]);
  await shareFile({
    name: `bill-forecaster-backup-${lightFormat(new Date(createdAt), 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    content: writeBackup(data, createdAt),
  });
}
