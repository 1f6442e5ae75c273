// One line of a fixed bill: its name, its amount, when it comes, and its price changes.
import { Button } from '@/components/Button';
import { AmountField } from '@/components/fields/AmountField';
import { DueDayField } from '@/components/fields/DueDayField';
import { RhythmField } from '@/components/fields/RhythmField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { useText } from '@/context/text';
import { DAYS_IN_WEEK, daysEvery, toDate, weekdayOf } from '@/core/days';
import { dayText } from '@/text/month';
import { partName } from '@/text/plan';
import { ofCategory } from '../ofCategory';
import { PriceChanges } from './PriceChanges';
import { useLineForm } from './useLineForm';

/** The month's first week or two hold every day that such a line can fall on. */
function WeekdayField({ weekly, period, onChange }) {
  const text = useText();
  const interval = weekly.weeks * DAYS_IN_WEEK;
  const options = Array.from({ length: interval }, (_, at) => {
    const value = toDate(period, at + 1);
    const weekday = text.weekdayName(weekdayOf(value));
    const label = weekly.weeks === 1 ? weekday : `${weekday}, ${dayText(period, at + 1, text)}`;
    return { value, label };
  });
  return (
    <SelectField
      label={text.t(weekly.weeks === 1 ? 'month.dueDay' : 'line.dueOn')}
      options={options}
      value={toDate(period, daysEvery(interval, weekly.date, period)[0])}
      onChange={(date) => onChange({ ...weekly, date })}
      testID="line-weekday"
    />
  );
}

function LineForm({ plan, line }) {
  const text = useText();
  const { t } = text;
  const form = useLineForm(plan, line);
  const { name, months, weekly, dueDay } = form.values;
  return (
    <Sheet
      title={line ? partName(plan.category, line, text) : t('line.add')}
      form={form}
      saveTestID="line-save"
      secondAction={
        line && (
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={form.remove}
          />
        )
      }
    >
      <AmountField
        label={t('line.amount', { period: text.period(form.period) })}
        value={form.amount}
        minor={form.minor}
        error={form.amountError}
        onChange={form.set('typed')}
        autoFocus={!line}
        testID="line-amount"
      />
      <TextField
        label={t('line.name')}
        value={name}
        error={form.nameError}
        onChange={form.set('name')}
      />
      <RhythmField
        value={months}
        onChange={form.set('months')}
        weeks={weekly?.weeks}
        onWeeks={form.setWeeks}
      />
      {weekly ? (
        <WeekdayField weekly={weekly} period={plan.currentPeriod} onChange={form.set('weekly')} />
      ) : (
        <DueDayField value={dueDay} onChange={form.set('dueDay')} />
      )}
      {line && <PriceChanges plan={plan} line={line} />}
    </Sheet>
  );
}

export const LineSheet = ofCategory(LineForm);
