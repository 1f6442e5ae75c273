// What a forecast follows, with the amount that each answer gives.
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { METHOD_NAMES } from '@/core/forecast/methods';

/** `amountWith(method)` is undefined where there is no forecast. */
export function MethodChoices({ value, amountWith, onChange }) {
  const text = useText();
  const { t } = text;
  return (
    <View role="radiogroup" aria-label={t('homeSettings.method')} style={layout.close}>
      {METHOD_NAMES.map((name) => {
        const amountMinor = amountWith(name);
        return (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === value}
            icon={name === value ? 'radio-button-on' : 'radio-button-off'}
            ground={name === value ? 'goodTint' : 'soft'}
            label={t(`method.${name}`)}
            detail={t(`homeSettings.about.${name}`)}
            badge={amountMinor >= 0 && <Text variant="label">{text.money(amountMinor)}</Text>}
            end={null}
            onPress={() => onChange(name)}
          />
        );
      })}
    </View>
  );
}
