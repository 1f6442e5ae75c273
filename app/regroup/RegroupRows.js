// The ways from a category to merging it and to moving its bills. `open` is a navigation call.
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';

export function RegroupRows({ categoryId, open }) {
  const { t } = useText();
  const { categoriesById } = useHousehold();
  const category = categoriesById.get(categoryId);
  if (!category || categoriesById.size < 2) return null;
  return (
    <View style={layout.close}>
      {category.billCount > 1 && (
        <ListRow
          icon="arrow-redo-outline"
          label={t('regroup.moveRow')}
          onPress={() => open('MoveSheet', { categoryId })}
        />
      )}
      <ListRow
        icon="git-merge-outline"
        label={t('regroup.mergeRow')}
        onPress={() => open('MergeSheet', { categoryId })}
      />
    </View>
  );
}
