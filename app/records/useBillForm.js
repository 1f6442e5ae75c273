// The bill editor's form, for adding and for editing.
import { useMemo, useRef } from 'react';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { noteFault, tidyNote } from '@/core/bills';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { parseTypedAmount } from '@/core/money';
import { nextPlace, placeAfter } from '@/core/month/nextBill';
import { typedOneOffRole } from '@/core/month/typedBill';
import { holderOfName, nameFault } from '@/core/names';
import { isComplete } from '@/core/plan/due';
import { isOneOff, withoutBill } from '@/core/plan/ledger';
import { planOf } from '@/core/plan/plan';
import { useAnswers } from '@/hooks/useAnswers';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useToasts } from '@/hooks/useToasts';
import { questionText } from '@/text/questions';
import { useBillSaving } from './useBillSaving';
import { useDeleteBill } from './useDeleteBill';

export const NEW_CATEGORY = 'new';

const BLANK = {
  newCategoryName: '',
  billingMonths: null,
  amount: '',
  note: '',
  lineId: null,
  isOneOff: false,
  oneOffRole: null,
};

function initialValues({ bill, categoryId, period }, household, text) {
  if (bill) {
    const typed = { amount: text.amount(bill.amountMinor), note: bill.note ?? '' };
    const oneOff = isOneOff(bill) && { isOneOff: true, oneOffRole: bill.role };
    return { ...BLANK, ...bill, ...typed, ...oneOff };
  }
  const { categories, categoriesById, forecast, currentPeriod } = household;
  const due = forecast.entries.find(({ plan }) => !isComplete(plan, currentPeriod));
  return {
    ...BLANK,
    categoryId:
      (categoriesById.get(categoryId) ?? due?.category ?? categories[0])?.id ?? NEW_CATEGORY,
    period: period ?? currentPeriod,
  };
}

/** `plan` is that of the chosen category without the `edited` bill. A new category has none. */
function roleOf(values, plan, edited, currentPeriod) {
  if (values.isOneOff)
    return values.oneOffRole ?? typedOneOffRole(plan?.category, values.period, currentPeriod);
  return edited?.role === 'newPrice' && edited.categoryId === values.categoryId
    ? 'newPrice'
    : 'usual';
}

function draftOf(values, amountMinor, role) {
  const { id, categoryId, newCategoryName, billingMonths, period, note, lineId } = values;
  const draft = { id, categoryId, period, amountMinor, note, role, lineId };
  return categoryId === NEW_CATEGORY ? { ...draft, newCategoryName, billingMonths } : draft;
}

/** `opening` is `{ bill }` to edit one, or else an optional `categoryId` and `period`. */
export function useBillForm(opening) {
  const household = useHousehold();
  const { categories, categoriesById, currentPeriod, forecast } = household;
  const text = useText();
  const toasts = useToasts();
  const deleteBill = useDeleteBill();
  const answersTo = useAnswers();
  const saving = useBillSaving(opening.bill, adoptCategory);
  const { queued } = saving;
  const isWriting = queued.some(({ state }) => state === 'saving');
  const hasUnsaved = queued.some(({ state }) => state === 'failed');
  const form = useSheetForm(initialValues(opening, household, text), { isWriting, hasUnsaved });
  // Two taps can land before the next render, and would both see the same values.
  const handedOver = useRef(null);

  const { values } = form;
  const category = categoriesById.get(values.categoryId);
  const plan = useMemo(() => {
    const others = category && opening.bill ? withoutBill(category, opening.bill) : category;
    return category && planOf(others, forecast.calendar);
  }, [category, opening.bill, forecast.calendar]);
  const role = roleOf(values, plan, opening.bill, currentPeriod);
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
    const draft = draftOf(values, amountMinor, role);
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
    const { receipt, question, calendar } = await saving.store(draftOf(values, amountMinor, role));
    form.finish();
    if (question)
      toasts.ask(`${receipt}\n${questionText(question, text)}`, answersTo(question, calendar));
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
    category,
    plan,
    role,
    isNewCategory,
    amountMinor,
    errors,
    faultyField: Object.keys(faults).find((field) => faults[field]),
    setCategory(categoryId) {
      choose({ categoryId });
      form.set('lineId')(categoryId === opening.bill?.categoryId ? opening.bill.lineId : null);
    },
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
