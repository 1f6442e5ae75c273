// The settings of a category that take effect at a tap.
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { withoutPriceChange, withPriceChange } from '@/core/forecast/knowledge';
import { choosingHeating, choosingMethod } from '@/core/forecast/suggest/method';
import { changeCategorySettings } from '@/storage/settings';
import { useAttempt } from '@/hooks/useAction';
import { useOfferUndo } from '@/hooks/useOfferUndo';

export function useCategorySettings() {
  const { write } = useDatabase();
  const { t } = useText();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const change = ({ id }, settingsOf) =>
    attempt(() => write(changeCategorySettings, id, settingsOf));

  return {
    setMethod: (category, method) => change(category, (stored) => choosingMethod(stored, method)),
    setHeating: (category, heats) => change(category, (stored) => choosingHeating(stored, heats)),
    async removePriceChange(category, removed) {
      if (!(await change(category, (stored) => withoutPriceChange(stored, removed.period)))) return;
      offerUndo(t('billSettings.priceRemoved'), changeCategorySettings, category.id, (stored) => ({
        priceChanges: withPriceChange(stored, removed).priceChanges,
      }));
    },
  };
}
