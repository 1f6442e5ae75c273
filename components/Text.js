// Text in one of the theme's type styles and colours.
import { StyleSheet, Text as NativeText } from 'react-native';
import { LARGEST_TEXT_SCALE, type } from '@/constants/theme';
import { useTheme } from '@/context/theme';

export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const { paint } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[styles.text, type[variant], { color: paint(tone) }, style]}
      {...props}
    />
  );
}

/** A small grey remark under or above what it describes. */
export const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

// Or one long word would push its row off a browser's screen, and a right-to-left name would
// stand apart from its icon.
const styles = StyleSheet.create({ text: { minWidth: 0, textAlign: 'left' } });
