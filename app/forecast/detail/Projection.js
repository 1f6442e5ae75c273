// One category's next twelve months, with what the user's own knowledge changes in them.
import { Table } from '@/components/Table';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { sumOfForecasts } from '@/core/forecast/household';
import { confidenceText } from '@/text/trust';
import { priceChangeFigure } from '@/text/working/knowledge';

export function Projection({ category, outlook: { projection, forecast, history } }) {
  const text = useText();
  const { t } = text;
  const { freshStart } = forecast.working.past;
  const changes = category.priceChanges.filter(
    ({ period }) => period > history.at(-1).period && period <= projection.at(-1).period,
  );
  const remarks = [
    ...changes.map((change) =>
      t('projection.priceChange', {
        period: text.period(change.period),
        change: priceChangeFigure(change, text, text.money),
      }),
    ),
    freshStart && t('knowledge.freshStart', { period: text.period(freshStart) }),
    Object.keys(category.withoutOneOffs).length > 0 && t('projection.oneOffs'),
    t(`projection.method.${category.method}`),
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
      {remarks.map((remark) => (
        <Hint key={remark}>{remark}</Hint>
      ))}
    </>
  );
}
