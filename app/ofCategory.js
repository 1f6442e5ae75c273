// For a page or sheet about one category, which another tab can delete or switch away from.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHousehold } from '@/context/household';
import { planOf } from '@/core/plan/plan';

/**
 * Gives `Page` the route's `category`, that one's `plan`, its `outlook` if it has bills or lines, and
 * the `line` if the route names one. Leaves once what it needs is gone.
 */
export const ofCategory = (Page, { needsOutlook } = {}) =>
  function OfCategory({ route: { params }, navigation }) {
    const { categoriesById, forecast } = useHousehold();
    const isFocused = useIsFocused();
    const category = categoriesById.get(params.categoryId);
    const outlook = forecast.entries.find((entry) => entry.category === category)?.outlook;
    const plan = category && planOf(category, forecast.calendar);
    const line =
      plan?.kind === 'fixed' ? plan.lines.find(({ id }) => id === params.lineId) : undefined;
    const isGone = !(needsOutlook ? outlook : category) || Boolean(params.lineId && !line);
    useEffect(() => {
      if (isGone && isFocused) navigation.goBack();
    }, [isGone, isFocused, navigation]);
    if (isGone) return null;
    return <Page {...{ category, plan, line, outlook, navigation }} />;
  };
