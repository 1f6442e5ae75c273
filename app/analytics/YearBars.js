// A year's monthly totals beside those of the year before, with a tapped month's amounts.
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { Announced } from '@/components/Announced';
import { ChartFrame, OWN_SELECTION } from '@/components/charts/ChartFrame';
import { Legend, swatch } from '@/components/charts/Legend';
import { Disclosure } from '@/components/Disclosure';
import { Table } from '@/components/Table';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { monthOf } from '@/core/periods';

// A total of zero keeps a sliver, so that it differs from a month with no bill.
const LEAST_HEIGHT = 2;
// Left to itself, the axis of tiny or all-zero amounts would count in parts of a cent.
const SHORTEST_AXIS = [0, 300];

function drawBar({ bar, fill }, isDimmed) {
  const height = Math.max(LEAST_HEIGHT, bar.height);
  return (
    <Rect
      x={bar.x}
      y={bar.baselineY - height}
      width={bar.width}
      height={height}
      rx={2}
      fill={fill}
      opacity={isDimmed ? 0.45 : 1}
    />
  );
}

export function YearBars({ year, months }) {
  const text = useText();
  const { colors } = useTheme();
  const [tappedPeriod, setTappedPeriod] = useState(null);
  const tapped = months.find(({ period }) => period === tappedPeriod);
  const series = [
    { yKey: 'earlierMinor', label: String(year - 1), color: colors.pastBar },
    { yKey: 'amountMinor', label: String(year), color: colors.link },
  ].filter(({ yKey }) => months.some((month) => month[yKey] !== null));
  const highest = Math.max(...months.flatMap((month) => series.map(({ yKey }) => month[yKey])));

  const money = (minor) => (minor === null ? text.t('analytics.noBills') : text.money(minor));
  function readout({ period, amountMinor, earlierMinor }) {
    const earlier = earlierMinor === null ? '' : ` (${year - 1}: ${money(earlierMinor)})`;
    return `${text.period(period)}: ${money(amountMinor)}${earlier}`;
  }

  return (
    <View style={layout.tight}>
      <Announced
        onlyChanges
        variant={tapped ? 'label' : 'small'}
        tone={tapped ? 'text' : 'muted'}
        testID="chart-readout"
      >
        {tapped ? readout(tapped) : text.t('analytics.tapHint')}
      </Announced>
      <ChartFrame>
        {(shared) => (
          <BarChart
            {...shared}
            data={months}
            series={series}
            yDomain={highest < SHORTEST_AXIS[1] ? SHORTEST_AXIS : undefined}
            yTickCount={4}
            barWidthRatio={0.8}
            formatXLabel={(period) => text.shortMonthName(monthOf(period))}
            formatYLabel={(minor) => text.number(minor / 100, 2)}
            {...OWN_SELECTION}
            interaction={{ onSelect: ({ raw }) => setTappedPeriod(raw.period) }}
            renderBar={(drawn) => drawBar(drawn, tapped && tapped !== months[drawn.bar.dataIndex])}
            accessibilityLabel={text.t('analytics.chart', { year })}
            testID="monthly-bars"
          />
        )}
      </ChartFrame>
      {series.length > 1 && (
        <Legend
          items={series.map(({ label, color }) => ({ key: label, label, sample: swatch(color) }))}
        />
      )}
      <Disclosure label={text.t('analytics.asTable')}>
        <Table
          header={[text.t('common.month'), ...series.map(({ label }) => label)]}
          rows={months.map((month) => [
            text.periodMonth(month.period),
            ...series.map(({ yKey }) => money(month[yKey])),
          ])}
        />
      </Disclosure>
    </View>
  );
}
