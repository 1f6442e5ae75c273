// The toasts on show: one message at a time, and any number of offers to undo.
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useHousehold } from './household';

const MESSAGE_MS = 5000;
const QUESTION_MS = 12_000;
const UNDO_MS = 4000;

export const ToastActionsContext = createContext(null);
const ShownToastsContext = createContext(null);

/** `{ toasts, over }`, oldest toast first. They are `over` a 'sheet', 'rows' or a 'screen'. */
export const useShownToasts = () => use(ShownToastsContext);

let lastId = 0;

function createActions(setToasts, setCounts) {
  const keep = (isKept) =>
    setToasts((shown) => (shown.every(isKept) ? shown : shown.filter(isKept)));
  const hide = (id) => keep((toast) => toast.id !== id);
  let offersTimer;
  const clearMessage = () => keep((toast) => toast.action);

  // Offers lapse together, so that one which waits behind newer ones can still be reached.
  function keepOffersOpen() {
    clearTimeout(offersTimer);
    offersTimer = setTimeout(keep, UNDO_MS, (toast) => !toast.action);
  }

  function show(toast, duration) {
    const id = ++lastId;
    clearMessage();
    setToasts((shown) => [...shown, { ...toast, id }]);
    if (toast.action) keepOffersOpen();
    else setTimeout(hide, duration, id);
  }

  const makeRoomFor = (what) => () => {
    const count = (step) => setCounts((counts) => ({ ...counts, [what]: counts[what] + step }));
    count(1);
    return () => count(-1);
  };

  return {
    /** Takes away a toast whose button has been pressed. */
    dismiss(id) {
      hide(id);
      keepOffersOpen();
    },
    clearMessage,
    /** A toast goes when the home is switched, unless it is about them all: `isForAllHomes`. */
    tell: (message, { isForAllHomes } = {}) => show({ message, isForAllHomes }, MESSAGE_MS),
    warn: (message) => show({ message, isError: true }, MESSAGE_MS),
    /** `action` is `{ label, onPress }`. */
    offerUndo: (message, action) => show({ message, action }),
    /** A question that can be ignored. Each of `answers` is like an `action`. */
    ask: (message, answers) => show({ message, answers }, QUESTION_MS),
    leaveHome: () => keep((toast) => toast.isForAllHomes),
    /** Moves toasts off the form until the returned function is called. */
    makeRoomForSheet: makeRoomFor('sheet'),
    /** The same, off the buttons at the ends of a list's rows. */
    makeRoomForRows: makeRoomFor('rows'),
  };
}

export function ToastProvider({ children }) {
  const [toasts, setToasts] = useState([]);
  const [counts, setCounts] = useState({ sheet: 0, rows: 0 });
  const [actions] = useState(() => createActions(setToasts, setCounts));
  const homeId = useHousehold()?.profile.id;
  useEffect(() => actions.leaveHome, [actions, homeId]);

  const over = ['sheet', 'rows'].find((what) => counts[what] > 0) ?? 'screen';
  const shown = useMemo(() => ({ toasts, over }), [toasts, over]);
  return (
    <ToastActionsContext value={actions}>
      <ShownToastsContext value={shown}>{children}</ShownToastsContext>
    </ToastActionsContext>
  );
}
