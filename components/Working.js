// Lines of working from text/: sentences, labelled figures and formulas.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Hint, Text } from './Text';

export function Figure({ label, value, isSum }) {
  const styles = useStyles();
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
  const styles = useStyles();
  if (text) return <Hint>{text}</Hint>;
  if (!formula) return <Figure {...figure} />;
  return (
    <Text variant="label" style={styles.formula}>
      {formula}
    </Text>
  );
}

export const Working = ({ lines }) => (
  <View style={layout.close}>
    {lines.map((line, index) => (
      <Line key={index} {...line} />
    ))}
  </View>
);

const useStyles = themedStyles((colors) => ({
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  formula: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.soft },
}));
