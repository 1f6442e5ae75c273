// Keeps forecasts and open snapshots in step with the calendar while the app runs.
import { useEffect, useEffectEvent } from 'react';
import { useDatabase } from '@/context/database';
import { watchCalendar } from '@/device/clock';
import { refreshEverySnapshot } from '@/storage/snapshots';
import { useAttempt } from './useAction';

export function useMonthTurnover() {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const refresh = useEffectEvent(() => attempt(() => write(refreshEverySnapshot)));
  useEffect(() => watchCalendar(() => refresh()), []);
}
