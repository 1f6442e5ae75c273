// The day on which a line comes every week or two.
import { useText } from '@/context/text';
import { DAYS_IN_WEEK, daysEvery, toDate, weekdayOf } from '@/core/days';
import { dayText } from '@/text/month';
import { SelectField } from './SelectField';

/** The month's first week or two hold every day that such a line can fall on. */
export function WeekdayField({ weekly, period, onChange }) {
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
