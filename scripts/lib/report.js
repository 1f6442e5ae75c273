// One category's results in the flat form that the forecast command prints.
import { forecastFor } from '@/core/forecast/forecast';
import { observedSchedule } from '@/core/forecast/schedule';

export function reportOf({ history, forecast, projection, range, backtest, recentEvidence }) {
  const { working, ...figures } = forecast;
  return {
    actuals: Object.fromEntries(history.map(({ period, amountMinor }) => [period, amountMinor])),
    forecast: figures,
    projectionMinor: projection.map((month) => month.forecastMinor),
    range: range && { lowMinor: range.lowMinor, highMinor: range.highMinor },
    backtestScore: backtest?.score ?? null,
    recentMinor: forecastFor(history, forecast.period, true).forecastMinor,
    suggestsRecent: recentEvidence !== null,
    suggestedMonths: observedSchedule(history),
  };
}
