// A category's months as bars, then its forecast with its range. Months come from
// core/forecast/chart.js, and `describe(month)` words a tapped one.
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { rangeEnds } from '@/text/trust';
import { Announced } from '../Announced';
import { Legend, LEGEND_SIZE } from './Legend';
import { Bar, FreshStartMark, MonthBar, PriceMark, Whisker } from './MonthBar';
import { MonthColumns } from './MonthColumns';

// A very wide range is cut off at this many times the tallest bar, or it would flatten them all.
const RANGE_DRAWN_TIMES = 2;

function legendSamples(months, color, hasRange) {
  const [middle, span] = [LEGEND_SIZE / 2, { top: 1, bottom: LEGEND_SIZE - 1 }];
  const has = (isShown) => months.some(isShown);
  const bar = (kind) => <Bar kind={kind} color={color} x={2} width={8} {...span} />;
  return {
    baseline: has(({ kind }) => kind === 'baseline') && bar('baseline'),
    projected: has(({ kind }) => kind === 'projected') && bar('projected'),
    range: hasRange && <Whisker x={middle} {...span} />,
    leftOut: has((month) => month.oneOffMinor > 0 || month.isBeforeFreshStart) && bar('leftOut'),
    priceChange: has((month) => month.priceChanges.length > 0) && (
      <PriceMark x={middle} y={middle} />
    ),
    freshStart: has((month) => month.isFreshStart) && (
      <FreshStartMark x={middle} top={3} bottom={LEGEND_SIZE} />
    ),
  };
}

export function MonthlyBars({ months, color, range, describe }) {
  const text = useText();
  const [tappedPeriod, setTappedPeriod] = useState(null);
  const tapped = months.find(({ period }) => period === tappedPeriod);
  const [first, last] = [months[0], months.at(-1)].map(({ period }) => text.period(period));
  const tallest = Math.max(...months.map(({ amountMinor }) => amountMinor));
  const ends = rangeEnds(range, text);
  const caption =
    text.money(months.at(-1).amountMinor) + (ends ? ` (${ends.low}–${ends.high})` : '');

  return (
    <View style={layout.tight}>
      <MonthColumns
        months={months}
        highestMinor={Math.max(
          tallest,
          Math.min(range?.highMinor ?? 0, RANGE_DRAWN_TIMES * tallest),
        )}
        draw={(month, column) => (
          <MonthBar
            {...{ month, column, color, caption }}
            range={ends && range}
            isTapped={month === tapped}
          />
        )}
        onTap={setTappedPeriod}
        label={text.t('detail.chart', { first, last })}
        testID="monthly-bars"
      />
      <Legend
        items={Object.entries(legendSamples(months, color, ends !== null))
          .filter(([, sample]) => sample)
          .map(([key, sample]) => ({ key, sample, label: text.t(`detail.legend.${key}`) }))}
      />
      <Announced
        onlyChanges
        variant={tapped ? 'label' : 'small'}
        tone={tapped ? 'text' : 'muted'}
        testID="chart-readout"
      >
        {tapped ? `${text.period(tapped.period)}: ${describe(tapped)}` : text.t('detail.tapHint')}
      </Announced>
    </View>
  );
}
