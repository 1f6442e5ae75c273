// Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
import { Pressable, StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { guardSpot, isSecondTap } from '@/device/secondTap';

const TOGGLES = ['checkbox', 'switch'];

/**
 * A double tap counts once, and its second half reaches nothing else. A control that stays put and
 * is meant to be tapped again, such as a stepper, says so with `repeats`.
 */
export function Touchable({
  role = 'button',
  repeats = TOGGLES.includes(role),
  onPress,
  style,
  ...props
}) {
  function press(event) {
    if (isSecondTap(event?.nativeEvent)) return;
    if (!repeats) guardSpot(event?.nativeEvent);
    onPress?.();
  }

  // A browser presses only buttons with Space.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
