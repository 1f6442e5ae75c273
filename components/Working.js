// Lines of working from text/: sentences, labelled figures and formulas.
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radius, space } from '@/constants/theme';
import { Hint, Text } from './Text';

export function Figure({ label, value, isSum }) {
  const variant = isSum ? 'label' : 'small';
  return (
    <View style={layout.ends}>
      <Text variant={variant} style={layout.shrink}>
        {label}
      </Text>
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function Line({ text, formula, ...figure }) {
  if (text) return <Hint>{text}</Hint>;
  if (!formula) return <Figure {...figure} />;
  return (
    <Text variant="label" style={styles.formula}>
      {formula}
    </Text>
  );
}

export const Working = ({ lines }) => (
  <View style={styles.lines}>
    {lines.map((line, index) => (
      <Line key={index} {...line} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  formula: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.soft },
});
