// A text input. Inside a FormScroll, it and the messages under it stay in view while it has focus.
import { use, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Field } from './Field';
import { RevealContext } from './FormScroll';
import { useInputStyles } from './inputStyles';

export function TextField({ label, error, onChange, style, children, ...props }) {
  const input = useInputStyles();
  const { colors } = useTheme();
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
        style={[input.box, props.multiline && styles.multiline, error && input.invalid, style]}
        {...props}
      />
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
});
