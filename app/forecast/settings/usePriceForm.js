// The form that adds a price change: to an amount, or up or down by a percent.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { effectsBetween } from '@/core/forecast/effects';
import { withPriceChange } from '@/core/forecast/knowledge';
import { parseTypedAmount } from '@/core/money';
import { parseTypedPercent } from '@/core/percent';
import { addMonths } from '@/core/periods';
import { useSettingsForm } from './useSettingsForm';

export const PRICE_KINDS = ['amount', 'rise', 'fall'];

function readChange({ kind, amount, percent, period }, language) {
  const { fault, minor, basisPoints } =
    kind === 'amount'
      ? parseTypedAmount(amount, language)
      : parseTypedPercent(percent, kind === 'rise' ? 1 : -1, language);
  if (fault) return { fault };
  return { change: kind === 'amount' ? { period, amountMinor: minor } : { period, basisPoints } };
}

export function usePriceForm(category) {
  const { forecast, currentPeriod } = useHousehold();
  const { language } = useText();
  const period = addMonths(currentPeriod, 1);
  const form = useSettingsForm(category, { kind: 'amount', amount: '', percent: '', period });
  const { change, fault } = readChange(form.values, language);
  const changed = change && { ...category, ...withPriceChange(category, change) };

  return {
    ...form,
    change,
    error: form.messageFor(form.values.kind === 'amount' ? 'amount' : 'percent', fault),
    effects: changed && effectsBetween(category, changed, forecast.calendar),
    replaced:
      !form.busy && category.priceChanges.find((each) => each.period === form.values.period),
    save: () => form.store((stored) => withPriceChange(stored, change), [fault]),
  };
}
