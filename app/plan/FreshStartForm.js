// The sheet that sets or removes a fresh start, and that sheet for a single category.
import { Button } from '@/components/Button';
import { PeriodField } from '@/components/fields/PeriodField';
import { Sheet } from '@/components/Sheet';
import { Hint } from '@/components/Text';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { addMonths } from '@/core/periods';
import { useSheetForm } from '@/hooks/useSheetForm';
import { changePlan } from '@/storage/plans';
import { ofCategory } from '../ofCategory';

const MONTHS_AHEAD = 12;

/** `job` changes the plans of the category or home with this `id`. */
export function FreshStartForm({ present, hint, job, id }) {
  const { currentPeriod } = useHousehold();
  const { write } = useDatabase();
  const { t } = useText();
  const form = useSheetForm({ period: present ?? currentPeriod });
  const store = (freshStart) => () =>
    form.run(() => write(job, id, () => ({ freshStart })).then(form.finish));

  return (
    <Sheet title={t('homeSettings.freshStart')} form={{ save: store(form.values.period) }}>
      <Hint>{hint}</Hint>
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

export const CategoryFreshStartSheet = ofCategory(function OwnFreshStart({ category }) {
  const text = useText();
  return (
    <FreshStartForm
      present={category.freshStart}
      hint={text.t('about.freshStartHint', { name: text.name(category) })}
      job={changePlan}
      id={category.id}
    />
  );
});
