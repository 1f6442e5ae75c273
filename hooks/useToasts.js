// The app's toasts: one message at a time, and any number of offers to undo.
import { useMemo } from 'react';
import { useToast } from 'react-native-toast-notifications';

const MESSAGE_MS = 5000;
const UNDO_MS = 4000;

let shownMessageId = null;

export function useToasts() {
  const toast = useToast();
  return useMemo(() => {
    function clearMessage() {
      if (shownMessageId) toast.hide(shownMessageId);
      shownMessageId = null;
    }
    function show(message, type) {
      clearMessage();
      shownMessageId = toast.show(message, { type, duration: MESSAGE_MS });
    }
    return {
      clearMessage,
      tell: (message) => show(message, 'normal'),
      warn: (message) => show(message, 'danger'),
      offerUndo(message, action) {
        clearMessage();
        toast.show(message, { duration: UNDO_MS, data: action });
      },
    };
  }, [toast]);
}
