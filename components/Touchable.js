// Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
import { Pressable, StyleSheet } from 'react-native';
import { size } from '@/constants/theme';

export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
