// Forecasts beside the bills that followed, newest first and two years at a time.
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Table } from '@/components/Table';
import { useText } from '@/context/text';
import { missPct } from '@/core/accuracy';

const MONTHS_AT_A_TIME = 24;

export function ResultsTable({ months, testID }) {
  const text = useText();
  const [count, setCount] = useState(MONTHS_AT_A_TIME);
  function missOf(month) {
    if (month.leftOut) return text.t(`accuracy.${month.leftOut}`);
    return month.actualMinor > 0 ? text.percent(missPct(month)) : '–';
  }
  return (
    <>
      <Table
        testID={testID}
        header={['common.month', 'accuracy.forecast', 'accuracy.actual', 'accuracy.miss'].map(
          (key) => text.t(key),
        )}
        rows={months
          .slice(-count)
          .reverse()
          .map((month) => [
            text.shortPeriod(month.period),
            text.amount(month.forecastMinor),
            month.actualMinor === null ? '–' : text.amount(month.actualMinor),
            missOf(month),
          ])}
      />
      {months.length > count && (
        <Button
          kind="plain"
          small
          label={text.t('detail.earlier')}
          onPress={() => setCount(count + MONTHS_AT_A_TIME)}
        />
      )}
    </>
  );
}
