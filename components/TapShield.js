// Takes the second tap of a double tap, so that it never acts on what the first one brought up.
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANYWHERE, guardedSpot, onGuardChange, REACH } from '@/device/secondTap';

export function TapShield() {
  const spot = useSyncExternalStore(onGuardChange, guardedSpot);
  if (!spot) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      // In a browser, the field that the first tap focused keeps the focus.
      onMouseDown={(event) => event.preventDefault()}
      style={
        spot === ANYWHERE
          ? StyleSheet.absoluteFill
          : [styles.patch, { left: spot.x - REACH, top: spot.y - REACH }]
      }
    />
  );
}

const styles = StyleSheet.create({
  patch: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
