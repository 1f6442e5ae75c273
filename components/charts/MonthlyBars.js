// Monthly amounts as bars, with a tapped bar's amount and the same figures as a table.
// A month is `{ period, amountMinor, kind }`; a null amount is a gap, and `kind` styles the bar.
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { monthOf } from '@/core/periods';
import { Announced } from '../Announced';
import { Disclosure } from '../Disclosure';
import { Table } from '../Table';
import { Text } from '../Text';
import { ChartFrame } from './ChartFrame';

// A bill of zero keeps a sliver, so that it differs from a month with no bill.
const LEAST_HEIGHT = 2;

function Bar({ kind, color, selected, x, bottom, width, height }) {
  const { colors, tintOf, inkOf } = useTheme();
  const drawn = Math.max(LEAST_HEIGHT, height);
  const top = bottom - drawn;
  const paint = {
    billed: { fill: inkOf(color) },
    baseline: { fill: colors.text },
    projected: {
      fill: tintOf(color),
      stroke: inkOf(color),
      strokeWidth: 1.5,
      strokeDasharray: '3 2',
    },
  }[kind];
  return (
    <G>
      {selected && (
        <Rect
          x={x - 2}
          y={top - 2}
          width={width + 4}
          height={drawn + 4}
          rx={3}
          fill={colors.accent}
        />
      )}
      <Rect x={x} y={top} width={width} height={drawn} rx={2} {...paint} />
      {kind === 'baseline' && <Circle cx={x + width / 2} cy={top - 5} r={2.5} fill={colors.text} />}
    </G>
  );
}

function Legend({ kinds, color }) {
  const { t } = useText();
  return (
    <View style={[layout.wrap, { columnGap: space.lg }]}>
      {kinds.map((kind) => (
        <View key={kind} style={layout.row}>
          <Svg width={10} height={22} aria-hidden>
            <Bar kind={kind} color={color} x={1} bottom={20} width={8} height={12} />
          </Svg>
          <Text variant="caption" tone="muted">
            {t(`detail.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MonthlyBars({ months, color, isOneYear }) {
  const text = useText();
  const [tappedPeriod, setTappedPeriod] = useState(null);
  const tapped = months.find(({ period }) => period === tappedPeriod);
  const kinds = ['billed', 'baseline', 'projected'].filter((kind) =>
    months.some((month) => month.kind === kind),
  );
  const [first, last] = [months[0], months.at(-1)].map(({ period }) => text.period(period));

  function describe({ amountMinor, kind }) {
    if (amountMinor === null) return text.t('detail.noBill');
    const amount = text.money(amountMinor);
    return kind === 'billed' ? amount : `${amount} (${text.t(`detail.${kind}`)})`;
  }

  function axisLabel(period) {
    const month = text.shortMonthName(monthOf(period));
    return isOneYear ? month : `${month} ’${period.slice(2, 4)}`;
  }

  return (
    <View style={layout.tight}>
      <Announced
        onlyChanges
        variant={tapped ? 'label' : 'small'}
        tone={tapped ? 'text' : 'muted'}
        testID="chart-readout"
      >
        {tapped ? `${text.period(tapped.period)}: ${describe(tapped)}` : text.t('detail.tapHint')}
      </Announced>
      <ChartFrame>
        {(shared) => (
          <BarChart
            {...shared}
            data={months}
            yKey="amountMinor"
            yTickCount={4}
            barWidthRatio={0.85}
            formatXLabel={axisLabel}
            formatYLabel={(minor) => text.number(minor / 100, 2)}
            tooltip={false}
            selectionAnimation={false}
            interaction={{ onSelect: ({ raw }) => setTappedPeriod(raw.period) }}
            renderBar={({ bar }) => (
              <Bar
                kind={bar.raw.kind}
                color={color}
                selected={bar.raw === tapped}
                x={bar.x}
                bottom={bar.baselineY}
                width={bar.width}
                height={bar.height}
              />
            )}
            accessibilityLabel={text.t('detail.chart', { first, last })}
            testID="monthly-bars"
          />
        )}
      </ChartFrame>
      {kinds.length > 1 && <Legend kinds={kinds} color={color} />}
      <Disclosure label={text.t('detail.chartTable')}>
        <Table
          header={[text.t('common.month'), text.t('common.amount')]}
          rows={months.map((month) => [text.shortPeriod(month.period), describe(month)])}
        />
      </Disclosure>
    </View>
  );
}
