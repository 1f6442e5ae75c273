// A pill to tap. As a radio or checkbox it is `selected`, shown by a filled ground and bold text.
import { StyleSheet } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, selected, ground = 'soft', style, ...props }) {
  const { paint } = useTheme();
  const tone = selected ? 'onFill' : props.disabled ? 'disabled' : 'text';
  return (
    <Touchable
      aria-checked={selected}
      style={[styles.chip, { backgroundColor: paint(selected ? 'chosen' : ground) }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant={selected ? 'label' : 'small'} tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
});
