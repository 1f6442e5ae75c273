// Billing months: the calendar months in which a category is due. The user's own choice stands,
// and without one the app applies what the bills prove.
import { addMonths, ALL_MONTHS, laterOf, monthOf, monthsBetween, periodsFrom } from '../periods';
import { answering, answerKey, lastAnswered, wasAnswered } from './answers';
import { targetPeriod } from './forecast';
import { fullHistory } from './history';
import { fillsMostGaps, holdsForMost, observedRhythm } from './rhythm';

const SILENT_MONTHS_TO_STOP = 13;

/**
 * @typedef {object} Schedule
 * @property {number[]} months Its billing months, which a stopped bill keeps for when it resumes.
 * @property {boolean} isStopped
 * @property {boolean} isApplied Whether the app, and not the user, took it off "every month".
 */

/**
 * @typedef {object} Calendar What a household's categories say together.
 * @property {string} currentPeriod
 * @property {string | undefined} latest The latest month with any bill.
 * @property {string} target The month that is forecast.
 * @property {(period: string) => boolean} hasBills
 */

export const latestBilled = (category) => fullHistory(category).at(-1)?.period;

/** @returns {Calendar} */
export function calendarOf(categories, currentPeriod) {
  const latest = categories.map(latestBilled).filter(Boolean).sort().at(-1);
  return {
    currentPeriod,
    latest,
    target: targetPeriod(latest, currentPeriod),
    hasBills: (period) => categories.some(({ actuals }) => period in actuals),
  };
}

export const isDue = ({ months, isStopped }, period) =>
  !isStopped && months.includes(monthOf(period));

/** The first due month from `period` on, or undefined for a stopped bill. */
export const nextDuePeriod = (schedule, period) =>
  periodsFrom(period, 12).find((candidate) => isDue(schedule, candidate));

/** A gap in which other bills were entered is the bill's own, and not the user's absence. */
export const isProven = (rhythm, { hasBills }) => !rhythm.isHint && fillsMostGaps(rhythm, hasBills);

/** The last month in which the bill is known to have run: its latest bill, or the user's word. */
export const lastKnownRunning = (category) =>
  laterOf(latestBilled(category), lastAnswered(category, 'stopped'));

/** Whether 13 finished months have passed with no sign of the bill. */
export const isLongSilent = (category, { currentPeriod }) =>
  monthsBetween(lastKnownRunning(category), currentPeriod) > SILENT_MONTHS_TO_STOP;

function hasProvablyStopped(category, calendar) {
  if (wasAnswered(category, 'stopped') || !isLongSilent(category, calendar)) return false;
  const firstSilent = addMonths(lastKnownRunning(category), 1);
  return [firstSilent, addMonths(calendar.currentPeriod, -SILENT_MONTHS_TO_STOP)].some((first) =>
    holdsForMost(periodsFrom(first, SILENT_MONTHS_TO_STOP), calendar.hasBills),
  );
}

/** @returns {Schedule} */
export function scheduleOf(category, calendar) {
  const { billingMonths, isStopped } = category;
  if (billingMonths !== null || category.billCount === 0) {
    return { months: billingMonths ?? ALL_MONTHS, isStopped, isApplied: false };
  }
  const rhythm = observedRhythm(category);
  if (rhythm && isProven(rhythm, calendar)) {
    return { months: rhythm.months, isStopped, isApplied: !isStopped };
  }
  const isApplied =
    !isStopped && (!rhythm || rhythm.isHint) && hasProvablyStopped(category, calendar);
  return { months: ALL_MONTHS, isStopped: isStopped || isApplied, isApplied };
}

/** The settings of a bill that is running again, with the rhythm that it had. */
export const resuming = (category, currentPeriod) => ({
  isStopped: false,
  ...answering(category, answerKey('stopped', currentPeriod)),
});

/** The settings for billing months chosen by hand, or for null, to leave them to the bills. */
export function choosingMonths(category, months, currentPeriod) {
  const rhythm = months && observedRhythm(category);
  const overruled = rhythm ? answering(category, answerKey('schedule', rhythm.months)) : category;
  return { billingMonths: months, ...resuming(overruled, currentPeriod) };
}
