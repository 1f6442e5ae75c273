// A profile's currency, with the reminder that nothing is converted.
import { useText } from '@/context/text';
import { CURRENCIES, CURRENCY_SYMBOLS } from '@/core/money';
import { ChoiceField } from './ChoiceField';

const OPTIONS = CURRENCIES.map((code) => ({
  value: code,
  label: `${CURRENCY_SYMBOLS[code]} ${code}`,
}));

export function CurrencyField({ isNewHome, ...props }) {
  const { t } = useText();
  return (
    <ChoiceField
      label={t('settings.currency')}
      hint={isNewHome ? undefined : t('settings.relabelled')}
      options={OPTIONS}
      {...props}
    />
  );
}
