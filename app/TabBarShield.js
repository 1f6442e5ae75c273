// Save and Done sit where the tab bar is. This takes the second tap of a double tap on them.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

export function TabBarShield({ height }) {
  const [isUp, setIsUp] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(setIsUp, DOUBLE_TAP_MS, false);
      return () => {
        clearTimeout(timer);
        setIsUp(true);
      };
    }, []),
  );
  return isUp && <View collapsable={false} style={[styles.shield, { height }]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
