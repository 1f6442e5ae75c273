// A profile's categories taken together: the target month, the totals and what is still to enter.
import { sum } from '../exact';
import { periodsFrom } from '../periods';
import { combinedConfidence } from './confidence';
import { targetPeriod } from './forecast';
import { outlookFor } from './outlook';
import { isDue } from './schedule';
import { suggestionsFor } from './suggestions';

export const sumOfForecasts = (forecasts) => sum(forecasts.map((each) => each.forecastMinor));

const totalOf = (period, forecasts) => ({
  period,
  forecastMinor: sumOfForecasts(forecasts),
  confidence: forecasts.length > 0 ? combinedConfidence(forecasts) : null,
});

/** `entries` has one `{ category, outlook, suggestions }` for each category that has bills. */
export function forecastHousehold(categories, currentPeriod, outlookOf = outlookFor) {
  const billedPeriods = new Set(categories.flatMap(({ actuals }) => Object.keys(actuals)));
  const target = targetPeriod([...billedPeriods].sort().at(-1), currentPeriod);
  const entries = categories.flatMap((category) => {
    const outlook = outlookOf(category, target);
    if (!outlook) return [];
    const suggestions = suggestionsFor(category, outlook, { currentPeriod, billedPeriods });
    return { category, outlook, suggestions };
  });

  const due = entries.filter(({ outlook }) => outlook.isDue).map(({ outlook }) => outlook.forecast);
  const stillToEnter = entries
    .map(({ category }) => category)
    .filter((each) => isDue(each.billingMonths, currentPeriod) && !(currentPeriod in each.actuals));
  return { entries, total: totalOf(target, due), stillToEnter };
}

/** The twelve months from the target on, with every category summed. */
export function projectHousehold({ entries, total }) {
  const projected = entries.flatMap(({ outlook }) => outlook.projection);
  return periodsFrom(total.period, 12).flatMap((period) => {
    const due = projected.filter((month) => month.period === period);
    return due.length > 0 ? totalOf(period, due) : [];
  });
}
