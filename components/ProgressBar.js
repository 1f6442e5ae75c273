// A bar filled to `share`, from 0 to 1.
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/theme';

export function ProgressBar({ share, label, tone = 'progress' }) {
  const { paint } = useTheme();
  const styles = useStyles();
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
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: paint(tone) }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 10, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%' },
}));
