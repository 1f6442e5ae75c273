// The months that a category's chart shows.
import { addMonths, monthsBetween, periodsFrom } from '../periods';
import { actualIn, regularHistory } from './history';

const PAST_MONTHS = 24;
const GAP_MONTHS = 3;

/**
 * Up to 24 months and then the forecast, each `{ period, amountMinor, kind }`, with a null amount
 * for a month with no bill. `olderBaseline` lists the baseline's months that fall before them.
 */
export function chartMonths({ history, forecast }) {
  // Bills that ended long ago are still shown, with a short gap in place of the years since.
  const latest = history.at(-1).period;
  const skipsMonths = forecast !== null && monthsBetween(latest, forecast.period) > PAST_MONTHS;
  const end =
    forecast && !skipsMonths
      ? forecast.period
      : addMonths(latest, skipsMonths ? 1 + GAP_MONTHS : 1);
  const count = Math.min(PAST_MONTHS, monthsBetween(history[0].period, end));
  const baseline = forecast?.working.basis.map(({ period }) => period) ?? [];

  const months = periodsFrom(addMonths(end, -count), count).map((period) => ({
    period,
    amountMinor: actualIn(history, period)?.amountMinor ?? null,
    kind: baseline.includes(period) ? 'baseline' : 'billed',
  }));
  const olderBaseline = baseline.filter((period) => period < months[0].period);
  if (forecast) {
    months.push({
      period: forecast.period,
      amountMinor: forecast.forecastMinor,
      kind: 'projected',
    });
  }
  return { months, olderBaseline, skipsMonths };
}

/** Adds to each month what the user has said of it: its one-offs, a price change, a fresh start. */
export function withMarks(months, category) {
  const { actuals, withoutOneOffs, priceChanges, freshStart } = category;
  const hasStarted = freshStart !== null && regularHistory(category).at(-1)?.period >= freshStart;
  return months.map((month) => {
    const { period } = month;
    return {
      ...month,
      oneOffMinor: period in withoutOneOffs ? actuals[period] - (withoutOneOffs[period] ?? 0) : 0,
      priceChange: priceChanges.find((change) => change.period === period),
      isFreshStart: period === freshStart,
      isBeforeFreshStart: hasStarted && period < freshStart,
    };
  });
}
