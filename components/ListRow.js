// A row that leads somewhere: an icon, a label over an optional detail, and a chevron.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({
  icon,
  iconColor = colors.header,
  label,
  detail,
  badge,
  ground = colors.soft,
  end = 'chevron-forward',
  busy,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.row, { backgroundColor: ground }, style]} aria-busy={busy} {...props}>
      <Icon name={icon} color={iconColor} />
      <View style={layout.fill}>
        <Text variant="strong">{label}</Text>
        {detail && <Hint>{detail}</Hint>}
      </View>
      {badge}
      {busy ? <ActivityIndicator aria-hidden /> : end && <Icon name={end} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
});
