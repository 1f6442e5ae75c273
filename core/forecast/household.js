// The forecast of a household, which is one profile's categories taken together.
import { sum } from '../exact';
import { withLazy } from '../remember';
import { combinedConfidence } from './confidence';
import { outlookFor } from './outlook';
import { calendarOf, scheduleOf } from './schedule';
import { suggestionsFor } from './suggestions';

export const sumOfForecasts = (forecasts) => sum(forecasts.map((each) => each.forecastMinor));

const totalOf = (period, forecasts) => ({
  period,
  forecastMinor: sumOfForecasts(forecasts),
  confidence: forecasts.length > 0 ? combinedConfidence(forecasts) : null,
});

/**
 * `entries` has a `{ category, outlook }` for each category that has bills, and `questions` every
 * open suggestion, worked out when first read.
 */
export function forecastHousehold(categories, currentPeriod) {
  const calendar = calendarOf(categories, currentPeriod);
  const entries = categories
    .filter(({ billCount }) => billCount > 0)
    .map((category) => ({
      category,
      outlook: outlookFor(category, scheduleOf(category, calendar), calendar),
    }));
  const due = entries.filter(({ outlook }) => outlook.isDue).map(({ outlook }) => outlook.forecast);
  return withLazy(
    { entries, calendar, total: totalOf(calendar.target, due) },
    { questions: () => entries.flatMap(({ category }) => suggestionsFor(category, calendar)) },
  );
}
