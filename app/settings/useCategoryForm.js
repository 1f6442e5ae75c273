// The form that adds, changes and deletes a category.
import { colorAt } from '@/constants/categoryColors';
import { iconOf } from '@/constants/categoryIcons';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { holderOfName, nameFault } from '@/core/names';
import { confirm } from '@/device/confirm';
import { addCategories, deleteCategory, updateCategory } from '@/storage/categories';
import { useSheetForm } from '@/hooks/useSheetForm';

export function useCategoryForm(categoryId) {
  const { profile, categories, categoriesById, budgets } = useHousehold();
  const { write } = useDatabase();
  const text = useText();
  const category = categoriesById.get(categoryId);
  const form = useSheetForm({
    name: category ? text.name(category) : '',
    color: category?.color ?? colorAt(categories.length),
    icon: category?.icon ?? null,
    billingMonths: null,
  });
  const { name, color, icon, billingMonths } = form.values;
  const others = categories.filter((other) => other !== category);
  const fault = !form.busy && nameFault(name, MAX_CATEGORY_NAME_LENGTH, others);
  const holder = fault === 'taken' && holderOfName(name, others);

  async function save() {
    const newName = name === form.saved.name ? undefined : name;
    if (category) await write(updateCategory, category.id, { name: newName, color, icon });
    else await write(addCategories, profile.id, [{ name, color, icon, billingMonths }]);
    form.finish();
  }

  async function remove() {
    const withRecords = category.billCount > 0;
    const hasBudget = budgets.some((budget) => budget.categoryId === category.id);
    const unbilled = hasBudget ? 'categories.deleteBudgeted' : 'categories.deleteEmpty';
    const accepted = await confirm({
      title: text.t('categories.deleteTitle', { name: text.name(category) }),
      body: text.t(withRecords ? 'categories.deleteBilled' : unbilled, {
        count: category.billCount,
      }),
      accept: text.t(withRecords ? 'categories.deleteWithRecords' : 'common.delete'),
      decline: text.t('common.cancel'),
    });
    if (!accepted) return;
    await write(deleteCategory, category.id, { withRecords });
    form.finish();
  }

  return {
    ...form,
    /** Only a new category's icon follows the name that is typed. */
    icon: iconOf({ icon, name: category?.name ?? name }),
    nameError: holder
      ? text.t('categories.taken', { name: text.name(holder) })
      : form.messageFor('categoryName', fault),
    save: () => form.submit([fault], save),
    remove: () => form.run(remove),
  };
}
