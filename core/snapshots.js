// What a category's open snapshots should hold. Frozen ones are never part of the answer.
import { forecastFor } from './forecast/forecast';
import { isDue, nextDuePeriod, scheduleOf } from './forecast/schedule';

/**
 * The snapshots to `create` and to `update`, and the ids to `remove`. `stored` holds the open ones
 * and any frozen ones from the current month on.
 */
export function planSnapshots(category, stored, calendar, opensCurrentMonth) {
  const { target, currentPeriod } = calendar;
  const schedule = scheduleOf(category, calendar);

  function figuresFor(period) {
    const forecast = forecastFor(category, period, target);
    if (!forecast) return null;
    const { forecastMinor, confidence, method, trendPct } = forecast;
    return {
      period,
      forecastMinor,
      confidence,
      method,
      trendPct,
      dormant: !isDue(schedule, period),
    };
  }

  const awaitsBill = isDue(schedule, currentPeriod) && !(currentPeriod in category.actuals);
  const create = [opensCurrentMonth && awaitsBill && currentPeriod, nextDuePeriod(schedule, target)]
    .filter((period) => period && !stored.some((snapshot) => snapshot.period === period))
    .flatMap((period) => figuresFor(period) ?? []);

  const plan = { create, update: [], remove: [] };
  for (const open of stored.filter(({ frozen }) => !frozen)) {
    const figures = figuresFor(open.period);
    if (!figures) plan.remove.push(open.id);
    else if (Object.keys(figures).some((name) => figures[name] !== open[name])) {
      plan.update.push({ id: open.id, ...figures });
    }
  }
  return plan;
}
