// The day of the month on which a bill is due, or null, and whether it then pays itself.
import { useText } from '@/context/text';
import { LAST_DUE_DAY } from '@/core/days';
import { CheckField } from './CheckField';
import { SelectField } from './SelectField';

const DAYS = Array.from({ length: LAST_DUE_DAY }, (_, at) => at + 1);
const NONE = 'none';

export function DueDayField({ label, value, onChange, testID = 'due-day' }) {
  const { t, ordinal } = useText();
  const options = DAYS.map((day) => ({
    value: String(day),
    label: t(day === LAST_DUE_DAY ? 'month.lastDay' : 'month.dayOfMonth', { day: ordinal(day) }),
  }));
  return (
    <SelectField
      label={label ?? t('month.dueDay')}
      options={[{ value: NONE, label: t('month.noDueDay') }, ...options]}
      value={String(value ?? NONE)}
      onChange={(chosen) => onChange(chosen === NONE ? null : Number(chosen))}
      testID={testID}
    />
  );
}

export function PaysItselfField({ isBrief, ...field }) {
  const { t } = useText();
  return (
    <CheckField label={t('pay.paysItself')} hint={!isBrief && t('pay.paysItselfHint')} {...field} />
  );
}
