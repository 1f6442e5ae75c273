// When a bill comes. What the user said stands, and without that the app applies what the bills prove.
import { memoizedPer } from '../memo';
import { addMonths, ALL_MONTHS, laterOf, monthsBetween, periodsFrom } from '../periods';
import { billedMonths, latestBilled } from './ledger';
import { fillsMostGaps, gapsOf, holdsForMost, rhythmAcross } from './rhythm';

const SILENT_MONTHS_TO_STOP = 13;
const ABSENCES_TO_BE_OCCASIONAL = 2;

export const shownRhythm = memoizedPer((category) =>
  rhythmAcross(billedMonths(category), category.freshStart),
);

/** The rhythm, if other bills came in its gaps. The gaps are then the bill's own. */
export function provenRhythm(category, { hasBills }) {
  const rhythm = shownRhythm(category);
  return rhythm && !rhythm.isHint && fillsMostGaps(rhythm, hasBills) ? rhythm : null;
}

/** The months after `first` and before `last`. */
export const periodsBetween = (first, last) =>
  periodsFrom(addMonths(first, 1), Math.max(0, monthsBetween(first, last) - 1));

/** The last month in which the bill is known to have run: its latest bill, or the user's word. */
export const lastKnownRunning = (category) =>
  laterOf(latestBilled(category), category.answers.stopped);

/** Whether 13 finished months have passed with no sign of the bill. */
export const isLongSilent = (category, { currentPeriod }) =>
  monthsBetween(lastKnownRunning(category), currentPeriod) > SILENT_MONTHS_TO_STOP;

function hasProvablyStopped(category, calendar) {
  if (!isLongSilent(category, calendar)) return false;
  const firstSilent = addMonths(lastKnownRunning(category), 1);
  return [firstSilent, addMonths(calendar.currentPeriod, -SILENT_MONTHS_TO_STOP)].some((first) =>
    holdsForMost(periodsFrom(first, SILENT_MONTHS_TO_STOP), calendar.hasBills),
  );
}

const cameTwiceRunning = memoizedPer((category) => gapsOf(billedMonths(category)).includes(1));

/** Never billed two months running, and at some time absent for two while other bills came. */
export function comesNowAndThen(category, { currentPeriod, hasBills }) {
  if (cameTwiceRunning(category)) return false;
  return billedMonths(category).some(
    (period, at, all) =>
      periodsBetween(period, all[at + 1] ?? currentPeriod).filter(hasBills).length >=
      ABSENCES_TO_BE_OCCASIONAL,
  );
}

// The specification's forecast is kept where it has good reason to expect a bill.
const keepsItsForecast = (category, { target }) =>
  category.isDefault || billedMonths(category).includes(addMonths(target, -12));

function kindShown(category, calendar) {
  const isOccasional =
    category.kind === null &&
    comesNowAndThen(category, calendar) &&
    !keepsItsForecast(category, calendar);
  if (isOccasional) return 'occasional';
  return hasProvablyStopped(category, calendar) ? 'stopped' : 'varies';
}

/** `{ kind, months, isApplied }`. The last is whether the app, and not the user, took it off monthly. */
export function timingOf(category, calendar) {
  const isLeftToBills = category.billingMonths === null && billedMonths(category).length > 0;
  const rhythm = isLeftToBills ? provenRhythm(category, calendar) : null;
  const months = category.billingMonths ?? rhythm?.months ?? ALL_MONTHS;
  const said = category.kind ?? 'varies';
  if (said !== 'varies' || !isLeftToBills) return { kind: said, months, isApplied: false };

  const kind = rhythm ? 'varies' : kindShown(category, calendar);
  return { kind, months, isApplied: rhythm !== null || kind !== 'varies' };
}
