// What a category's open snapshots should hold. Frozen ones are never part of the answer.
import { forecastFor } from './forecast/forecast';
import { toHistory } from './forecast/history';
import { isDue } from './forecast/schedule';

export const SNAPSHOT_METHODS = ['seasonal', 'weighted3', 'recent'];

/** The target's snapshot to `create` (or null), those to `update`, and the ids to `remove`. */
export function planSnapshots({ actuals, snapshots, billingMonths, followsRecent }, target) {
  const history = toHistory(actuals);

  function figuresFor(period) {
    const forecast = isDue(billingMonths, period) && forecastFor(history, period, followsRecent);
    if (!forecast) return null;
    const { forecastMinor, confidence, method, trendPct } = forecast;
    return { period, forecastMinor, confidence, method, trendPct };
  }

  const hasTarget = snapshots.some(({ period }) => period === target);
  const plan = { create: hasTarget ? null : figuresFor(target), update: [], remove: [] };
  for (const open of snapshots.filter(({ frozen }) => !frozen)) {
    const figures = figuresFor(open.period);
    if (!figures) plan.remove.push(open.id);
    else if (Object.keys(figures).some((name) => figures[name] !== open[name])) {
      plan.update.push({ id: open.id, ...figures });
    }
  }
  return plan;
}
