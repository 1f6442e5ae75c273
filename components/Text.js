// Text in one of the theme's type styles and colours.
import { StyleSheet, Text as NativeText } from 'react-native';
import { type } from '@/constants/theme';
import { useTheme } from '@/context/theme';

export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const { paint } = useTheme();
  return (
    <NativeText style={[styles.text, type[variant], { color: paint(tone) }, style]} {...props} />
  );
}

/** A small grey remark under or above what it describes. */
export const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

// Without this, a browser lets one long word push its row off the screen.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
