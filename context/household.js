// The active profile with its categories, budgets and forecast, kept current for every screen.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { forecastHousehold } from '@/core/forecast/household';
import { outlookFor } from '@/core/forecast/outlook';
import { readHousehold } from '@/storage/household';
import { HOUSEHOLD_QUERY, useDatabase } from './database';
import { usePreferences } from './preferences';
import { TextProvider } from './text';

const HouseholdContext = createContext(null);

export const useHousehold = () => use(HouseholdContext);

// A category that a write left alone keeps its identity, so only the changed one is recomputed.
const outlooks = new WeakMap();

function rememberedOutlook(category, target) {
  if (outlooks.get(category)?.target !== target) {
    outlooks.set(category, { target, outlook: outlookFor(category, target) });
  }
  return outlooks.get(category).outlook;
}

export function HouseholdProvider({ children }) {
  const { read } = useDatabase();
  const { activeProfileId, language } = usePreferences();
  const { data } = useQuery({
    queryKey: [HOUSEHOLD_QUERY, activeProfileId],
    queryFn: () => read(readHousehold, activeProfileId),
    placeholderData: keepPreviousData,
  });

  const household = useMemo(() => {
    if (!data) return null;
    const forecast = forecastHousehold(data.categories, data.currentPeriod, rememberedOutlook);
    const categoriesById = new Map(data.categories.map((category) => [category.id, category]));
    return { ...data, forecast, categoriesById };
  }, [data]);

  if (!household) return null;
  return (
    <HouseholdContext value={household}>
      <TextProvider language={language} currency={household.profile.currency}>
        {children}
      </TextProvider>
    </HouseholdContext>
  );
}
