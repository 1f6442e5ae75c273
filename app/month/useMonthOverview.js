// This month's figures, kept current.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { monthOverview } from '@/core/month/overview';
import { readFixedBills, readRecentSnapshots } from '@/storage/month';
import { openCurrentMonth } from '@/storage/snapshots';
import { useAttempt } from '@/hooks/useAction';

/** `monthOverview`, with the `snapshots` that it rests on, which are undefined until read. */
export function useMonthOverview() {
  const { read } = useDatabase();
  const { profile, forecast, currentPeriod } = useHousehold();
  const { data: snapshots } = useQuery({
    queryKey: ['recentSnapshots', profile.id],
    queryFn: () => read(readRecentSnapshots, profile.id),
  });
  return useMemo(
    () => ({ ...monthOverview(forecast.entries, currentPeriod, snapshots), snapshots }),
    [forecast, currentPeriod, snapshots],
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

/** An awaited month's fixed bills, with their notes once those are read. */
export function useNotedBills({ category, period, fixed }) {
  const { read } = useDatabase();
  const { data } = useQuery({
    queryKey: ['fixedBills', category.id, period, fixed],
    queryFn: () => read(readFixedBills, category, period),
    placeholderData: keepPreviousData,
  });
  return data?.length === fixed.length ? data : fixed;
}
