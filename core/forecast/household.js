// The forecast of a household, which is one profile's categories taken together.
import { sum } from '../exact';
import { withLazy } from '../memo';
import { calendarOf } from '../plan/calendar';
import { planOf } from '../plan/plan';
import { questionFor } from '../questions';
import { combinedConfidence } from './confidence';
import { outlookFor } from './outlook';
import { rangeOfTotal } from './range';

export const sumOfForecasts = (forecasts) => sum(forecasts.map((each) => each.forecastMinor));

const totalOf = (period, forecasts) => ({
  period,
  forecastMinor: sumOfForecasts(forecasts),
  confidence: forecasts.length > 0 ? combinedConfidence(forecasts) : null,
});

export const isInUse = ({ billCount, kind, lines }) =>
  billCount > 0 || (kind === 'fixed' && lines.length > 0);

/**
 * `entries` has a `{ category, plan, outlook }` for each category that has bills or lines. The
 * total's `range` and the open `questions` are worked out when first read.
 */
export function forecastHousehold(categories, currentPeriod, profile) {
  const calendar = calendarOf(categories, currentPeriod, profile);
  const entries = categories.filter(isInUse).map((category) => {
    const plan = planOf(category, calendar);
    return { category, plan, outlook: outlookFor(plan, calendar.target) };
  });
  const due = entries.map(({ outlook }) => outlook).filter(({ isDue }) => isDue);
  const total = totalOf(
    calendar.target,
    due.map(({ forecast }) => forecast),
  );
  return withLazy(
    { entries, calendar, total },
    {
      range: () => rangeOfTotal(due),
      questions: () => entries.flatMap(({ plan }) => questionFor(plan, calendar) ?? []),
    },
  );
}
