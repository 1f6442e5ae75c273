// The months that a category's chart shows.
import { sum } from '../exact';
import { addMonths, monthsBetween, periodsFrom } from '../periods';
import { oneOffsIn } from '../plan/ledger';
import { stepsUpTo } from '../plan/lines';
import { changesOf } from '../plan/plan';
import { actualIn, amountsOf } from './history';
import { historyOf } from './past';

const PAST_MONTHS = 24;
const GAP_MONTHS = 3;

/**
 * Up to 24 months and then the forecast, each `{ period, amountMinor, kind }`, with a null amount
 * for a month with no bill. `olderBaseline` lists the baseline's months that fall before them.
 */
export function chartMonths({ history, forecast }) {
  const projected = forecast
    ? [{ period: forecast.period, amountMinor: forecast.forecastMinor, kind: 'projected' }]
    : [];
  if (history.length === 0) return { months: projected, olderBaseline: [], skipsMonths: false };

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
  return { months: months.concat(projected), olderBaseline, skipsMonths };
}

/** The price changes that begin in `period`. Those of a fixed bill have their `line`. */
export function priceChangesIn(plan, period) {
  const changes =
    plan.kind === 'fixed'
      ? plan.lines.flatMap((line) =>
          stepsUpTo(line, period)
            .slice(1)
            .map((step) => ({ ...step, line })),
        )
      : changesOf(plan, period);
  return changes.filter((change) => change.period === period);
}

/** Adds to each month what the user has said of it: its one-offs, price changes, a fresh start. */
export function withMarks(months, plan) {
  const { freshStart } = plan.category;
  const hasStarted = freshStart !== null && historyOf(plan).at(-1)?.period >= freshStart;
  return months.map((month) => {
    const { period } = month;
    return {
      ...month,
      oneOffMinor: sum(amountsOf(oneOffsIn(plan.category, period))),
      priceChanges: priceChangesIn(plan, period),
      isFreshStart: period === freshStart,
      isBeforeFreshStart: hasStarted && period < freshStart,
    };
  });
}
