// The forecast, where it differs from the lines that the bills show, and a way to go by those.
import { View } from 'react-native';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { plannedIn } from '@/core/plan/plan';
import { RowLink } from './MonthRow';
import { useMonthActions } from './useMonthActions';

/** `row` is an `Awaited`. */
export function FormulaDiffers({ row: { category, plan, period, expectedMinor } }) {
  const text = useText();
  const { makeFixed } = useMonthActions();
  return (
    <View testID="formula-differs">
      <Hint variant="caption">
        {text.t('month.formulaSays', { amount: text.money(expectedMinor) })}
      </Hint>
      <RowLink
        label={text.t('month.makePlan', { amount: text.money(plannedIn(plan, period)) })}
        onPress={() => makeFixed(category)}
      />
    </View>
  );
}
