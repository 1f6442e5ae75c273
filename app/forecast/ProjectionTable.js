// Projected months with their confidence, and their total.
import { Table } from '@/components/Table';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { sumOfForecasts } from '@/core/forecast/household';
import { confidenceText } from '@/text/trust';

export function ProjectionTable({ months }) {
  const text = useText();
  return (
    <>
      <Table
        testID="projection"
        header={['common.month', 'confidence.title', 'accuracy.forecast'].map((key) => text.t(key))}
        rows={months.map(({ period, confidence, forecastMinor }) => [
          text.shortPeriod(period),
          confidenceText(confidence, text),
          text.money(forecastMinor),
        ])}
        footer={[text.t('common.total'), '', text.money(sumOfForecasts(months))]}
      />
      <Hint>{text.t('projection.hint')}</Hint>
    </>
  );
}
