// Which reminders a household should have waiting. A moment is `{ period, day, hour }` on the
// phone's own clock, so the plan is the same in every time zone and on either side of summer time.
import { addMonths, periodsFrom } from '../periods';
import { daysIn, dueDayIn } from './dueDay';
import { awaitedIn, countBills, isMissing, isToCome, recentPeriods } from './overview';
import { fixedBillsToCome } from './usual';

const DAYS_BEFORE = 2;
const REMINDER_HOUR = 9;
const NUDGE = { day: 3, hour: 18 };
// iOS drops whatever is waiting beyond this many.
const MOST_PENDING = 64;
const MONTHS_AHEAD = 12;

const compare = (a, b) =>
  (a.period > b.period) - (a.period < b.period) || a.day - b.day || a.hour - b.hour;

function beforeDueDay(category, period) {
  const day = dueDayIn(category, period) - DAYS_BEFORE;
  if (day >= 1) return { period, day, hour: REMINDER_HOUR };
  const earlier = addMonths(period, -1);
  return { period: earlier, day: daysIn(earlier) + day, hour: REMINDER_HOUR };
}

/** One reminder for each due day of a month, however many bills share it. */
function dueReminders(entries, period) {
  const byDay = new Map();
  for (const entry of entries) {
    if (entry.category.dueDay === null || !isToCome(entry, period)) continue;
    const day = dueDayIn(entry.category, period);
    if (!byDay.has(day)) {
      byDay.set(day, { kind: 'due', at: beforeDueDay(entry.category, period), period, due: [] });
    }
    byDay.get(day).due.push(entry);
  }
  return [...byDay.values()];
}

/** Early in `period`, about the months before it, should no bill be entered until then. */
function nudgeIn(entries, period) {
  const missing = recentPeriods(period).flatMap((earlier) =>
    entries
      .filter((entry) => isMissing(entry, earlier, period, entries))
      .map(({ category }) => ({ period: earlier, fixed: fixedBillsToCome(category, earlier) })),
  );
  if (missing.length === 0) return [];
  const periods = [...new Set(missing.map((each) => each.period))];
  return { kind: 'nudge', at: { period, ...NUDGE }, count: countBills(missing), periods };
}

/**
 * The reminders after `now`, soonest first: `{ kind: 'due', at, bills }`, whose bills are `Awaited`,
 * and `{ kind: 'nudge', at, count, periods }`. `snapshots` are as `monthOverview` takes them.
 */
export function planReminders(entries, now, snapshots = {}) {
  const plan = [];
  for (const period of periodsFrom(now.period, MONTHS_AHEAD + 1)) {
    const planned = dueReminders(entries, period).concat(nudgeIn(entries, period));
    plan.push(...planned.filter(({ at }) => compare(at, now) > 0));
    if (plan.length >= MOST_PENDING) break;
  }
  return plan
    .sort((a, b) => compare(a.at, b.at))
    .slice(0, MOST_PENDING)
    .map(({ due, period, ...reminder }) => ({
      ...reminder,
      ...(due && {
        bills: due.map((entry) => awaitedIn(entry, period, snapshots[entry.category.id])),
      }),
    }));
}
