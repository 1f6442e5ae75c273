// For a page or sheet about one category, which another tab can delete or switch away from.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHousehold } from '@/context/household';
import { planOf } from '@/core/plan/plan';

/**
 * Gives `Page` the route's parameters with its `category`, that one's `plan` and, if it has bills or
 * lines, its `outlook`. Leaves once what it needs is gone.
 */
export const ofCategory = (Page, { needsOutlook } = {}) =>
  function OfCategory({ route: { params }, navigation }) {
    const { categoriesById, forecast } = useHousehold();
    const isFocused = useIsFocused();
    const category = categoriesById.get(params.categoryId);
    const outlook = forecast.entries.find((entry) => entry.category === category)?.outlook;
    const isGone = !(needsOutlook ? outlook : category);
    useEffect(() => {
      if (isGone && isFocused) navigation.goBack();
    }, [isGone, isFocused, navigation]);
    if (isGone) return null;
    const plan = planOf(category, forecast.calendar);
    return <Page {...params} {...{ category, plan, outlook, navigation }} />;
  };
