// A score from 0 to 100 over `{ period, score }` months.
import { LineChart } from 'react-native-chart-kit/v2';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { ChartFrame } from './ChartFrame';

export function ScoreLine({ months }) {
  const { colors } = useTheme();
  const text = useText();
  const scores = months.map(({ period, score }) => `${text.period(period)}: ${score}`).join(', ');
  return (
    <ChartFrame>
      {(shared) => (
        <LineChart
          {...shared}
          data={months}
          series={[{ yKey: 'score', color: colors.link }]}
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
