// What a bill that is fixed, or comes now and then, is expected to cost in the next twelve months.
import { SummaryCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { useText } from '@/context/text';
import { sumOfForecasts } from '@/core/forecast/household';
import { allowanceOf } from '@/core/forecast/yearAhead';

export function YearCost({ plan, outlook }) {
  const text = useText();
  const next = outlook?.forecast;
  const yearMinor = next ? sumOfForecasts(outlook.projection) : allowanceOf(plan);
  if (!next && yearMinor === 0) return null;
  const remark = next
    ? text.t('about.inMonth', {
        amount: text.money(next.forecastMinor),
        month: text.periodMonth(next.period),
      })
    : text.t('projection.occasional');
  return (
    <SummaryCard
      caption={text.t('projection.title')}
      figure={text.money(yearMinor)}
      testID="year-cost"
    >
      <Text variant="small">{remark}</Text>
    </SummaryCard>
  );
}
