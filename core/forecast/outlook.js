// Everything the engine derives from one plan. All but the forecast waits until it is read.
import { accuracyOf, scoreOf } from '../accuracy';
import { memoizedPer, withLazy } from '../memo';
import { fullHistory } from '../plan/ledger';
import { nextDuePeriod } from '../plan/plan';
import { caveatsOf } from './caveats';
import { forecastFor } from './forecast';
import { project } from './projection';
import { isGiven, likelyRange } from './range';
import { replay } from './replay';

/**
 * @typedef {object} Outlook
 * @property {import('./history').Month[]} history Every billed month, one-offs included. A fixed
 *   bill may have none.
 * @property {object | null} forecast For the next due month from the target on. Null for a bill that
 *   is stopped, comes now and then, or has only one-offs.
 * @property {boolean} isDue Whether that month is the target, so that it counts in the total.
 * @property {object | null} range
 * @property {object[]} projection
 * @property {object[]} replayed
 * @property {{ score: number, count: number } | null} backtest
 * @property {{ score: number, count: number } | null} accuracy
 * @property {string[]} caveats
 */

/** @type {(plan: object, target: string) => Outlook} */
export const outlookFor = memoizedPer((plan, target) => {
  const duePeriod = nextDuePeriod(plan, target);
  const forecast = duePeriod ? forecastFor(plan, duePeriod, target) : null;
  const outlook = {
    history: fullHistory(plan.category),
    forecast,
    isDue: forecast?.period === target,
  };
  return withLazy(outlook, {
    replayed: () => replay(plan, plan.method, target),
    range: () =>
      forecast && !isGiven(forecast) ? likelyRange(forecast.working, outlook.replayed) : null,
    projection: () => project(plan, target),
    backtest: () => scoreOf(outlook.replayed),
    accuracy: () => accuracyOf(plan),
    caveats: () => (forecast ? caveatsOf(plan, forecast, target) : []),
  });
});
