// A label that opens and closes more detail: a link, or with an `icon` a full row.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from './Button';
import { Fold } from './Fold';
import { ListRow } from './ListRow';

export function Disclosure({ startsOpen = false, children, ...props }) {
  const [open, setOpen] = useState(startsOpen);
  const chevron = open ? 'chevron-up' : 'chevron-down';
  const toggle = { ...props, repeats: true, 'aria-expanded': open, onPress: () => setOpen(!open) };
  return (
    <View>
      {props.icon ? (
        <ListRow end={chevron} {...toggle} />
      ) : (
        <Button kind="plain" small icon={chevron} {...toggle} />
      )}
      <Fold open={open} style={styles.detail}>
        {children}
      </Fold>
    </View>
  );
}

const styles = StyleSheet.create({ detail: { gap: space.sm, paddingVertical: space.sm } });
