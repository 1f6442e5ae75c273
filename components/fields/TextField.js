// A text input. Inside a FormScroll, it and the messages under it stay in view while it has focus.
import { use, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, space } from '@/constants/theme';
import { Field } from './Field';
import { RevealContext } from './FormScroll';

export function TextField({ label, error, onChange, style, children, ...props }) {
  const reveal = use(RevealContext);
  const field = useRef(null);
  return (
    <Field label={label} error={error} ref={field} collapsable={false} onLayout={() => reveal?.()}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onChangeText={onChange}
        onFocus={() => reveal?.(field)}
        onBlur={() => reveal?.(null)}
        style={[layout.input, props.multiline && styles.multiline, error && styles.invalid, style]}
        {...props}
      />
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
