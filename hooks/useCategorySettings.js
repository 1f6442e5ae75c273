// Changing how a category is forecast, by hand.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { choosingMonths, resuming } from '@/core/forecast/schedule';
import { choosingMethod } from '@/core/forecast/suggest/method';
import { changeCategorySettings } from '@/storage/settings';
import { useAttempt } from './useAction';

export function useCategorySettings() {
  const { write } = useDatabase();
  const { currentPeriod } = useHousehold();
  const attempt = useAttempt();
  const change = ({ id }, settingsOf) =>
    attempt(() => write(changeCategorySettings, id, settingsOf));

  return {
    setMethod: (category, method) => change(category, (stored) => choosingMethod(stored, method)),
    setMonths: (category, months) =>
      change(category, (stored) => choosingMonths(stored, months, currentPeriod)),
    stop: (category) => change(category, () => ({ isStopped: true })),
    resume: (category) => change(category, (stored) => resuming(stored, currentPeriod)),
  };
}
