// The Forecast tab: next month's total, what is still to enter, and a card per category.
import { FlatList, StyleSheet, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/Button';
import { Pill, SummaryCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useBudgets } from '@/hooks/useBudgets';
import { OverrunBanner } from '../budgets/Overruns';
import { NoBillsYet } from '../NoBillsYet';
import { ProBadge } from '../pro/proOnly';
import { ForecastCard } from './ForecastCard';
import { ConfidencePill } from './ForecastFacts';

// Most homes have fewer categories than this; the rest are drawn as they scroll near.
const CARDS_DRAWN_AT_ONCE = 16;

const Gap = () => <View style={styles.gapAbove} />;

export function ForecastScreen({ navigation }) {
  const { forecast } = useHousehold();
  const text = useText();
  const budgets = useBudgets();
  const { entries, total } = forecast;

  if (entries.length === 0) {
    return (
      <Screen tab>
        <NoBillsYet
          icon="trending-up"
          title={text.t('forecast.empty')}
          hint={text.t('forecast.emptyHint')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      tab
      scrolls={false}
      floating={
        <AddButton label={text.t('editor.add')} onPress={() => navigation.navigate('BillSheet')} />
      }
    >
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.category.id}
        renderItem={({ item }) => <ForecastCard {...item} budget={budgets.get(item.category.id)} />}
        windowSize={5}
        initialNumToRender={CARDS_DRAWN_AT_ONCE}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={[layout.stack, styles.gapBelow]}
        ListFooterComponentStyle={styles.gapAbove}
        ListHeaderComponent={
          <>
            <SummaryCard
              caption={text.t('forecast.totalFor', { period: text.period(total.period) })}
              figure={text.money(total.forecastMinor)}
              testID="forecast-total"
            >
              {total.confidence === null ? (
                <Pill label={text.t('forecast.nothingDue')} />
              ) : (
                <ConfidencePill forecast={total} />
              )}
            </SummaryCard>
            <OverrunBanner budgets={budgets} />
          </>
        }
        ListFooterComponent={
          <ListRow
            icon="calendar-outline"
            label={text.t('projection.title')}
            detail={text.t('projection.household')}
            badge={<ProBadge />}
            onPress={() => navigation.navigate('YearAhead')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gapAbove: { paddingTop: space.md },
  gapBelow: { paddingBottom: space.md },
  list: { paddingHorizontal: space.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
});
