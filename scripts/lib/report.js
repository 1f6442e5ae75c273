// One category's results in the flat form that the forecast command prints.

export function reportOf({ history, forecast, projection, range, backtest }) {
  const { working, ...figures } = forecast ?? {};
  return {
    actuals: Object.fromEntries(history.map(({ period, amountMinor }) => [period, amountMinor])),
    forecast: forecast && figures,
    projectionMinor: projection.map((month) => month.forecastMinor),
    range: range && { lowMinor: range.lowMinor, highMinor: range.highMinor },
    backtestScore: backtest?.score ?? null,
  };
}
