// A score from 0 to 100 over `{ period, score }` months.
import { LineChart } from 'react-native-chart-kit/v2';
import { colors } from '@/constants/theme';
import { useText } from '@/context/text';
import { ChartFrame } from './ChartFrame';

const SERIES = [{ yKey: 'score', color: colors.link }];

export function ScoreLine({ months }) {
  const text = useText();
  const scores = months.map(({ period, score }) => `${text.period(period)}: ${score}`).join(', ');
  return (
    <ChartFrame>
      {(shared) => (
        <LineChart
          {...shared}
          data={months}
          series={SERIES}
          yDomain={[0, 100]}
          showDots
          showHorizontalGridLines
          formatXLabel={text.shortPeriod}
          accessibilityLabel={text.t('accuracy.chart', { scores })}
          testID="accuracy-line"
        />
      )}
    </ChartFrame>
  );
}
