// Suggestions about when a bill comes, and whether it still does.
import { ALL_MONTHS, monthOf, monthsBetween } from '../../periods';
import { answerKey, wasAnswered } from '../answers';
import { fullHistory, regularHistory } from '../history';
import { hasMissedThreeSince } from '../outlook';
import { intervalOf, observedRhythm, sameMonths } from '../rhythm';
import { isLongSilent, isProven, lastKnownRunning, latestBilled } from '../schedule';

const billedIn = (billingMonths) => ({ settings: () => ({ billingMonths }) });
const STOP = { settings: () => ({ isStopped: true }) };

function suggestRhythm(category, schedule, calendar) {
  const rhythm = observedRhythm(category);
  if (!rhythm || sameMonths(rhythm.months, schedule.months)) return null;
  const { months, periods } = rhythm;
  // It takes proof to question the user's own choice.
  const isChosen = category.billingMonths !== null;
  if (wasAnswered(category, 'schedule', months) || (isChosen && !isProven(rhythm, calendar))) {
    return null;
  }
  return {
    kind: 'schedule',
    key: answerKey('schedule', months),
    evidence: { months, periods, interval: intervalOf(months), currentMonths: schedule.months },
    options: { rhythm: billedIn(months), keep: billedIn(schedule.months) },
    answer: 'rhythm',
  };
}

function suggestStop(category, schedule, calendar) {
  const { currentPeriod } = calendar;
  const latest = latestBilled(category);
  if (wasAnswered(category, 'stopped')) return null;
  if (!hasMissedThreeSince(lastKnownRunning(category), schedule, currentPeriod)) return null;
  const othersWentOn = monthsBetween(latest, calendar.latest);
  if (othersWentOn === 0 && !isLongSilent(category, calendar)) return null;

  const key = answerKey('stopped', currentPeriod);
  const isSingle = fullHistory(category).length === 1 && category.billingMonths === null;
  if (isSingle && othersWentOn > 0) {
    const months = [monthOf(latest)];
    return {
      kind: 'schedule',
      key,
      evidence: { months, periods: [latest], interval: 12, currentMonths: ALL_MONTHS },
      options: { rhythm: billedIn(months), stop: STOP, keep: billedIn(ALL_MONTHS) },
      answer: 'rhythm',
    };
  }
  // When every bill ends at about the same time, it is likelier that the records stopped.
  const isAlone = othersWentOn > 1 || monthsBetween(calendar.latest, currentPeriod) <= 3;
  return {
    kind: 'stopped',
    key,
    evidence: { latest, isAlone },
    options: { stop: STOP, keep: {} },
    answer: isAlone ? 'stop' : 'keep',
  };
}

export function suggestSchedule(category, schedule, calendar) {
  if (schedule.isStopped || regularHistory(category).length === 0) return null;
  return suggestRhythm(category, schedule, calendar) ?? suggestStop(category, schedule, calendar);
}
