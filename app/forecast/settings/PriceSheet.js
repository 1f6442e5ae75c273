// Adds a price change, and shows what it would do before it is saved.
import { AmountField } from '@/components/fields/AmountField';
import { Choices } from '@/components/fields/ChoiceField';
import { PeriodField } from '@/components/fields/PeriodField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Hint, Text } from '@/components/Text';
import { useText } from '@/context/text';
import { LAST_PERIOD } from '@/core/periods';
import { PRICE_KINDS, usePriceForm } from './usePriceForm';
import { effectsText } from '@/text/outlook';
import { priceChangeFigure } from '@/text/working/knowledge';
import { ofCategory } from '../ofCategory';

function PriceForm({ category }) {
  const text = useText();
  const { t } = text;
  const form = usePriceForm(category);
  const { values, replaced, effects } = form;
  const isAmount = values.kind === 'amount';
  const field = isAmount ? 'amount' : 'percent';
  const kinds = PRICE_KINDS.map((value) => ({ value, label: t(`priceSheet.kinds.${value}`) }));

  return (
    <Sheet title={t('priceSheet.title')} form={form} saveTestID="price-save">
      <Choices
        label={t('priceSheet.title')}
        options={kinds}
        value={values.kind}
        onChange={form.set('kind')}
      />
      <AmountField
        label={t(`priceSheet.${field}`, { period: text.period(values.period) })}
        placeholder={isAmount ? text.symbol : '%'}
        value={values[field]}
        minor={form.change?.amountMinor}
        error={form.error}
        onChange={form.set(field)}
        onSubmitEditing={form.save}
        testID="price-figure"
      />
      <PeriodField value={values.period} latest={LAST_PERIOD} onChange={form.set('period')} />
      {replaced && (
        <Notice
          kind="caution"
          message={t('priceSheet.replaces', {
            change: priceChangeFigure(replaced, text, text.money),
          })}
        />
      )}
      {effects && (
        <Text variant="label" testID="price-effect">
          {effectsText(effects, text)}
        </Text>
      )}
      {isAmount && category.method === 'standard' && <Hint>{t('priceSheet.goesAdaptive')}</Hint>}
    </Sheet>
  );
}

export const PriceSheet = ofCategory(PriceForm);
