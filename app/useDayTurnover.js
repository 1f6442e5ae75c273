// Keeps due dates, forecasts and open snapshots in step with the calendar while the app runs.
import { useEffect, useEffectEvent } from 'react';
import { useDatabase } from '@/context/database';
import { watchCalendar } from '@/device/clock';
import { catchUp } from '@/storage/prepare';
import { useAttempt } from '@/hooks/useAction';

export function useDayTurnover() {
  const { write, reread } = useDatabase();
  const attempt = useAttempt();
  const refresh = useEffectEvent(async () => {
    // On a full disk the write fails, but the screens must still move on to the new day.
    if (!(await attempt(() => write(catchUp)))) await reread();
  });
  useEffect(() => watchCalendar(() => refresh()), []);
}
