// One calendar month, from 1 to 12, or none yet.
import { useText } from '@/context/text';
import { Field } from './Field';
import { MonthGrid } from './MonthGrid';

export function MonthField({ label, value, error, onChange }) {
  const text = useText();
  const chipFor = (month) => ({
    role: 'radio',
    'aria-label': text.monthName(month),
    selected: month === value,
    onPress: () => onChange(month),
  });
  return (
    <Field label={label} error={error}>
      <MonthGrid role="radiogroup" aria-label={label} chipFor={chipFor} />
    </Field>
  );
}
