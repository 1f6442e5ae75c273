// The next twelve months of the active home, or of all the homes that can be added to it.
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { forecastHousehold } from '@/core/forecast/household';
import { homesCountedWith, yearAhead } from '@/core/forecast/yearAhead';
import { readHome } from '@/storage/ledgers';
import { useWhileInView } from '@/hooks/useWhileInView';

async function readHomes(db, ids) {
  const homes = [];
  for (const id of ids) homes.push(await readHome(db, id));
  return homes;
}

export function useYearAhead() {
  const { read } = useDatabase();
  const { profile, profiles, forecast, currentPeriod } = useWhileInView(useHousehold());
  const [wantsAll, setWantsAll] = useState(false);
  const homes = homesCountedWith(profile, profiles);
  const ids = homes.map(({ id }) => id);
  const isAll = wantsAll && homes.length > 1;
  const { data } = useQuery({
    queryKey: ['homes', ids],
    queryFn: () => read(readHomes, ids),
    enabled: isAll,
    // Categories keep their identity, and with it what the engine has worked out.
    structuralSharing: false,
  });
  const together = isAll ? data : undefined;

  const forecasts = useMemo(
    () =>
      together?.map(({ profile: home, categories }) => ({
        home,
        forecast: forecastHousehold(categories, currentPeriod, home),
      })),
    [together, currentPeriod],
  );
  const year = useMemo(() => {
    const entries = forecasts?.flatMap((each) => each.forecast.entries);
    return yearAhead(entries ?? forecast.entries, forecast.calendar);
  }, [forecasts, forecast]);

  return { year, homes, forecasts, isAll, setWantsAll };
}
