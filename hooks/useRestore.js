// Restoring a backup after it has been checked and confirmed, with each stage on show.
import { useState } from 'react';
import { useText } from '@/context/text';
import { nextPaint } from '@/device/clock';
import { confirm } from '@/device/confirm';
import { pickFile } from '@/device/files';
import { restoreBackup } from '@/storage/backups';
import { checkBackupSize, readBackup } from '@/transfer/backup';

/** `stage` is null, `{ name: 'checking' }`, or `{ name: 'restoring', share }`. */
export function useRestore() {
  const text = useText();
  const [stage, setStage] = useState(null);
  const onProgress = (share) => setStage({ name: 'restoring', share });

  const isWanted = (summary) =>
    confirm({
      title: text.t('backupScreen.confirmTitle'),
      body: text.t('backupScreen.confirmBody', {
        ...summary,
        date: text.date(new Date(summary.createdAt)),
      }),
      accept: text.t('backupScreen.confirm'),
      decline: text.t('common.cancel'),
    });

  async function checkAndWrite(bytes, storeToFill) {
    setStage({ name: 'checking' });
    await nextPaint();
    const backup = readBackup(bytes);
    setStage(null);
    if (!(await isWanted(backup.summary))) return false;
    onProgress(0);
    await (await storeToFill()).write(restoreBackup, backup, onProgress);
    return true;
  }

  /** Says whether a backup was restored. `storeToFill` is called only once the user has agreed. */
  async function restore(storeToFill) {
    const file = await pickFile(checkBackupSize);
    return file ? checkAndWrite(file.bytes, storeToFill).finally(() => setStage(null)) : false;
  }

  return { stage, restore };
}
