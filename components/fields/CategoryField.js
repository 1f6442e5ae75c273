// One of the profile's categories by id, or NEW_CATEGORY.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { NEW_CATEGORY } from '@/hooks/useBillForm';
import { SelectField } from './SelectField';

export function CategoryField(props) {
  const { t, name } = useText();
  const options = [
    ...useHousehold().categories.map((category) => ({ value: category.id, label: name(category) })),
    { value: NEW_CATEGORY, label: t('editor.newCategory') },
  ];
  return <SelectField options={options} {...props} />;
}
