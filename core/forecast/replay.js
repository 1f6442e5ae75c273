// The replay forecasts past months from the months before them.
import { sum } from '../exact';
import { figureBy } from './forecast';
import { monthsBefore } from './past';

const REPLAYED_MONTHS = 24;

export const missOf = ({ actualMinor, forecastMinor }) => Math.abs(actualMinor - forecastMinor);
export const totalMiss = (months) => sum(months.map(missOf));
export const totalBilled = (months) => sum(months.map((month) => month.actualMinor));

/**
 * `{ period, forecastMinor, actualMinor, way }` for the last months before `period`, oldest first.
 * A fixed bill has none, since its lines were written with those months in view.
 */
export function replay(plan, method, period, count = REPLAYED_MONTHS) {
  if (plan.kind === 'fixed') return [];
  return monthsBefore(plan, period)
    .slice(1)
    .slice(-count)
    .map((month) => {
      const { minor, way } = figureBy(plan, method, month.period);
      return { period: month.period, forecastMinor: minor, actualMinor: month.amountMinor, way };
    });
}
