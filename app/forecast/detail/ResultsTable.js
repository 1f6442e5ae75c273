// Forecasts beside the bills that followed, newest first. `missOf(month)` words the last column.
import { Table } from '@/components/Table';
import { useText } from '@/context/text';

export function ResultsTable({ months, missTitle, missOf, testID }) {
  const text = useText();
  return (
    <Table
      testID={testID}
      header={['common.month', 'accuracy.forecast', 'accuracy.actual', missTitle].map((key) =>
        text.t(key),
      )}
      rows={[...months]
        .reverse()
        .map((month) => [
          text.shortPeriod(month.period),
          text.amount(month.forecastMinor),
          month.actualMinor === null ? '–' : text.amount(month.actualMinor),
          missOf(month),
        ])}
    />
  );
}
