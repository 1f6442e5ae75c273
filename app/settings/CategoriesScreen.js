// The profile's categories. A tap edits one.
import { AddButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';

export function CategoriesScreen({ navigation }) {
  const { tintOf } = useTheme();
  const { categories } = useHousehold();
  const { t, name } = useText();
  const edit = (categoryId) => () => navigation.navigate('CategorySheet', { categoryId });
  return (
    <Screen
      title={t('categories.title')}
      back
      floating={<AddButton label={t('categories.add')} onPress={edit()} />}
    >
      {categories.length === 0 && (
        <EmptyState icon="pricetags-outline" title={t('categories.empty')} />
      )}
      {categories.map((category) => (
        <ListRow
          key={category.id}
          category={category}
          ground={tintOf(category.color)}
          label={name(category)}
          detail={t('common.bills', { count: category.billCount })}
          onPress={edit(category.id)}
          testID="category-row"
        />
      ))}
    </Screen>
  );
}
