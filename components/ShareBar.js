// One bar divided among `{ key, color, amountMinor }` shares. Without a `label` it is decoration.
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/theme';

// Past this many the gaps would outweigh the shares, so the rest are drawn as one.
const MOST_PARTS = 12;

export function ShareBar({ shares, label, height = 8 }) {
  const { colors, inkOf } = useTheme();
  const parts = shares.filter(({ amountMinor }) => amountMinor > 0);
  const totalOf = (some) => some.reduce((total, { amountMinor }) => total + amountMinor, 0);
  const whole = totalOf(parts);
  if (whole === 0) return null;

  const part = (key, backgroundColor, amountMinor) => (
    <View
      key={key}
      style={[styles.part, { backgroundColor, flexGrow: (100 * amountMinor) / whole }]}
    />
  );
  const reading = label
    ? { role: 'img', accessible: true, 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.bar, { height }]} testID="share-bar" {...reading}>
      {parts
        .slice(0, MOST_PARTS)
        .map(({ key, color, amountMinor }) => part(key, inkOf(color), amountMinor))}
      {parts.length > MOST_PARTS && part('rest', colors.muted, totalOf(parts.slice(MOST_PARTS)))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignSelf: 'stretch', gap: 2 },
  part: { minWidth: 3, borderRadius: 4 },
});
