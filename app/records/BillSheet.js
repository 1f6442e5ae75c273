// The bill editor, for a new bill or an existing one.
import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { AmountField } from '@/components/fields/AmountField';
import { PeriodField } from '@/components/fields/PeriodField';
import { CategoryField } from '@/components/fields/CategoryField';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useBillForm } from '@/hooks/useBillForm';

export function BillSheet({ route }) {
  const { bill, categoryId } = route.params ?? {};
  const { currentPeriod } = useHousehold();
  const text = useText();
  const { t } = text;
  const form = useBillForm({ bill, categoryId });
  const { values, errors, hints } = form;
  const nameInput = useRef(null);
  const amountInput = useRef(null);
  const noteInput = useRef(null);

  // Focus brings a faulty field into view, or readies the amount for the next bill.
  function focus(field) {
    ({ categoryName: nameInput, amount: amountInput, note: noteInput })[field]?.current.focus();
  }
  function save() {
    form.save();
    focus(form.faultyField);
  }
  function saveAndAddAnother() {
    form.saveAndAddAnother();
    focus(form.faultyField ?? 'amount');
  }

  return (
    <Sheet
      title={t(bill ? 'editor.edit' : 'editor.add')}
      form={{ ...form, save }}
      saveTestID="bill-save"
      secondAction={
        bill ? (
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={form.remove}
          />
        ) : (
          <Button
            kind="soft"
            small
            label={t('editor.saveAndAdd')}
            onPress={saveAndAddAnother}
            style={layout.shrink}
          />
        )
      }
    >
      <CategoryField
        label={t('common.category')}
        value={values.categoryId}
        onChange={form.set('categoryId')}
        testID="bill-category"
      />
      {form.isNewCategory && (
        <TextField
          ref={nameInput}
          label={t('editor.newCategoryName')}
          value={values.newCategoryName}
          error={errors.categoryName}
          onChange={form.set('newCategoryName')}
          autoFocus
        />
      )}
      <AmountField
        ref={amountInput}
        label={t('editor.amountFor', { period: text.period(values.period) })}
        value={values.amount}
        minor={form.amountMinor}
        error={errors.amount}
        onChange={form.set('amount')}
        onSubmitEditing={save}
        autoFocus={categoryId !== undefined}
        testID="bill-amount"
      >
        {values.amount === '' && hints.lastAmountMinor !== undefined && (
          <View style={layout.wrap}>
            <Chip
              icon="repeat"
              ground="linkTint"
              label={t('editor.sameAsLast', { amount: text.money(hints.lastAmountMinor) })}
              onPress={() => form.set('amount')(text.amount(hints.lastAmountMinor))}
            />
          </View>
        )}
        <Notice kind="done" message={values.amount === '' && form.lastSaved} />
        <Notice kind="caution" message={hints.slip} />
        <Notice kind="caution" message={hints.sameMonth} />
      </AmountField>
      <PeriodField value={values.period} latest={currentPeriod} onChange={form.set('period')} />
      <TextField
        ref={noteInput}
        label={t('editor.noteOptional')}
        value={values.note}
        error={errors.note}
        onChange={form.set('note')}
        multiline
      />
    </Sheet>
  );
}
