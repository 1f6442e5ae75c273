// The Backup screen's two actions.
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { shareBackup } from '@/transfer/backup';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRestore } from '@/hooks/useRestore';
import { useSharing } from './useSharing';
import { useToasts } from '@/hooks/useToasts';

export function useBackup() {
  const database = useDatabase();
  const toasts = useToasts();
  const { t } = useText();
  const backingUp = useSharing();
  const restoring = useAction('backupScreen.failed', { inPlace: true });
  const { stage, restore } = useRestore();
  useLeaveGuard({ isWriting: stage !== null });

  async function restoreAndTell() {
    if (await restore(() => database)) {
      toasts.tell(t('backupScreen.restored'), { isForAllHomes: true });
    }
  }

  return {
    isBackingUp: backingUp.busy,
    isRestoring: restoring.busy,
    backUpStage: backingUp.stage,
    restoreStage: stage,
    failure: restoring.failure,
    backUp: () => backingUp.share((onStage) => shareBackup(database, onStage)),
    restore: () => restoring.run(restoreAndTell),
  };
}
