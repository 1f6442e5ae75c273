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

export function ChoiceField({ label, options, value, onChange, hint }) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {choiceChips(options, value, onChange)}
      </View>
      {hint && <Hint>{hint}</Hint>}
    </Field>
  );
}
