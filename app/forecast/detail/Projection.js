// One category's next twelve months, with what the user's own knowledge changes in them.
import { Notice } from '@/components/Notice';
import { Table } from '@/components/Table';
import { Hint } from '@/components/Text';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { priceChangesIn } from '@/core/forecast/chart';
import { sumOfForecasts } from '@/core/forecast/household';
import { periodsFrom } from '@/core/periods';
import { isOneOff } from '@/core/plan/ledger';
import { priceChangeText } from '@/text/plan';
import { confidenceText } from '@/text/trust';

export function Projection({ category, plan, outlook: { projection, forecast, caveats } }) {
  const { target } = useHousehold().forecast.calendar;
  const text = useText();
  const { t } = text;
  const { freshStart } = forecast.working.past;
  const changes = periodsFrom(target, 12).flatMap((period) => priceChangesIn(plan, period));
  const remarks = [
    ...changes.map((change) =>
      t('projection.priceChange', { change: priceChangeText(change, text) }),
    ),
    freshStart && t('knowledge.freshStart', { period: text.period(freshStart) }),
    category.bills.some(isOneOff) && t('projection.oneOffs'),
    t(`projection.method.${plan.kind === 'fixed' ? 'fixed' : plan.method}`),
  ].filter(Boolean);
  return (
    <>
      <Table
        testID="projection"
        header={['common.month', 'confidence.title', 'accuracy.forecast'].map((key) => t(key))}
        rows={projection.map(({ period, confidence, forecastMinor }) => [
          text.shortPeriod(period),
          confidenceText(confidence, text),
          text.money(forecastMinor),
        ])}
        footer={[t('common.total'), '', text.money(sumOfForecasts(projection))]}
      />
      <Notice
        kind="caution"
        message={
          caveats.includes('seenOnce') &&
          t('projection.caveats.seenOnce', { names: text.name(category) })
        }
      />
      {remarks.map((remark, at) => (
        <Hint key={at}>{remark}</Hint>
      ))}
    </>
  );
}
