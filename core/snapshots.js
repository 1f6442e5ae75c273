// What a category's open snapshots should hold. Frozen ones are never part of the answer.
import { forecastFor } from './forecast/forecast';
import { isDue, nextDuePeriod } from './plan/plan';

/**
 * The snapshots to `create` and to `update`, and the ids to `remove`. `stored` holds the open ones
 * and any frozen ones from the current month on. The `cause` is that 'bills' changed, that a
 * 'setting' did, or that this month's expected amounts are 'showing'.
 */
export function snapshotChanges(plan, stored, { target, currentPeriod }, cause) {
  function figuresFor(period) {
    const forecast = forecastFor(plan, period, target);
    if (!forecast) return null;
    const { forecastMinor, confidence, method, trendPct } = forecast;
    return { period, forecastMinor, confidence, method, trendPct, dormant: !isDue(plan, period) };
  }

  const awaitsBill = isDue(plan, currentPeriod) && !(currentPeriod in plan.category.actuals);
  const create = [cause !== 'bills' && awaitsBill && currentPeriod, nextDuePeriod(plan, target)]
    .filter((period) => period && !stored.some((snapshot) => snapshot.period === period))
    .flatMap((period) => figuresFor(period) ?? []);

  const changes = { create, update: [], remove: [] };
  for (const open of stored.filter(({ frozen, sealed }) => !frozen && !sealed)) {
    const figures = figuresFor(open.period);
    if (figures && Object.keys(figures).every((name) => figures[name] === open[name])) continue;
    const isHindsight = cause === 'setting' && open.period < currentPeriod;
    if (isHindsight) changes.update.push({ id: open.id, sealed: true });
    else if (figures) changes.update.push({ id: open.id, ...figures });
    else changes.remove.push(open.id);
  }
  return changes;
}
