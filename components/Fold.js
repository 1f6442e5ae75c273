// Content that grows open and shrinks shut. While shut it is not drawn at all.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';

const GROWING = { transitionProperty: 'height', transitionDuration: MOTION_MS };

function MovingFold({ open, style, children }) {
  // Null until a fold that starts open has been measured.
  const [height, setHeight] = useState(open ? null : 0);
  const isShut = !open && height === 0;

  useEffect(() => {
    if (open || isShut) return;
    const timer = setTimeout(setHeight, MOTION_MS, 0);
    return () => clearTimeout(timer);
  }, [open, isShut]);

  // A browser measures a covered screen as zero.
  const measure = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);

  if (isShut) return null;
  return (
    <Animated.View style={[styles.window, GROWING, { height: open ? (height ?? 'auto') : 0 }]}>
      <View style={[height !== null && styles.unbounded, style]} onLayout={measure}>
        {children}
      </View>
    </Animated.View>
  );
}

export function Fold(props) {
  const isStill = useReducedMotion();
  if (!isStill) return <MovingFold {...props} />;
  return props.open && <View style={props.style}>{props.children}</View>;
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  unbounded: { position: 'absolute', top: 0, left: 0, right: 0 },
});
