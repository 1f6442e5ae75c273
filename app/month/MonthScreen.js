// This month: its total, its bills, and the way to due days.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useToasts } from '@/hooks/useToasts';
import { useUsage } from '@/hooks/useUsage';
import { useWhileInView } from '@/hooks/useWhileInView';
import { linesOf } from './monthLines';
import { MonthTotal } from './MonthTotal';
import { SendMonth } from './SendMonth';
import { useMonthActions } from './useMonthActions';
import { useMonthOverview, useScoring } from './useMonthOverview';

// Most homes have fewer lines than this; the rest are drawn as they scroll near.
const LINES_DRAWN_AT_ONCE = 24;
// The last row can be scrolled clear of a toast.
const TOAST_CLEARANCE = 96;

function DueDaysLink() {
  const { navigate } = useNavigation();
  const { t } = useText();
  return (
    <ListRow
      icon="calendar-outline"
      label={t('pay.settings')}
      onPress={() => navigate('Reminders')}
      style={styles.link}
    />
  );
}

const MonthList = memo(function MonthList({ overview, usage }) {
  const { t } = useText();
  return (
    <FlatList
      data={linesOf(overview, usage, t)}
      renderItem={({ item }) => <View style={styles.line}>{item.element}</View>}
      initialNumToRender={LINES_DRAWN_AT_ONCE}
      windowSize={5}
      ListHeaderComponent={<MonthTotal overview={overview} />}
      ListFooterComponent={overview.payments && <DueDaysLink />}
      contentContainerStyle={styles.list}
    />
  );
});

export function MonthScreen() {
  const text = useText();
  const overview = useWhileInView(useMonthOverview());
  const usage = useWhileInView(useUsage());
  const { openEditor } = useMonthActions();
  useScoring(overview);
  useFocusEffect(useToasts().makeRoomForRows);
  return (
    <Screen
      back
      title={text.period(overview.period)}
      scrolls={false}
      action={
        <>
          <SendMonth overview={overview} />
          <IconButton icon="add" label={text.t('editor.add')} onPress={() => openEditor()} />
        </>
      }
    >
      <MonthList {...{ overview, usage }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs, paddingBottom: TOAST_CLEARANCE },
  line: { paddingTop: space.sm },
  link: { marginTop: space.xl },
});
