// Settings that a category's own bills argue for. None changes anything until it is accepted.
import { addMonths } from '../periods';
import { replay, totalBilled, totalMiss } from './replay';
import { isDue, observedSchedule, sameMonths } from './schedule';

export const SUGGESTION_KINDS = ['schedule', 'stopped', 'recent'];

const COMPARED_MONTHS = { least: 6, most: 12 };
const MIN_BILLS_TO_STOP = 3;
const MISSED_MONTHS_TO_STOP = 3;

/** The evidence for following recent bills, or null if it would not clearly have helped. */
export function caseForRecent(history) {
  const [standard, recent] = [false, true].map((followsRecent) =>
    replay(history, followsRecent, COMPARED_MONTHS.most),
  );
  const [standardMiss, recentMiss] = [totalMiss(standard), totalMiss(recent)];
  const billedMinor = totalBilled(standard);
  const helps =
    standard.length >= COMPARED_MONTHS.least &&
    recentMiss * 5 < standardMiss * 4 &&
    (standardMiss - recentMiss) * 50 > billedMinor;
  return helps ? { count: standard.length, standardMiss, recentMiss, billedMinor } : null;
}

function looksStopped({ billCount, billingMonths }, latest, { currentPeriod, billedPeriods }) {
  if (billCount < MIN_BILLS_TO_STOP) return false;
  let missed = 0;
  for (let at = addMonths(latest, 1); at < currentPeriod; at = addMonths(at, 1)) {
    if (isDue(billingMonths, at)) missed = billedPeriods.has(at) ? missed + 1 : 0;
    if (missed === MISSED_MONTHS_TO_STOP) return true;
  }
  return false;
}

/** Each suggestion is `{ kind, change }` with its evidence. `change` is what accepting it sets. */
export function suggestionsFor(category, { history, recentEvidence }, household) {
  if (category.billingMonths.length === 0) return [];

  const suggestions = [];
  const isOpen = (kind) => !category.dismissed.includes(kind);
  const schedule = observedSchedule(history);
  const latest = history.at(-1).period;
  if (isOpen('schedule') && schedule && !sameMonths(schedule, category.billingMonths)) {
    suggestions.push({ kind: 'schedule', change: { billingMonths: schedule } });
  } else if (isOpen('stopped') && looksStopped(category, latest, household)) {
    suggestions.push({ kind: 'stopped', change: { billingMonths: [] }, latest });
  }
  if (isOpen('recent') && recentEvidence && !category.followsRecent) {
    suggestions.push({ kind: 'recent', change: { followsRecent: true }, ...recentEvidence });
  }
  return suggestions;
}
