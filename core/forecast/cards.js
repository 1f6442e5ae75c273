// The order of the Forecast tab's cards, and the months in a card's small chart.
import { amountsOf } from './history';
import { historyOf } from './past';

const amountOf = ({ outlook }) => outlook.forecast?.forecastMinor ?? 0;

/** `due` is largest first. `resting` is soonest first, and ends with those that have no forecast. */
export function cardOrder(entries) {
  const bySize = [...entries].sort((a, b) => amountOf(b) - amountOf(a));
  const periodOf = ({ outlook }) => outlook.forecast.period;
  const later = bySize
    .filter(({ outlook }) => outlook.forecast && !outlook.isDue)
    .sort((a, b) => Number(periodOf(a) > periodOf(b)) - Number(periodOf(a) < periodOf(b)));
  return {
    due: bySize.filter(({ outlook }) => outlook.isDue),
    resting: [...later, ...bySize.filter(({ outlook }) => !outlook.forecast)],
  };
}

/** The last billed months without their one-offs, which would flatten the rest. */
export const recentAmounts = (plan, count) => amountsOf(historyOf(plan).slice(-count));
