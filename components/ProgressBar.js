// A bar filled to `share`, from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';

export function ProgressBar({ share, label, tone = 'action' }) {
  const percent = Math.round(100 * Math.min(1, share));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%' },
});
