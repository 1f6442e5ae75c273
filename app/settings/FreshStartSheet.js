// Sets or removes a fresh start for every category of a home.
import { Button } from '@/components/Button';
import { PeriodField } from '@/components/fields/PeriodField';
import { Sheet } from '@/components/Sheet';
import { Hint } from '@/components/Text';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { homeFreshStart } from '@/core/homeSettings';
import { addMonths } from '@/core/periods';
import { useSheetForm } from '@/hooks/useSheetForm';
import { changeHomeSettings } from '@/storage/settings';

const MONTHS_AHEAD = 12;

export function FreshStartSheet() {
  const household = useHousehold();
  const { profile, currentPeriod } = household;
  const { write } = useDatabase();
  const { t } = useText();
  const present = homeFreshStart(household);
  const form = useSheetForm({ period: present?.period ?? currentPeriod });

  const store = (freshStart) => () =>
    form.run(async () => {
      await write(changeHomeSettings, profile.id, () => ({ freshStart }));
      form.finish();
    });

  return (
    <Sheet title={t('homeSettings.freshStart')} form={{ save: store(form.values.period) }}>
      <Hint>{t('homeSettings.freshStartHint')}</Hint>
      <PeriodField
        value={form.values.period}
        latest={addMonths(currentPeriod, MONTHS_AHEAD)}
        onChange={form.set('period')}
      />
      {present && (
        <Button kind="danger" label={t('homeSettings.removeFreshStart')} onPress={store(null)} />
      )}
    </Sheet>
  );
}
