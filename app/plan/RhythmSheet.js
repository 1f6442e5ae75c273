// How often a varying bill comes, and handing that choice back to its bills.
import { Button } from '@/components/Button';
import { RhythmField } from '@/components/fields/RhythmField';
import { Sheet } from '@/components/Sheet';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { latestBilled } from '@/core/plan/ledger';
import { patchForMonths } from '@/core/plan/patches';
import { ofCategory } from '../ofCategory';
import { usePlanForm } from './usePlanForm';

function RhythmForm({ category, plan }) {
  const text = useText();
  const { t } = text;
  const form = usePlanForm(category, { months: plan.months });
  const { months } = form.values;
  const choose = (chosen) => form.store((stored) => patchForMonths(stored, chosen));
  // Saving what the app filled in would turn its reading of the bills into the user's own choice.
  const save = () =>
    plan.isApplied && months === form.saved.months ? form.finish() : choose(months);
  return (
    <Sheet title={text.name(category)} form={{ save }}>
      <RhythmField value={months} period={latestBilled(category)} onChange={form.set('months')} />
      <Hint>{t('about.rhythmHint')}</Hint>
      {category.billingMonths !== null && (
        <Button kind="soft" label={t('about.automatic')} onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}

export const RhythmSheet = ofCategory(RhythmForm);
