// Chooses the forecast method of a whole home, later categories included.
import { Sheet } from '@/components/Sheet';
import { Hint } from '@/components/Text';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { homeMethod } from '@/core/homeSettings';
import { forecastWithMethod } from '@/core/questions/effects';
import { useSheetForm } from '@/hooks/useSheetForm';
import { setHomeMethod } from '@/storage/plans';
import { MethodChoices } from '../plan/MethodChoices';

export function MethodSheet() {
  const household = useHousehold();
  const { write } = useDatabase();
  const { t } = useText();
  const form = useSheetForm({ method: homeMethod(household).method });
  const { method } = form.values;

  const { categories, forecast } = household;
  const amountWith = (name) =>
    forecastWithMethod(categories, name, forecast.calendar).total.forecastMinor;

  async function save() {
    if (method) await write(setHomeMethod, household.profile.id, method);
    form.finish();
  }

  return (
    <Sheet title={t('homeSettings.method')} form={{ save: () => form.run(save) }}>
      <MethodChoices value={method} amountWith={amountWith} onChange={form.set('method')} />
      <Hint>{t('homeSettings.methodHint')}</Hint>
    </Sheet>
  );
}
