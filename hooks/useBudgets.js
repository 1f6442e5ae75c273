// Where each budget stands. Without Pro the budgets are kept, but raise no alert.
import { useMemo } from 'react';
import { useHousehold } from '@/context/household';
import { usePro } from '@/context/pro';
import { budgetStanding } from '@/core/budgets';

/** Standings by category id, with the total's under null. */
export function useBudgets() {
  const { budgets, forecast, currentPeriod } = useHousehold();
  const { isPro } = usePro();
  return useMemo(() => {
    const standings = isPro
      ? budgets.map((each) => budgetStanding(each, forecast, currentPeriod))
      : [];
    return new Map(standings.map((standing) => [standing.categoryId, standing]));
  }, [isPro, budgets, forecast, currentPeriod]);
}
