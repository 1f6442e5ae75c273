// The toasts on show: one message at a time, and any number of offers to undo.
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useHousehold } from './household';

const MESSAGE_MS = 5000;
const QUESTION_MS = 12_000;
const UNDO_MS = 4000;

export const ToastActionsContext = createContext(null);
const ShownToastsContext = createContext(null);

/** `{ toasts, isOverSheet }`, oldest toast first. */
export const useShownToasts = () => use(ShownToastsContext);

let lastId = 0;

function createActions(setToasts, setSheetCount) {
  const keep = (isKept) =>
    setToasts((shown) => (shown.every(isKept) ? shown : shown.filter(isKept)));
  const hide = (id) => keep((toast) => toast.id !== id);
  const clearMessage = () => keep((toast) => toast.action);

  function show(toast, duration) {
    const id = ++lastId;
    clearMessage();
    setToasts((shown) => [...shown, { ...toast, id }]);
    setTimeout(hide, duration, id);
  }

  return {
    hide,
    clearMessage,
    /** A toast goes when the home is switched, unless it is about them all: `isForAllHomes`. */
    tell: (message, { isForAllHomes } = {}) => show({ message, isForAllHomes }, MESSAGE_MS),
    warn: (message) => show({ message, isError: true }, MESSAGE_MS),
    /** `action` is `{ label, onPress }`. */
    offerUndo: (message, action) => show({ message, action }, UNDO_MS),
    /** A question that can be ignored. Each of `answers` is like an `action`. */
    ask: (message, answers) => show({ message, answers }, QUESTION_MS),
    leaveHome: () => keep((toast) => toast.isForAllHomes),
    /** Moves toasts off the form until the returned function is called. */
    makeRoomForSheet() {
      setSheetCount((count) => count + 1);
      return () => setSheetCount((count) => count - 1);
    },
  };
}

export function ToastProvider({ children }) {
  const [toasts, setToasts] = useState([]);
  const [sheetCount, setSheetCount] = useState(0);
  const [actions] = useState(() => createActions(setToasts, setSheetCount));
  const homeId = useHousehold()?.profile.id;
  useEffect(() => actions.leaveHome, [actions, homeId]);

  const shown = useMemo(() => ({ toasts, isOverSheet: sheetCount > 0 }), [toasts, sheetCount]);
  return (
    <ToastActionsContext value={actions}>
      <ShownToastsContext value={shown}>{children}</ShownToastsContext>
    </ToastActionsContext>
  );
}
