// What a home's categories say together, and the home itself.
import { addMonths, laterOf } from '../periods';
import { fullHistory } from './ledger';

/**
 * @typedef {object} Calendar
 * @property {import('./ledger').Category[]} categories
 * @property {string} currentPeriod
 * @property {string | undefined} latest The latest month with any bill.
 * @property {string} target The month that is forecast: the one after both of those.
 * @property {(period: string) => boolean} hasBills A month with none only shows that the user was
 *   away, so it is no evidence about any bill.
 * @property {number} inflationBasisPoints
 */

/** @returns {Calendar} */
export function calendarOf(categories, currentPeriod, { inflationBasisPoints } = {}) {
  const latest = categories
    .flatMap((category) => fullHistory(category).at(-1)?.period ?? [])
    .sort()
    .at(-1);
  return {
    categories,
    currentPeriod,
    latest,
    target: addMonths(laterOf(currentPeriod, latest), 1),
    hasBills: (period) => categories.some(({ actuals }) => period in actuals),
    inflationBasisPoints: inflationBasisPoints ?? 0,
  };
}
