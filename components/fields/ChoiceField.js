// One of a few `{ value, label }` options, as chips.
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { Chip } from '../Chip';
import { Hint } from '../Text';
import { Field } from './Field';

export const choiceChips = (options, value, onChange, style) =>
  options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      ground={option.ground}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
      style={style}
    />
  ));

/** The chips alone, with a `label` that only a screen reader gives. `inPairs` is two to a row. */
export const Choices = ({ label, options, value, onChange, inPairs }) => (
  <View role="radiogroup" aria-label={label} style={layout.wrap}>
    {choiceChips(options, value, onChange, inPairs && styles.half)}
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

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });
