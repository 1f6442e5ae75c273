// Adds a category, or changes its name, colour and icon, or deletes it.
import { Button } from '@/components/Button';
import { ColorField } from '@/components/fields/ColorField';
import { IconField } from '@/components/fields/IconField';
import { RhythmField } from '@/components/fields/RhythmField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { RegroupRows } from '../regroup/RegroupRows';
import { useCategoryForm } from './useCategoryForm';

export function CategorySheet({ route, navigation }) {
  const { categoryId } = route.params;
  const { t } = useText();
  const form = useCategoryForm(categoryId);
  return (
    <Sheet
      title={t(categoryId ? 'categories.edit' : 'categories.add')}
      form={form}
      secondAction={
        categoryId && (
          <Button
            kind="danger"
            small
            label={t('categories.delete')}
            onPress={form.remove}
            style={layout.shrink}
          />
        )
      }
    >
      <TextField
        label={t('common.name')}
        value={form.values.name}
        error={form.nameError}
        onChange={form.set('name')}
        autoFocus={!categoryId}
      />
      {!categoryId && (
        <RhythmField value={form.values.billingMonths} onChange={form.set('billingMonths')} />
      )}
      <ColorField value={form.values.color} onChange={form.set('color')} />
      <IconField value={form.icon} color={form.values.color} onChange={form.set('icon')} />
      <RegroupRows categoryId={categoryId} open={navigation.replace} />
    </Sheet>
  );
}
