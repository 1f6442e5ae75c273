// Months side by side on an axis of money. A month's whole column takes the tap, however short
// its bar, and `draw(month, column)` fills it.
import { BarChart } from 'react-native-chart-kit/v2';
import { useText } from '@/context/text';
import { monthOf } from '@/core/periods';
import { ChartFrame, OWN_SELECTION } from './ChartFrame';

// Left to itself, the axis of tiny or all-zero amounts would count in parts of a cent.
const SHORTEST_AXIS_MINOR = 300;
const WIDEST_BAR = 28;

/** A column is `{ x, width, bottom, yOf(minor) }`. */
export function MonthColumns({ months, highestMinor, draw, onTap, label, ...props }) {
  const text = useText();
  const topMinor = Math.max(SHORTEST_AXIS_MINOR, highestMinor);

  function renderBar({ bar }) {
    const width = Math.min(WIDEST_BAR, bar.width);
    return draw(months[bar.dataIndex], {
      x: bar.x + (bar.width - width) / 2,
      width,
      bottom: bar.baselineY,
      yOf: (minor) => bar.baselineY - (bar.height * Math.min(minor, topMinor)) / topMinor,
    });
  }

  return (
    <ChartFrame>
      {(shared) => (
        <BarChart
          {...shared}
          data={months.map(({ period }) => ({ period, topMinor }))}
          yKey="topMinor"
          yTickCount={4}
          barWidthRatio={0.85}
          formatXLabel={(period) =>
            `${text.shortMonthName(monthOf(period))} ’${period.slice(2, 4)}`
          }
          formatYLabel={(minor) => text.number(minor / 100, 2)}
          {...OWN_SELECTION}
          interaction={{ onSelect: ({ raw }) => onTap(raw.period) }}
          renderBar={renderBar}
          accessibilityLabel={label}
          {...props}
        />
      )}
    </ChartFrame>
  );
}
