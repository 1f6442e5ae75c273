// Returns `offerUndo(message, job, ...args)`: a toast whose Undo makes that write.
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { useAttempt } from './useAction';
import { useToasts } from './useToasts';

export function useOfferUndo() {
  const { write } = useDatabase();
  const { t } = useText();
  const attempt = useAttempt();
  const toasts = useToasts();
  return (message, job, ...args) =>
    toasts.offerUndo(message, {
      label: t('records.undo'),
      onPress: () => attempt(() => write(job, ...args)),
    });
}
