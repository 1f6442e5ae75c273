// What Pro unlocks. The features that are charts are shown as small ones, from made-up figures.
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Tile } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { ShareBar } from '@/components/ShareBar';
import { Text } from '@/components/Text';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';

const { blue, green, orange, purple, red } = CATEGORY_COLORS;
const HEIGHT = 56;

const HEATING = [28, 24, 16, 9, 4, 2, 2, 2, 4, 10, 19, 26];
const SHARES = [
  { key: 'flame', color: purple, amountMinor: 38 },
  { key: 'flash', color: orange, amountMinor: 29 },
  { key: 'water', color: blue, amountMinor: 19 },
  { key: 'wifi', color: green, amountMinor: 14 },
];

function YearAhead() {
  const { inkOf } = useTheme();
  const part = (color, height) => <View style={{ height, backgroundColor: inkOf(color) }} />;
  return (
    <View style={styles.columns}>
      {HEATING.map((height, month) => (
        <View key={month} style={styles.column}>
          {month % 3 === 1 && part(blue, 8)}
          {part(purple, height)}
          {part(orange, 10)}
          {part(red, 12)}
        </View>
      ))}
    </View>
  );
}

const Shares = () => (
  <View style={layout.close}>
    <View style={styles.icons}>
      {SHARES.map((share) => (
        <CategoryIcon key={share.key} category={share} icon={share.key} size={24} />
      ))}
    </View>
    <ShareBar shares={SHARES} height={14} />
  </View>
);

function Scores() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={HEIGHT} viewBox="0 0 120 56" preserveAspectRatio="none">
      <Polyline
        points="3,48 22,36 41,40 60,22 79,25 98,13 117,9"
        fill="none"
        stroke={colors.link}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const Budgets = () => (
  <View style={layout.close}>
    <ProgressBar share={0.45} />
    <ProgressBar share={0.75} />
    <ProgressBar share={1} tone="danger" />
  </View>
);

const PICTURED = { projection: YearAhead, analytics: Shares, accuracy: Scores, budgets: Budgets };
const LISTED = { export: 'share-outline', backup: 'archive-outline', profiles: 'home-outline' };

export function ProFeatures() {
  const { t } = useText();
  return (
    <>
      <View style={layout.tiles} testID="pro-preview">
        {Object.entries(PICTURED).map(([feature, Picture]) => (
          <Tile key={feature}>
            <View style={styles.picture} aria-hidden>
              <Picture />
            </View>
            <Text variant="label">{t(`pro.features.${feature}`)}</Text>
          </Tile>
        ))}
      </View>
      {Object.entries(LISTED).map(([feature, icon]) => (
        <View key={feature} style={[layout.row, styles.listed]}>
          <Icon name={icon} tone="good" />
          <Text variant="label" style={layout.fill}>
            {t(`pro.features.${feature}`)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: HEIGHT, justifyContent: 'flex-end', marginBottom: space.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, borderRadius: 2, overflow: 'hidden' },
  icons: { flexDirection: 'row', gap: space.xs },
  listed: { paddingHorizontal: space.md, gap: space.md },
});
