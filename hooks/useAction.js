// Running what the user asked for, with its failure shown and a second tap ignored.
import { useCallback, useRef, useState } from 'react';
import { useText } from '@/context/text';
import { logError } from '@/device/log';
import { useToasts } from './useToasts';

/** Returns `attempt(work)`, which shows a failure as a toast and says whether the work was done. */
export function useAttempt(fallback) {
  const toasts = useToasts();
  const text = useText();
  return useCallback(
    async (work) => {
      try {
        await work();
        return true;
      } catch (error) {
        logError(error);
        toasts.warn(text.error(error, fallback));
        return false;
      }
    },
    [toasts, text, fallback],
  );
}

/** `run(work)` is `attempt`, one at a time, and keeps the last failure's message in `failure`. */
export function useAction(fallback) {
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
    await attempt(() =>
      work().catch((thrown) => {
        setError(thrown);
        throw thrown;
      }),
    );
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure: error && text.error(error, fallback) };
}
