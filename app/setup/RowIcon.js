// How a row of the set-up is named and drawn, before its category exists too.
import { CategoryIcon } from '@/components/CategoryIcon';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { useHousehold } from '@/context/household';

export const rowName = ({ name, lineName }, text) =>
  lineName ?? (name.trim() || text.t('setup.anotherBill'));

export function RowIcon({ row: { categoryId, name } }) {
  const category = useHousehold().categoriesById.get(categoryId) ?? {
    name,
    color: CATEGORY_COLORS.indigo,
  };
  return <CategoryIcon category={category} size={36} />;
}
