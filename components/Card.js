// Cards: a pastel one, the cyan summary, and a small pill for a figure on a card.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '@/constants/layout';
import { LARGEST_TEXT_SCALE, radius, size, space, type } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// As a share of the font size.
const DIGIT_WIDTH = 0.62;
const ASIDE_WIDTH = 56;

export function Card({ ground = 'soft', style, ...props }) {
  const { paint } = useTheme();
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.card, { backgroundColor: paint(ground) }, style]} {...props} />;
}

/** `badge` shares the caption's line, and `aside` stands to the right of caption and figure. */
export function SummaryCard({
  caption,
  figure,
  badge,
  aside,
  ground = 'summary',
  testID,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, LARGEST_TEXT_SCALE);
  // A long amount shrinks, since it is never shortened or broken. A word before it may stand above it.
  const longest = Math.max(...figure.split(' ').map((word) => word.length));
  const room = Math.min(width, size.widestContent) - 4 * space.lg - (aside ? ASIDE_WIDTH : 0);
  const fitting = (length) => Math.min(type.figure.fontSize, room / (length * DIGIT_WIDTH * scale));
  const fontSize = Math.max(
    fitting(figure.length),
    Math.min(type.title.fontSize, fitting(longest)),
  );
  return (
    <Card ground={ground}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <View style={layout.ends}>
            <Text variant="small" style={layout.shrink}>
              {caption}
            </Text>
            {badge}
          </View>
          <Text variant="figure" style={{ fontSize }} testID={testID}>
            {figure}
          </Text>
        </View>
        {aside}
      </View>
      {children}
    </Card>
  );
}

/** A small card for `layout.tiles`: two to a row, or one when it `isWide` or the text is large. */
export function Tile({ isWide, ...props }) {
  const flexBasis = `${Math.min(100, (isWide ? 100 : 40) * useWindowDimensions().fontScale)}%`;
  return <Card style={[styles.tile, { flexBasis }]} {...props} />;
}

export function Pill({ label, icon, tone = 'text', ground = 'veil', testID }) {
  const { paint } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: paint(ground) }]} testID={testID}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  tile: { flexGrow: 1, gap: space.xs, padding: space.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
});
