// The bill editor's form, for adding and for editing.
import { useRef, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { earlierEmptyPeriod, noteFault, tidyNote } from '@/core/bills';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { parseTypedAmount } from '@/core/money';
import { nameFault } from '@/core/names';
import { confirm } from '@/device/confirm';
import { saveBill } from '@/storage/bills';
import { resultSentence } from '@/text/trust';
import { useBillHints } from './useBillHints';
import { useCategorySettings } from './useCategorySettings';
import { useDeleteBill } from './useDeleteBill';
import { useSheetForm } from './useSheetForm';
import { useToasts } from './useToasts';

export const NEW_CATEGORY = 'new';

const BLANK = { newCategoryName: '', amount: '', note: '' };

export function useBillForm({ bill, categoryId: chosenId }) {
  const { profile, categories, categoriesById, currentPeriod, forecast } = useHousehold();
  const { write } = useDatabase();
  const text = useText();
  const toasts = useToasts();
  const deleteBill = useDeleteBill();
  const { resume } = useCategorySettings();
  const offeredIds = useRef(new Set());
  const [lastSaved, setLastSaved] = useState(null);

  const form = useSheetForm({
    ...BLANK,
    categoryId: bill?.categoryId ?? chosenId ?? categories[0]?.id ?? NEW_CATEGORY,
    period: bill?.period ?? currentPeriod,
    ...(bill && { amount: text.amount(bill.amountMinor), note: bill.note ?? '' }),
  });
  const { categoryId, newCategoryName, period, amount, note } = form.values;
  const category = categoriesById.get(categoryId);
  const isNewCategory = categoryId === NEW_CATEGORY;
  const { minor: amountMinor, fault: amountFault } = parseTypedAmount(amount, text.language);
  const hints = useBillHints({ category, period, amountMinor, exceptId: bill?.id });

  // Once written, the bill and a new category would each be taken for its own duplicate.
  const checksName = isNewCategory && !form.busy;
  const faults = {
    categoryName: checksName && nameFault(newCategoryName, MAX_CATEGORY_NAME_LENGTH, categories),
    amount: amountFault,
    note: noteFault(tidyNote(note)),
  };

  async function offerToResume() {
    const entry = forecast.entries.find((each) => each.category === category);
    if (!entry?.outlook.schedule.isStopped) return;
    const accepted = await confirm({
      title: text.t('editor.resumeTitle', { name: text.name(category) }),
      body: text.t('editor.resumeBody'),
      accept: text.t('editor.resume'),
      decline: text.t('editor.keepStopped'),
      destructive: false,
    });
    if (accepted) await resume(category);
  }

  async function store() {
    const owner = isNewCategory ? { newCategoryName } : { categoryId };
    const draft = { id: bill?.id, ...owner, period, amountMinor, note };
    const { bill: stored, result } = await write(saveBill, profile.id, draft);
    if (category && category.id !== bill?.categoryId && !offeredIds.current.has(category.id)) {
      offeredIds.current.add(category.id);
      await offerToResume();
    }
    const receipt = text.t('editor.saved', {
      amount: text.money(amountMinor),
      name: category ? text.name(category) : newCategoryName.trim(),
      period: text.period(period),
    });
    return { stored, message: result ? resultSentence(result, text) : receipt };
  }

  async function saveAndClose() {
    const { message } = await store();
    form.finish();
    toasts.tell(message);
  }

  async function saveAndContinue() {
    const { stored, message } = await store();
    const next = earlierEmptyPeriod(period, Object.keys(category?.actuals ?? {}));
    // Digits typed while this bill was being saved belong to the next one.
    form.restart({ ...BLANK, categoryId: stored.categoryId, period: next ?? period }, (typed) => ({
      amount: typed.amount.startsWith(amount) ? typed.amount.slice(amount.length) : typed.amount,
    }));
    setLastSaved(message);
  }

  return {
    ...form,
    isNewCategory,
    amountMinor,
    hints: { ...hints, sameMonth: !form.busy && hints.sameMonth },
    lastSaved,
    faultyField: Object.keys(faults).find((field) => faults[field]),
    errors: Object.fromEntries(
      Object.entries(faults).map(([field, fault]) => [field, form.messageFor(field, fault)]),
    ),
    save: () => form.submit(Object.values(faults), saveAndClose),
    saveAndAddAnother: () => form.submit(Object.values(faults), saveAndContinue),
    remove: () =>
      form.run(async () => {
        await deleteBill(bill.id);
        form.finish();
      }),
  };
}
