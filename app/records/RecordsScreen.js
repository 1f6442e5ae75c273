// The Records tab: every bill by month, newest first, with a filter by category.
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton, Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { choiceChips } from '@/components/fields/ChoiceField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { useAttempt } from '@/hooks/useAction';
import { useDeleteBill } from '@/hooks/useDeleteBill';
import { useRecords } from '@/hooks/useRecords';
import { RecordRow } from './RecordRow';

// By default the list holds its place, which would hide a bill added at the top.
const FOLLOW_THE_TOP = { disabled: true };

function MonthHeading({ period, totalMinor }) {
  const text = useText();
  return (
    <View style={[layout.ends, styles.heading]} testID="record-month">
      <Text role="heading" aria-level={2} variant="label">
        {text.period(period)}
      </Text>
      <Text variant="label" tone="muted">
        {text.money(totalMinor)}
      </Text>
    </View>
  );
}

function CategoryFilter({ chosen, onChange }) {
  const { tintOf } = useTheme();
  const text = useText();
  const offered = useHousehold().categories.filter((each) => each.billCount > 0 || each === chosen);
  if (offered.length === 0) return null;
  const options = [
    { value: undefined, label: text.t('records.all') },
    ...offered.map((each) => ({
      value: each.id,
      label: text.name(each),
      ground: tintOf(each.color),
    })),
  ];
  return (
    <View role="radiogroup" aria-label={text.t('records.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filter}
      >
        {choiceChips(options, chosen?.id, onChange)}
      </ScrollView>
    </View>
  );
}

export function RecordsScreen({ navigation }) {
  const text = useText();
  const attempt = useAttempt();
  const deleteBill = useDeleteBill();
  const [chosenId, setChosenId] = useState();
  const chosen = useHousehold().categoriesById.get(chosenId);
  const { items, loadMore } = useRecords(chosen);

  const edit = useCallback((bill) => navigation.navigate('BillSheet', { bill }), [navigation]);
  const remove = useCallback((bill) => attempt(() => deleteBill(bill.id)), [attempt, deleteBill]);
  const drawItem = useCallback(
    ({ item: { bill, category, period, totalMinor } }) =>
      bill ? (
        <RecordRow bill={bill} category={category} onEdit={edit} onDelete={remove} />
      ) : (
        <MonthHeading period={period} totalMinor={totalMinor} />
      ),
    [edit, remove],
  );

  const add = () => navigation.navigate('BillSheet', { categoryId: chosen?.id });
  return (
    <Screen
      tab
      title={text.t('tabs.records')}
      scrolls={false}
      action={
        <Button
          kind="soft"
          small
          icon="download-outline"
          label={text.t('importScreen.title')}
          onPress={() => navigation.navigate('Import')}
        />
      }
      floating={<AddButton label={text.t('editor.add')} onPress={add} testID="add-bill" />}
    >
      <CategoryFilter chosen={chosen} onChange={setChosenId} />
      {items?.length === 0 && (
        <EmptyState
          icon="receipt-outline"
          title={
            chosen
              ? text.t('records.emptyIn', { name: text.name(chosen) })
              : text.t('records.empty')
          }
          hint={text.t('records.emptyHint')}
        />
      )}
      {items?.length > 0 && (
        <FlashList
          key={chosen?.id}
          data={items}
          renderItem={drawItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => (item.bill ? 'bill' : 'month')}
          maintainVisibleContentPosition={FOLLOW_THE_TOP}
          // A hidden list in a browser has no height, and would ask for every page.
          onEndReached={() => navigation.isFocused() && loadMore()}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  heading: { paddingVertical: space.sm },
});
