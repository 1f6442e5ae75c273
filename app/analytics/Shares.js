// Each category's share of a year, as a ring and in figures.
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Section } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { iconOf } from '@/constants/categoryIcons';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { sharesOf } from '@/core/analytics';

const MOST_SLICES = 7;
const RING = 170;
const SEE_THROUGH = { background: 'transparent', plotBackground: 'transparent' };

export function Shares({ figures }) {
  const text = useText();
  const { colors, inkOf } = useTheme();
  const slices = sharesOf(figures, MOST_SLICES).map(({ category, count, amountMinor, percent }) => {
    const color = category?.color ?? CATEGORY_COLORS.grey;
    return {
      key: category?.id ?? 'others',
      name: category ? text.name(category) : text.t('analytics.others', { count }),
      icon: category ? iconOf(category) : 'ellipsis-horizontal',
      color,
      ink: inkOf(color),
      amountMinor,
      percent,
    };
  });
  if (slices.length === 0) return null;

  return (
    <Section title={text.t('analytics.shares')} testID="analytics-shares">
      {slices.length > 1 && (
        <View style={styles.ring} aria-hidden>
          <DonutChart
            data={slices}
            valueKey="amountMinor"
            labelKey="key"
            colorKey="ink"
            width={RING}
            height={RING}
            theme={SEE_THROUGH}
            legend={false}
            sliceSeparator={{ color: colors.ground, width: 2 }}
          />
        </View>
      )}
      {slices.map((slice) => (
        <View key={slice.key} style={layout.row} accessible testID="share-row">
          <CategoryIcon category={slice} icon={slice.icon} size={32} />
          <View style={[layout.fill, layout.ends]}>
            <Text variant="small" style={layout.shrink}>
              {slice.name}
            </Text>
            <Text variant="label">{text.money(slice.amountMinor)}</Text>
          </View>
          <Text variant="small" tone="muted" style={styles.percent}>
            {slice.percent < 1 ? `<${text.percent(1)}` : text.percent(slice.percent, 0)}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  percent: { minWidth: 40, textAlign: 'right' },
});
