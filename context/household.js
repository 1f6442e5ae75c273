// The active profile with its categories, budgets and forecast, kept current for every screen.
import { keepPreviousData, replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { forecastHousehold } from '@/core/forecast/household';
import { readHousehold } from '@/storage/household';
import { HOUSEHOLD_QUERY, useDatabase } from './database';
import { usePreferences } from './preferences';
import { TextProvider } from './text';

const HouseholdContext = createContext(null);

export const useHousehold = () => use(HouseholdContext);

// Categories are passed on as they are, since what the engine has worked out is kept with them.
function keepUnchanged(old, { categories, ...rest }) {
  const { categories: oldCategories, ...oldRest } = old ?? {};
  const areSame =
    oldCategories?.length === categories.length &&
    categories.every((category, at) => category === oldCategories[at]);
  const shared = replaceEqualDeep(oldRest, rest);
  if (areSame && shared === oldRest) return old;
  return { ...shared, categories: areSame ? oldCategories : categories };
}

export function HouseholdProvider({ children }) {
  const { read } = useDatabase();
  const { activeProfileId, language } = usePreferences();
  const { data } = useQuery({
    queryKey: [HOUSEHOLD_QUERY, activeProfileId],
    queryFn: () => read(readHousehold, activeProfileId),
    placeholderData: keepPreviousData,
    structuralSharing: keepUnchanged,
  });

  const household = useMemo(() => {
    if (!data) return null;
    const forecast = forecastHousehold(data.categories, data.currentPeriod, data.profile);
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
