// The months that a category's chart shows.
import { addMonths, monthsBetween, periodsFrom } from '../periods';
import { actualIn } from './history';

const PAST_MONTHS = 24;

/**
 * Up to 24 months and then the forecast, each `{ period, amountMinor, kind }`, with a null amount
 * for a month with no bill. `olderBaseline` lists the baseline's months that fall before them.
 */
export function chartMonths({ history, forecast }) {
  const afterLatest = addMonths(history.at(-1).period, 1);
  // Bills that ended long ago are still shown, rather than two years of gaps.
  const isRecent = forecast && monthsBetween(afterLatest, forecast.period) < PAST_MONTHS;
  const end = isRecent ? forecast.period : afterLatest;
  const count = Math.min(PAST_MONTHS, monthsBetween(history[0].period, end));
  const baseline = forecast?.working.standard.baseline.months.map(({ period }) => period) ?? [];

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
  return { months, olderBaseline };
}
