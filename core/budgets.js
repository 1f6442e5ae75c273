// Budgets: a monthly limit against this month's bills and against the forecast.
import { sum } from './exact';
import { amountFault } from './money';

/** What is wrong with a limit in minor units, or null. */
export const limitFault = (minor) => (minor === 0 ? 'zero' : amountFault(minor));

/**
 * Where one budget stands; a null `categoryId` is the total. `overruns` has a
 * `{ basis, overMinor }` for each excess, with a basis of actual or forecast.
 */
export function budgetStanding(budget, forecast, currentPeriod) {
  const entries = forecast.entries.filter(
    ({ category }) => budget.categoryId === null || category.id === budget.categoryId,
  );
  const amounts = {
    actual: sum(entries.map(({ category }) => category.actuals[currentPeriod] ?? 0)),
    forecast: sum(
      entries.map(({ outlook }) => (outlook.isDue ? outlook.forecast.forecastMinor : 0)),
    ),
  };
  const overruns = Object.entries(amounts)
    .map(([basis, minor]) => ({ basis, overMinor: minor - budget.limitMinor }))
    .filter(({ overMinor }) => overMinor > 0);
  return { ...budget, spentMinor: amounts.actual, forecastMinor: amounts.forecast, overruns };
}

const largestExcess = ({ overruns }) => Math.max(...overruns.map(({ overMinor }) => overMinor));

/** The standings that are over their limit: the total, and then the furthest over. */
export const exceededBudgets = (standings) =>
  standings
    .filter(({ overruns }) => overruns.length > 0)
    .sort(
      (a, b) =>
        (b.categoryId === null) - (a.categoryId === null) || largestExcess(b) - largestExcess(a),
    );
