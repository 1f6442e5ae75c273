// Adds a category, or renames, recolours or deletes one.
import { Button } from '@/components/Button';
import { ColorField } from '@/components/fields/ColorField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { useText } from '@/context/text';
import { useCategoryForm } from '@/hooks/useCategoryForm';

export function CategorySheet({ route }) {
  const { categoryId } = route.params;
  const { t } = useText();
  const form = useCategoryForm(categoryId);
  return (
    <Sheet title={t(categoryId ? 'categories.edit' : 'categories.add')} form={form}>
      <TextField
        label={t('common.name')}
        value={form.values.name}
        error={form.nameError}
        onChange={form.set('name')}
        autoFocus={!categoryId}
      />
      <ColorField value={form.values.color} onChange={form.set('color')} />
      {categoryId && <Button kind="danger" label={t('categories.delete')} onPress={form.remove} />}
    </Sheet>
  );
}
