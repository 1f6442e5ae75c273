// Adds a price change, and shows what it would do before it is saved.
import { AmountField } from '@/components/fields/AmountField';
import { CheckField } from '@/components/fields/CheckField';
import { Choices } from '@/components/fields/ChoiceField';
import { PeriodField } from '@/components/fields/PeriodField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useText } from '@/context/text';
import { addMonths, LAST_PERIOD } from '@/core/periods';
import { effectsText } from '@/text/outlook';
import { priceChangeText } from '@/text/plan';
import { ofCategory } from '../ofCategory';
import { PRICE_KINDS, usePriceForm } from './usePriceForm';

function PriceForm({ plan, line }) {
  const text = useText();
  const { t } = text;
  const form = usePriceForm(plan, line);
  const { values, field, replaced, effects } = form;
  const kinds = Object.keys(PRICE_KINDS).map((value) => ({
    value,
    label: t(`priceSheet.kinds.${value}`),
  }));
  const label = values.kind === 'dealEnds' ? 'afterDeal' : field;

  return (
    <Sheet
      title={t('priceSheet.titleFor', { name: line?.name ?? text.name(plan.category) })}
      form={form}
      saveTestID="price-save"
    >
      <Choices
        label={t('priceSheet.title')}
        options={kinds}
        value={values.kind}
        onChange={form.set('kind')}
      />
      {field && (
        <AmountField
          label={t(`priceSheet.${label}`, { period: text.period(values.month) })}
          placeholder={field === 'amount' ? text.symbol : '%'}
          value={values[field]}
          minor={form.change?.amountMinor ?? undefined}
          error={form.error}
          onChange={form.set(field)}
          onSubmitEditing={form.save}
          testID="price-figure"
        />
      )}
      {field === 'percent' && (
        <CheckField
          label={t('priceSheet.yearly')}
          value={values.isYearly}
          onChange={form.set('isYearly')}
        />
      )}
      <PeriodField
        label={t(
          form.namesLastMonth ? `priceSheet.lastMonth.${values.kind}` : 'priceSheet.firstMonth',
        )}
        value={values.month}
        latest={addMonths(LAST_PERIOD, -12)}
        onChange={form.set('month')}
      />
      <Notice kind="error" message={form.monthError} />
      <Notice
        kind="caution"
        message={replaced && t('priceSheet.replaces', { change: priceChangeText(replaced, text) })}
      />
      {effects && (
        <Text variant="label" testID="price-effect">
          {effectsText(effects, text)}
        </Text>
      )}
    </Sheet>
  );
}

export const PriceSheet = ofCategory(PriceForm);
