// Cards: a pastel one, the cyan summary, and a small pill for a figure on a card.
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, shadow, space, type } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGITS_AT_FULL_SIZE = 13;

export function Card({ ground = 'soft', style, ...props }) {
  const { paint } = useTheme();
  const Frame = props.onPress ? Touchable : View;
  return <Frame style={[styles.card, { backgroundColor: paint(ground) }, style]} {...props} />;
}

export function SummaryCard({ caption, figure, testID, children }) {
  // A long amount shrinks, since it is never shortened or wrapped.
  const fontSize = type.figure.fontSize * Math.min(1, DIGITS_AT_FULL_SIZE / figure.length);
  return (
    <Card ground="summary" style={styles.summary}>
      <Text variant="small" style={layout.centered}>
        {caption}
      </Text>
      <Text
        variant="figure"
        style={{ fontSize }}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID={testID}
      >
        {figure}
      </Text>
      {children}
    </Card>
  );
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
  card: { ...shadow, gap: space.sm, padding: space.lg, borderRadius: radius.card },
  summary: { alignItems: 'center', gap: space.xs },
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
