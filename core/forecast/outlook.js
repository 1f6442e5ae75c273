// Everything the engine derives from one category's actuals and settings.
import { frozenResults, scoreOf } from '../accuracy';
import { ALL_MONTHS } from '../periods';
import { forecastFor } from './forecast';
import { toHistory } from './history';
import { project } from './projection';
import { likelyRange, replay } from './replay';
import { nextDuePeriod } from './schedule';
import { caseForRecent } from './suggestions';

export const DEFAULT_SETTINGS = { billingMonths: ALL_MONTHS, followsRecent: false, dismissed: [] };

/**
 * Null for a category with no bills. `forecast` is for its next due month from `target` on, so
 * it counts in the total only when `isDue`, and is null for a stopped bill.
 */
export function outlookFor(category, target) {
  const { actuals, snapshots, billingMonths, followsRecent } = category;
  const history = toHistory(actuals);
  if (history.length === 0) return null;

  const duePeriod = nextDuePeriod(billingMonths, target);
  const forecast = duePeriod ? forecastFor(history, duePeriod, followsRecent) : null;
  const replayed = replay(history, followsRecent);
  return {
    history,
    forecast,
    isDue: duePeriod === target,
    range: forecast && likelyRange(forecast.forecastMinor, replayed),
    projection: project(history, target, category),
    replayed,
    backtest: scoreOf(replayed),
    accuracy: scoreOf(frozenResults(snapshots, actuals)),
    recentEvidence: caseForRecent(history),
  };
}
