// A category's icon, from those on offer, drawn in the category's colour when chosen.
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { layout } from '@/constants/layout';
import { radius } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';

export function IconField({ value, color, onChange }) {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <Field label={t('categories.icon')}>
      <View role="radiogroup" aria-label={t('categories.icon')} style={layout.wrap}>
        {CATEGORY_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`categories.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.square, { backgroundColor: icon === value ? color : colors.soft }]}
          >
            <Icon name={icon} size={22} tone={icon === value ? 'onFill' : 'muted'} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', borderRadius: radius.row } });
