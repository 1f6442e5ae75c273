// Running what the user asked for, with its failure shown once and a second tap ignored.
import { useCallback, useRef, useState } from 'react';
import { useText } from '@/context/text';
import { logError } from '@/device/log';
import { useToasts } from './useToasts';

async function succeeds(work, onFailure) {
  try {
    await work();
    return true;
  } catch (error) {
    logError(error);
    onFailure(error);
    return false;
  }
}

/** Returns `attempt(work)`, which shows a failure as a toast and says whether the work was done. */
export function useAttempt(fallback) {
  const toasts = useToasts();
  const text = useText();
  return useCallback(
    (work) => succeeds(work, (error) => toasts.warn(text.error(error, fallback))),
    [toasts, text, fallback],
  );
}

/**
 * `run(work)` is `attempt`, one at a time. With `inPlace` there is no toast: the screen shows
 * `failure`, which suits a message that takes time to read and act on.
 */
export function useAction(fallback, { inPlace } = {}) {
  const attempt = useAttempt(fallback);
  const text = useText();
  // State alone would let in a second tap that lands before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(work) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    await (inPlace ? succeeds(work, setError) : attempt(work));
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure: error && text.error(error, fallback) };
}
