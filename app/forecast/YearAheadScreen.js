// The household's next twelve months, with every category summed.
import { SummaryCard } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { projectHousehold, sumOfForecasts } from '@/core/forecast/household';
import { ProjectionTable } from './ProjectionTable';

export function YearAheadScreen() {
  const text = useText();
  const months = projectHousehold(useHousehold().forecast);
  return (
    <Screen title={text.t('projection.title')} back>
      <SummaryCard
        caption={text.t('projection.yearTotal')}
        figure={text.money(sumOfForecasts(months))}
      />
      <ProjectionTable months={months} />
    </Screen>
  );
}
