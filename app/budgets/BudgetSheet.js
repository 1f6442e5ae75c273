// Sets or removes one monthly limit.
import { Button } from '@/components/Button';
import { AmountField } from '@/components/fields/AmountField';
import { Sheet } from '@/components/Sheet';
import { useText } from '@/context/text';
import { useBudgetForm } from './useBudgetForm';
import { useBudgetName } from './Overruns';

export function BudgetSheet({ route }) {
  const { categoryId } = route.params;
  const { t } = useText();
  const nameOf = useBudgetName();
  const form = useBudgetForm(categoryId);
  return (
    <Sheet title={nameOf(categoryId)} form={form}>
      <AmountField
        label={t('budgets.limit')}
        value={form.values.limit}
        minor={form.limitMinor}
        error={form.limitError}
        onChange={form.set('limit')}
        onSubmitEditing={form.save}
        autoFocus
      />
      {form.exists && <Button kind="danger" label={t('budgets.remove')} onPress={form.remove} />}
    </Sheet>
  );
}
