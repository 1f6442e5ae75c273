// The bill editor's form, for adding and for editing.
import { useRef } from 'react';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { noteFault, tidyNote } from '@/core/bills';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { parseTypedAmount } from '@/core/money';
import { nextPlace, placeAfter } from '@/core/month/nextBill';
import { isToCome } from '@/core/month/overview';
import { holderOfName, nameFault } from '@/core/names';
import { ALL_MONTHS } from '@/core/periods';
import { questionText } from '@/text/month';
import { useBillSaving } from './useBillSaving';
import { useDeleteBill } from './useDeleteBill';
import { useMonthActions } from '@/hooks/useMonthActions';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useToasts } from '@/hooks/useToasts';

export const NEW_CATEGORY = 'new';

const BLANK = { newCategoryName: '', billingMonths: null, amount: '', note: '', isOneOff: false };

function initialValues({ bill, categoryId, period }, household, text) {
  if (bill)
    return { ...BLANK, ...bill, amount: text.amount(bill.amountMinor), note: bill.note ?? '' };
  const { categories, categoriesById, forecast, currentPeriod } = household;
  const due = forecast.entries.find((entry) => isToCome(entry, currentPeriod));
  return {
    ...BLANK,
    categoryId:
      (categoriesById.get(categoryId) ?? due?.category ?? categories[0])?.id ?? NEW_CATEGORY,
    period: period ?? currentPeriod,
  };
}

function draftOf(values, amountMinor) {
  const { id, categoryId, newCategoryName, billingMonths, period, note, isOneOff } = values;
  const draft = { id, categoryId, period, amountMinor, note, isOneOff };
  if (categoryId !== NEW_CATEGORY) return draft;
  // "Monthly" is what was filled in, and the bills may yet show otherwise.
  const isMonthly = billingMonths?.length === ALL_MONTHS.length;
  return { ...draft, newCategoryName, billingMonths: isMonthly ? null : billingMonths };
}

/** `opening` is `{ bill }` to edit one, or else an optional `categoryId` and `period`. */
export function useBillForm(opening) {
  const household = useHousehold();
  const { categories, categoriesById, currentPeriod, forecast } = household;
  const text = useText();
  const toasts = useToasts();
  const deleteBill = useDeleteBill();
  const { answersTo } = useMonthActions();
  const saving = useBillSaving(opening.bill, adoptCategory);
  const { queued } = saving;
  const isWriting = queued.some(({ state }) => state === 'saving');
  const hasUnsaved = queued.some(({ state }) => state === 'failed');
  const form = useSheetForm(initialValues(opening, household, text), { isWriting, hasUnsaved });
  // Two taps can land before the next render, and would both see the same values.
  const handedOver = useRef(null);

  const { values } = form;
  const isNewCategory = values.categoryId === NEW_CATEGORY;
  const { minor: amountMinor, fault: amountFault } = parseTypedAmount(values.amount, text.language);
  // Once written, a new category would be taken for its own duplicate.
  const checksName = isNewCategory && !form.busy && !isWriting;
  const faults = {
    amount: amountFault,
    categoryName:
      checksName && nameFault(values.newCategoryName, MAX_CATEGORY_NAME_LENGTH, categories),
    note: noteFault(tidyNote(values.note)),
  };
  const errors = Object.fromEntries(
    Object.entries(faults).map(([field, fault]) => [field, form.messageFor(field, fault)]),
  );
  if (faults.categoryName === 'taken') {
    const name = text.name(holderOfName(values.newCategoryName, categories));
    errors.categoryName = text.t('categories.taken', { name });
  }

  const savedBills = queued.map(({ draft, bill }) => ({ ...draft, ...bill }));

  function choose(choice) {
    const proposed = { categoryId: form.saved.categoryId, period: form.saved.period };
    const isProposal =
      queued.length > 0 && Object.keys(proposed).every((name) => values[name] === proposed[name]);
    const isChange = Object.keys(choice).some((name) => choice[name] !== values[name]);
    form.change(
      isProposal && isChange ? placeAfter(choice, proposed, savedBills, forecast.entries) : choice,
    );
  }

  /** Empties the form at once, so that nothing typed from here on can join the bill just saved. */
  function saveAndAddAnother() {
    if (handedOver.current === values || form.busy || !form.validate(Object.values(faults))) return;
    handedOver.current = values;
    const draft = draftOf(values, amountMinor);
    const next = nextPlace([...savedBills, draft], forecast.entries, currentPeriod);
    const { newCategoryName } = values;
    form.restart({ ...BLANK, newCategoryName, ...next });
    saving.queue(draft);
  }

  function adoptCategory(name, id) {
    form.amend(
      ({ categoryId, newCategoryName }) =>
        newCategoryName === name && {
          ...(categoryId === NEW_CATEGORY && { categoryId: id }),
          newCategoryName: '',
        },
    );
  }

  async function saveAndClose() {
    // Closing would lose an earlier bill that could not be stored.
    if (!(await saving.settled())) return saveAndAddAnother();
    const { receipt, question } = await saving.store(draftOf(values, amountMinor));
    form.finish();
    if (question) toasts.ask(`${receipt}\n${questionText(question, text)}`, answersTo(question));
    else toasts.tell(receipt);
  }

  async function closeOnceStored() {
    for (const { draft } of queued) saving.retry(draft);
    if (await saving.settled()) form.finish();
  }

  function save() {
    const isBlank = queued.length > 0 && values.amount === '' && values.note === '';
    if (isBlank) form.run(closeOnceStored);
    else if (handedOver.current !== values) form.submit(Object.values(faults), saveAndClose);
  }

  return {
    ...form,
    saving,
    category: categoriesById.get(values.categoryId),
    isNewCategory,
    amountMinor,
    errors,
    faultyField: Object.keys(faults).find((field) => faults[field]),
    setCategory: (categoryId) => choose({ categoryId }),
    setPeriod: (period) => choose({ period }),
    save,
    saveAndAddAnother,
    remove: () =>
      form.run(async () => {
        await deleteBill(opening.bill.id);
        form.finish();
      }),
  };
}
