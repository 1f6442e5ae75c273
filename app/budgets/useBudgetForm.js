// The form that sets or removes one budget. A null `categoryId` is the total.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { limitFault } from '@/core/budgets';
import { parseTypedAmount } from '@/core/money';
import { deleteBudget, setBudget } from '@/storage/budgets';
import { useSheetForm } from '@/hooks/useSheetForm';

export function useBudgetForm(categoryId) {
  const { profile, budgets } = useHousehold();
  const { write } = useDatabase();
  const text = useText();
  const budget = budgets.find((each) => each.categoryId === categoryId);
  const form = useSheetForm({ limit: budget ? text.amount(budget.limitMinor) : '' });
  const { minor: limitMinor, fault: typingFault } = parseTypedAmount(
    form.values.limit,
    text.language,
  );
  const fault = typingFault ?? limitFault(limitMinor);

  const writeAndClose =
    (job, ...args) =>
    () =>
      write(job, ...args).then(form.finish);

  return {
    ...form,
    exists: budget !== undefined,
    limitMinor,
    limitError: form.messageFor('amount', fault),
    save: () =>
      form.submit([fault], writeAndClose(setBudget, profile.id, { categoryId, limitMinor })),
    remove: () => form.run(writeAndClose(deleteBudget, budget.id)),
  };
}
