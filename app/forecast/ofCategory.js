// For a page or sheet about one category, which another tab can delete or switch away from.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHousehold } from '@/context/household';

/** Gives `Page` the route's `category` and, if it has bills, its `outlook`. Leaves once it is gone. */
export const ofCategory = (Page, { needsBills } = {}) =>
  function OfCategory({ route, navigation }) {
    const { categoriesById, forecast } = useHousehold();
    const isFocused = useIsFocused();
    const category = categoriesById.get(route.params.categoryId);
    const outlook = forecast.entries.find((entry) => entry.category === category)?.outlook;
    const isGone = !(needsBills ? outlook : category);
    useEffect(() => {
      if (isGone && isFocused) navigation.goBack();
    }, [isGone, isFocused, navigation]);
    return isGone ? null : <Page {...{ category, outlook, navigation }} />;
  };
