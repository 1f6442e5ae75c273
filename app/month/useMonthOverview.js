// This month's figures, kept current.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { monthOverview } from '@/core/month/overview';
import { monthPayments } from '@/core/month/payments';
import { readRecentSnapshots } from '@/storage/month';
import { openCurrentMonth } from '@/storage/snapshots';
import { useAttempt } from '@/hooks/useAction';

/** `monthOverview`, with `monthPayments` and the `snapshots`, which are undefined until read. */
export function useMonthOverview() {
  const { read } = useDatabase();
  const { profile, forecast, today } = useHousehold();
  const { data: snapshots } = useQuery({
    queryKey: ['recentSnapshots', profile.id],
    queryFn: () => read(readRecentSnapshots, profile.id),
  });
  return useMemo(
    () => ({
      ...monthOverview(forecast, snapshots),
      payments: monthPayments(forecast, profile, today, snapshots),
      snapshots,
    }),
    [forecast, profile, today, snapshots],
  );
}

/** Gives a snapshot to each of this month's expected amounts as it comes on show. */
export function useScoring({ toCome, period }) {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const shown = useRef([]);
  useEffect(() => {
    const keys = toCome.map(({ category }) => category.id + period);
    const isNew = keys.some((key) => !shown.current.includes(key));
    shown.current = keys;
    if (isNew) attempt(() => write(openCurrentMonth, toCome[0].category.profileId));
  }, [toCome, period, write, attempt]);
}
