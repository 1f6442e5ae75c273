// A category's colour, as swatches with the chosen one ticked.
import { StyleSheet, View } from 'react-native';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { layout } from '@/constants/layout';
import { radius } from '@/constants/theme';
import { useText } from '@/context/text';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';

export function ColorField({ value, onChange }) {
  const { t } = useText();
  return (
    <Field label={t('categories.color')}>
      <View role="radiogroup" aria-label={t('categories.color')} style={layout.wrap}>
        {Object.entries(CATEGORY_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`categories.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === value && <Icon name="checkmark" size={24} tone="onFill" />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ swatch: { alignItems: 'center', borderRadius: radius.round } });
