// Everything the engine derives from one category. All but the forecast waits until it is read.
import { accuracyOf, scoreOf } from '../accuracy';
import { addMonths } from '../periods';
import { rememberedPer, withLazy } from '../remember';
import { forecastFor } from './forecast';
import { fullHistory } from './history';
import { project } from './projection';
import { likelyRange, replay } from './replay';
import { isDue, nextDuePeriod } from './schedule';
import { isWinter, knowsSeasons } from './seasons';
import { probablyHeats } from './unusual';

const MISSED_TO_BE_STALE = 3;

/**
 * @typedef {object} Outlook
 * @property {import('./history').Month[]} history Every billed month, one-offs included.
 * @property {import('./schedule').Schedule} schedule
 * @property {object | null} forecast For the next due month from the target on. Null for a stopped
 *   bill, and for one that has only one-offs.
 * @property {boolean} isDue Whether that month is the target, so that it counts in the total.
 * @property {object | null} range
 * @property {object[]} projection
 * @property {object[]} replayed
 * @property {{ score: number, count: number } | null} backtest
 * @property {{ score: number, count: number } | null} accuracy
 * @property {('noWinter' | 'oldBills')[]} caveats Why the forecast may be far off.
 */

/** Whether three due months in a row, all of them over, have followed `period`. */
export function hasMissedThreeSince(period, schedule, currentPeriod) {
  let due = period;
  for (let missed = 0; missed < MISSED_TO_BE_STALE && due < currentPeriod; missed += 1) {
    due = nextDuePeriod(schedule, addMonths(due, 1));
  }
  return due < currentPeriod;
}

function caveatsOf(category, schedule, { working: { past, price } }, currentPeriod) {
  if (price) return [];
  const lacksWinter =
    probablyHeats(category) && !knowsSeasons(past.months) && !past.months.some(isWinter);
  const isOld = hasMissedThreeSince(past.latest.period, schedule, currentPeriod);
  return [...(lacksWinter ? ['noWinter'] : []), ...(isOld ? ['oldBills'] : [])];
}

function outlookOf(category, schedule, { target, currentPeriod }) {
  const duePeriod = nextDuePeriod(schedule, target);
  const forecast = duePeriod ? forecastFor(category, duePeriod, target) : null;
  const outlook = {
    history: fullHistory(category),
    schedule,
    forecast,
    isDue: forecast !== null && isDue(schedule, target),
  };
  return withLazy(outlook, {
    replayed: () => replay(category, category.method, target),
    range: () =>
      forecast && !forecast.working.price
        ? likelyRange(forecast.forecastMinor, outlook.replayed)
        : null,
    projection: () => project(category, schedule, target),
    backtest: () => scoreOf(outlook.replayed),
    accuracy: () => accuracyOf(category, currentPeriod),
    caveats: () => (forecast ? caveatsOf(category, schedule, forecast, currentPeriod) : []),
  });
}

/**
 * The same object comes back for as long as nothing that it rests on has changed.
 * @type {(category: object, schedule: object, calendar: object) => Outlook}
 */
export const outlookFor = rememberedPer(outlookOf, (schedule, { target, currentPeriod }) =>
  [schedule.months, schedule.isStopped, schedule.isApplied, target, currentPeriod].join(' '),
);
