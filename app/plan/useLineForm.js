// The form that adds, changes or removes one line of a fixed bill.
import { useText } from '@/context/text';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { parseTypedAmount } from '@/core/money';
import { nameFault, tidyName } from '@/core/names';
import { ALL_MONTHS } from '@/core/periods';
import { priceIn } from '@/core/plan/lines';
import { editedPeriodOf, patchWithLine, patchWithoutLine } from '@/core/plan/patches';
import { useUndoable } from '@/hooks/useUndoable';
import { changePlan } from '@/storage/plans';
import { usePlanForm } from './usePlanForm';

export function useLineForm(plan, line) {
  const { category, currentPeriod } = plan;
  const text = useText();
  const writeUndoably = useUndoable();
  const period = line ? editedPeriodOf(plan, line) : currentPeriod;
  const priced = line ? text.amount(priceIn(line, period)) : '';
  const form = usePlanForm(category, {
    name: line?.name ?? '',
    // Until it is typed over, it follows the price changes that are listed below it.
    typed: null,
    months: line?.months ?? ALL_MONTHS,
    weekly: line?.weekly ?? null,
    dueDay: line?.dueDay ?? null,
    paysItself: line?.paysItself ?? false,
  });
  const { name, typed, months, weekly, dueDay, paysItself } = form.values;
  const amount = typed ?? priced;
  const { minor, fault: amountFault } = parseTypedAmount(amount, text.language);
  const fault = nameFault(name, MAX_CATEGORY_NAME_LENGTH);
  const isNameless = fault === 'empty';

  const draft = {
    id: line?.id,
    amountMinor: typed === null ? undefined : minor,
    name: isNameless ? null : tidyName(name),
    months: weekly ? ALL_MONTHS : months,
    weekly,
    dueDay,
    paysItself,
  };

  async function remove() {
    const message = text.t('line.removed', {
      name: line.name ?? text.name(category),
      amount: text.money(priceIn(line, period)),
    });
    await writeUndoably(
      () => message,
      changePlan,
      category.id,
      (stored) => patchWithoutLine(stored, line.id),
    );
    form.finish();
  }

  return {
    ...form,
    period,
    amount,
    minor,
    amountError: form.messageFor('amount', amountFault),
    nameError: form.messageFor('lineName', !isNameless && fault),
    save: () =>
      form.store((stored) => patchWithLine(stored, draft), [amountFault, !isNameless && fault]),
    remove: () => form.run(remove),
  };
}
