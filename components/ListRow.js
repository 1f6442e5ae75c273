// A row that leads somewhere: an icon or a category's, a label over an optional detail, and a chevron.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { CategoryIcon } from './CategoryIcon';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({
  icon,
  category,
  iconColor = 'good',
  label,
  detail,
  badge,
  ground = 'soft',
  end = 'chevron-forward',
  busy,
  style,
  ...props
}) {
  const { paint } = useTheme();
  return (
    <Touchable
      style={[styles.row, { backgroundColor: paint(ground) }, style]}
      aria-busy={busy}
      {...props}
    >
      {category && <CategoryIcon category={category} size={36} icon={icon} />}
      {icon && !category && <Icon name={icon} tone={iconColor} />}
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
