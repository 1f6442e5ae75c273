// Keeps forecasts and open snapshots in step with the calendar while the app runs.
import { useEffect, useEffectEvent } from 'react';
import { useDatabase } from '@/context/database';
import { watchCalendar } from '@/device/clock';
import { refreshEverySnapshot } from '@/storage/snapshots';
import { useAttempt } from '@/hooks/useAction';

export function useMonthTurnover() {
  const { write, reread } = useDatabase();
  const attempt = useAttempt();
  const refresh = useEffectEvent(async () => {
    // On a full disk the write fails, but the screens must still move on to the new month.
    if (!(await attempt(() => write(refreshEverySnapshot)))) await reread();
  });
  useEffect(() => watchCalendar(() => refresh()), []);
}
