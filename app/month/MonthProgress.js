// How much of the month is entered, and about how much is to come.
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';

export function MonthProgress({ overview: { enteredMinor, toComeMinor, toCome }, variant, tone }) {
  const text = useText();
  const share = toCome.length > 0 ? enteredMinor / (enteredMinor + toComeMinor || 1) : 1;
  return (
    <View style={layout.tight}>
      <ProgressBar share={share} label={text.t('month.progress')} />
      <View style={layout.ends}>
        <Text variant={variant} tone={tone}>
          {text.t('month.enteredSum', { amount: text.money(enteredMinor) })}
        </Text>
        {toCome.length > 0 && (
          <Text variant={variant} tone={tone}>
            {text.t('month.toComeSum', { amount: text.roughMoney(toComeMinor) })}
          </Text>
        )}
      </View>
    </View>
  );
}
