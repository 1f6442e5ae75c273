// The Forecast tab: next month's total, what is still to enter, and a card per category.
import { AddButton } from '@/components/Button';
import { Pill, SummaryCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useBudgets } from '@/hooks/useBudgets';
import { confidenceText } from '@/text/trust';
import { OverrunBanner } from '../budgets/Overruns';
import { NoBillsYet } from '../NoBillsYet';
import { ProBadge } from '../pro/proOnly';
import { ForecastCard } from './ForecastCard';
import { StillToEnter } from './StillToEnter';

export function ForecastScreen({ navigation }) {
  const { profile, forecast } = useHousehold();
  const text = useText();
  const budgets = useBudgets();
  const { entries, total } = forecast;

  if (entries.length === 0) {
    return (
      <Screen title={text.name(profile)}>
        <NoBillsYet
          icon="trending-up"
          title={text.t('forecast.empty')}
          hint={text.t('forecast.emptyHint')}
        />
      </Screen>
    );
  }

  const trust =
    total.confidence === null
      ? text.t('forecast.nothingDue')
      : text.t('forecast.confidence', { value: confidenceText(total.confidence, text) });

  return (
    <Screen
      title={text.name(profile)}
      floating={
        <AddButton label={text.t('editor.add')} onPress={() => navigation.navigate('BillSheet')} />
      }
    >
      <SummaryCard
        caption={text.t('forecast.totalFor', { period: text.period(total.period) })}
        figure={text.money(total.forecastMinor)}
        testID="forecast-total"
      >
        <Pill label={trust} />
      </SummaryCard>
      <OverrunBanner budgets={budgets} />
      <StillToEnter />
      {entries.map((entry) => (
        <ForecastCard key={entry.category.id} {...entry} budget={budgets.get(entry.category.id)} />
      ))}
      <ListRow
        icon="calendar-outline"
        label={text.t('projection.title')}
        detail={text.t('projection.household')}
        badge={<ProBadge />}
        onPress={() => navigation.navigate('YearAhead')}
      />
    </Screen>
  );
}
