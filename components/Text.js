// Text in one of the theme's type styles and colours.
import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, type } from '@/constants/theme';

export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  return (
    <NativeText style={[styles.text, type[variant], { color: colors[tone] }, style]} {...props} />
  );
}

/** A small grey remark under or above what it describes. */
export const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

// Without this, a browser lets one long word push its row off the screen.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
