// Making a file and sharing it, with each stage drawn before the work that holds up the thread.
import { useState } from 'react';
import { nextPaint } from '@/device/clock';
import { useAction } from '@/hooks/useAction';

/** `share(job)` calls `job(onStage)`, and `stage` is the last that it reported. */
export function useSharing() {
  const { run, busy } = useAction('exportScreen.failed');
  const [stage, setStage] = useState(null);
  function onStage(next) {
    setStage(next);
    return nextPaint();
  }
  const share = (job) => run(() => job(onStage).finally(() => setStage(null)));
  return { share, busy, stage };
}
