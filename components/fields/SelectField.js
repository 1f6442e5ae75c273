// The platform's picker, for one of many `{ value, label }` options with string values.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

// On iOS the picker is a tall wheel, so it stays folded behind a row until it is wanted.
function FoldedWheel({ label, chosen, children }) {
  const [open, setOpen] = useState(false);
  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }
  return (
    <>
      <Touchable
        aria-label={`${label}, ${chosen}`}
        aria-expanded={open}
        onPress={toggle}
        style={[layout.input, layout.row]}
      >
        <Text numberOfLines={1} style={layout.fill}>
          {chosen}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {open && children}
    </>
  );
}

export function SelectField({ label, options, value, onChange, testID }) {
  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      style={Platform.OS === 'web' && layout.input}
      testID={testID}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field label={label}>
      {Platform.select({
        ios: (
          <FoldedWheel label={label} chosen={chosen}>
            {picker}
          </FoldedWheel>
        ),
        android: <View style={[layout.input, styles.flush]}>{picker}</View>,
        web: picker,
      })}
    </Field>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
