// A chart's key: `{ key, label, sample }` items, where a sample is SVG in a square of LEGEND_SIZE.
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { Text } from '../Text';

export const LEGEND_SIZE = 12;

export const swatch = (fill) => (
  <Rect width={LEGEND_SIZE} height={LEGEND_SIZE} rx={3} fill={fill} />
);

export const Legend = ({ items }) => (
  <View style={styles.legend}>
    {items.map(({ key, label, sample }) => (
      <View key={key} style={styles.item}>
        <Svg width={LEGEND_SIZE} height={LEGEND_SIZE} aria-hidden>
          {sample}
        </Svg>
        <Text variant="caption" tone="muted" style={layout.shrink}>
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
