// A label that opens and closes more detail.
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

export function Disclosure({ label, children }) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Button
        kind="plain"
        small
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </View>
  );
}
