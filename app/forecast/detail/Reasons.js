// The full working of a forecast, and how far to trust it. Neither is drawn until it is opened.
import { StyleSheet, View } from 'react-native';
import { Disclosure } from '@/components/Disclosure';
import { Section } from '@/components/Screen';
import { Table } from '@/components/Table';
import { Hint } from '@/components/Text';
import { Figure, Working } from '@/components/Working';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { chartMonthText } from '@/text/outlook';
import { explainConfidence, explainRange } from '@/text/trust';
import { Accuracy } from './Accuracy';
import { ResultsTable } from './ResultsTable';

const Part = (props) => <Section variant="strong" style={styles.part} {...props} />;

export const Steps = ({ steps }) => (
  <View testID="working">
    {steps.map(({ key, title, lines }, index) => (
      <Part key={key} title={`${index + 1}. ${title}`}>
        <Working lines={lines} />
      </Part>
    ))}
  </View>
);

export function ChartTable({ months }) {
  const text = useText();
  return (
    <Table
      header={[text.t('common.month'), text.t('common.amount')]}
      rows={months.map((month) => [text.shortPeriod(month.period), chartMonthText(month, text)])}
    />
  );
}

export function Trust({ plan, outlook }) {
  const text = useText();
  const { t } = text;
  const { forecast, backtest, replayed } = outlook;
  const noBacktest = plan.kind === 'fixed' ? 'backtest.notForFixed' : 'backtest.none';
  return (
    <View>
      {forecast && (
        <>
          <Part title={t('range.title')}>
            <Working lines={explainRange(outlook, text)} />
          </Part>
          <Part title={t('confidence.title')}>
            <Working lines={explainConfidence(forecast.working, text)} />
          </Part>
        </>
      )}
      <Part title={t('accuracy.title')} testID="accuracy">
        <Accuracy plan={plan} outlook={outlook} />
      </Part>
      <Part title={t('backtest.title')} testID="backtest">
        {backtest && <Figure label={t('backtest.score')} value={backtest.score} isSum />}
        <Hint>{t(backtest ? 'backtest.meaning' : noBacktest, { ...backtest })}</Hint>
        {replayed.length > 0 && (
          <Disclosure label={t('backtest.months')}>
            <ResultsTable months={replayed} />
          </Disclosure>
        )}
      </Part>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { marginTop: 0, paddingHorizontal: space.xs, paddingVertical: space.sm },
});
