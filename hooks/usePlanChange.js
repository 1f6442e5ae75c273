// Returns `change(category, patchFor, message?)`, for a change of plan that takes effect at a tap.
// With a `message`, a toast says it and offers to undo.
import { useDatabase } from '@/context/database';
import { changePlan } from '@/storage/plans';
import { useAttempt } from './useAction';
import { useUndoable } from './useUndoable';

export function usePlanChange() {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const writeUndoably = useUndoable();
  return ({ id }, patchFor, message) =>
    attempt(() =>
      message
        ? writeUndoably(() => message, changePlan, id, patchFor)
        : write(changePlan, id, patchFor),
    );
}
