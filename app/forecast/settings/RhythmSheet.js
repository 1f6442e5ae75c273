// How often a bill comes, whether it has stopped, and handing the choice back to its bills.
import { Button } from '@/components/Button';
import { RhythmField } from '@/components/fields/RhythmField';
import { Sheet } from '@/components/Sheet';
import { Hint, Text } from '@/components/Text';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { sameMonths } from '@/core/forecast/rhythm';
import { choosingMonths, latestBilled, resuming, scheduleOf } from '@/core/forecast/schedule';
import { useSettingsForm } from './useSettingsForm';
import { rhythmText } from '@/text/suggestions';
import { ofCategory } from '../ofCategory';

function RhythmForm({ category }) {
  const { forecast, currentPeriod } = useHousehold();
  const text = useText();
  const { t } = text;
  const schedule = scheduleOf(category, forecast.calendar);
  const form = useSettingsForm(category, { months: schedule.months });
  const { months } = form.values;
  const choose = (chosen) => form.store((stored) => choosingMonths(stored, chosen, currentPeriod));
  const title = text.name(category);

  if (schedule.isStopped) {
    const resume = () => form.store((stored) => resuming(stored, currentPeriod));
    return (
      <Sheet title={title} footer={<Button label={t('billSettings.resume')} onPress={resume} />}>
        <Text>{t(schedule.isApplied ? 'billSettings.stoppedByBills' : 'summary.stopped')}</Text>
        <Hint>{t('billSettings.resumesAs', { rhythm: rhythmText(months, text) })}</Hint>
      </Sheet>
    );
  }

  // Saving what the app filled in would turn its reading of the bills into the user's own choice.
  const save = () => (sameMonths(months, schedule.months) ? form.finish() : choose(months));
  return (
    <Sheet title={title} form={{ save }}>
      <RhythmField value={months} period={latestBilled(category)} onChange={form.set('months')} />
      <Hint>{t('billSettings.rhythmHint')}</Hint>
      {category.billingMonths !== null && (
        <Button kind="soft" label={t('billSettings.automatic')} onPress={() => choose(null)} />
      )}
      <Button
        kind="danger"
        icon="pause-circle-outline"
        label={t('billSettings.stop')}
        onPress={() => form.store(() => ({ isStopped: true }))}
      />
    </Sheet>
  );
}

export const RhythmSheet = ofCategory(RhythmForm);
