// Making a backup, and restoring one after it has been checked and confirmed.
import { useState } from 'react';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { nextPaint } from '@/device/clock';
import { confirm } from '@/device/confirm';
import { pickFile } from '@/device/files';
import { replaceEverything } from '@/storage/backups';
import { checkBackupSize, readBackup, shareBackup } from '@/transfer/backup';
import { useAction } from './useAction';
import { useLeaveGuard } from './useLeaveGuard';
import { useToasts } from './useToasts';

export function useBackup() {
  const database = useDatabase();
  const toasts = useToasts();
  const text = useText();
  const backingUp = useAction('exportScreen.failed');
  const restoring = useAction('backupScreen.failed', { inPlace: true });
  const [progress, setProgress] = useState(null);
  useLeaveGuard({ isWriting: progress !== null });

  async function restore() {
    const file = await pickFile(checkBackupSize);
    if (!file) return;
    await nextPaint();
    const { data, summary } = readBackup(file.bytes);
    const accepted = await confirm({
      title: text.t('backupScreen.confirmTitle'),
      body: text.t('backupScreen.confirmBody', {
        ...summary,
        date: text.date(new Date(summary.createdAt)),
      }),
      accept: text.t('backupScreen.confirm'),
      decline: text.t('common.cancel'),
    });
    if (!accepted) return;
    setProgress(0);
    await database.write(replaceEverything, data, setProgress).finally(() => setProgress(null));
    toasts.tell(text.t('backupScreen.restored'), { isForAllHomes: true });
  }

  return {
    isBackingUp: backingUp.busy,
    isRestoring: restoring.busy,
    progress,
    failure: restoring.failure,
    backUp: () => backingUp.run(() => shareBackup(database)),
    restore: () => restoring.run(restore),
  };
}
