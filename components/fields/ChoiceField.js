// One of a few `{ value, label }` options, as chips.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { Chip } from '../Chip';
import { Hint } from '../Text';
import { Field } from './Field';

export const choiceChips = (options, value, onChange) =>
  options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      ground={option.ground}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

/** The chips alone, with a `label` that only a screen reader gives. */
export const Choices = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={layout.wrap}>
    {choiceChips(options, value, onChange)}
  </View>
);

export function ChoiceField({ hint, ...choice }) {
  return (
    <Field label={choice.label}>
      <Choices {...choice} />
      {hint && <Hint>{hint}</Hint>}
    </Field>
  );
}
