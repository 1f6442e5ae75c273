// A category's billing months, its method and the way to its budget.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CheckField } from '@/components/fields/CheckField';
import { Field } from '@/components/fields/Field';
import { MonthGrid } from '@/components/fields/MonthGrid';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { ALL_MONTHS } from '@/core/periods';
import { useBudgets } from '@/hooks/useBudgets';
import { useCategorySettings } from '@/hooks/useCategorySettings';
import { ProBadge } from '../../pro/proOnly';

export function ForecastSettings({ category, outlook: { schedule } }) {
  const { navigate } = useNavigation();
  const { isPro } = usePro();
  const text = useText();
  const settings = useCategorySettings();
  const budget = useBudgets().get(category.id);

  const chipFor = (month) => ({
    role: 'checkbox',
    'aria-label': text.monthName(month),
    selected: schedule.months.includes(month),
    onPress: () =>
      settings.setMonths(
        category,
        ALL_MONTHS.filter((each) => schedule.months.includes(each) !== (each === month)),
      ),
  });
  const preset = (label, months) =>
    months.length !== schedule.months.length && (
      <Button
        kind="soft"
        small
        label={text.t(label)}
        onPress={() => settings.setMonths(category, months)}
      />
    );

  return (
    <Section title={text.t('detail.settings')}>
      <Field label={text.t('detail.billingMonths')}>
        <Hint>{text.t('detail.billingMonthsHint')}</Hint>
        <MonthGrid role="group" aria-label={text.t('detail.billingMonths')} chipFor={chipFor} />
      </Field>
      <View style={layout.wrap}>{preset('detail.everyMonth', ALL_MONTHS)}</View>
      <CheckField
        label={text.t('method.adaptive')}
        value={category.method === 'adaptive'}
        onChange={(on) => settings.setMethod(category, on ? 'adaptive' : 'standard')}
      />
      <ListRow
        icon="wallet-outline"
        label={text.t('detail.budget')}
        detail={isPro && (budget ? text.money(budget.limitMinor) : text.t('detail.noBudget'))}
        badge={<ProBadge />}
        onPress={() => navigate('BudgetSheet', { categoryId: category.id })}
      />
    </Section>
  );
}
