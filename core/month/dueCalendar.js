// The coming due dates as a calendar's events.
import { periodOf } from '../days';
import { periodsFrom } from '../periods';
import { datedIn } from './dues';

const MONTHS_AHEAD = 12;

/**
 * Each coming `Due`, and then an `{ id, date, isCancelled }` for each of the events `sent` before
 * that is no longer due, since a calendar keeps an event until it is told otherwise.
 */
export function calendarEvents({ entries }, today, saved, sent = []) {
  const isComing = ({ date }) => date >= today;
  const dues = periodsFrom(periodOf(today), MONTHS_AHEAD + 1)
    .flatMap((period) => datedIn(entries, period, saved))
    .filter(isComing);
  const ids = new Set(dues.map(({ id }) => id));
  const gone = sent.filter((event) => isComing(event) && !ids.has(event.id));
  return [...dues, ...gone.map((event) => ({ ...event, isCancelled: true }))];
}
