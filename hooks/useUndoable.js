// Returns `writeUndoably(messageOf, job, ...args)`: a write, and then a toast that can take it back.
// `messageOf` gets the job's result, and may give nothing where nothing was done. Where taking it
// back would be easy to miss, it gives `{ done, undone }`, and the second is said then.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { undo, undoably } from '@/storage/undo';
import { useAttempt } from './useAction';
import { useToasts } from './useToasts';

export function useUndoable() {
  const { write } = useDatabase();
  const profileId = useHousehold().profile.id;
  const { t } = useText();
  const attempt = useAttempt();
  const toasts = useToasts();

  return async (messageOf, job, ...args) => {
    const { result, steps } = await write(undoably, job, ...args);
    const message = messageOf(result);
    const onPress = () =>
      attempt(async () => {
        await write(undo, profileId, steps);
        if (message.undone) toasts.tell(message.undone);
      });
    if (message) toasts.offerUndo(message.done ?? message, { label: t('records.undo'), onPress });
    return result;
  };
}
