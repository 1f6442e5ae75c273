// The year ahead as bars stacked by category, with a line at what is put aside each month.
import { View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { sumOfForecasts } from '@/core/forecast/household';
import { monthOf } from '@/core/periods';
import { Legend, LEGEND_SIZE } from './Legend';
import { MonthColumns } from './MonthColumns';

// Past this many the colours cannot be told apart, so the rest are drawn as one.
const MOST_LAYERS = 8;
const SEAM = 1;

/** `year` is what `yearAhead` gives, and `nameOf` names a category. */
export function StackedMonths({ year, nameOf, tappedPeriod, onTap }) {
  const text = useText();
  const { colors, inkOf } = useTheme();
  const { months, shares, setAsideMinor } = year;
  const named = shares.slice(0, MOST_LAYERS).map(({ category }) => category);
  const layers = named.map((category) => ({
    key: category.id,
    label: nameOf(category),
    fill: inkOf(category.color),
    holds: (bill) => bill.category === category,
  }));
  if (shares.length > named.length) {
    const holds = (bill) => !named.includes(bill.category);
    layers.push({ key: 'rest', label: text.t('projection.rest'), fill: colors.disabled, holds });
  }

  const level = (x1, x2, y) => (
    <Line {...{ x1, x2 }} y1={y} y2={y} stroke={colors.text} strokeDasharray="3 2" />
  );

  function draw({ period, bills }, { x, width, bottom, yOf }) {
    let stackedMinor = 0;
    const opacity = tappedPeriod && tappedPeriod !== period ? 0.45 : 1;
    const pieces = layers.map(({ key, fill, holds }) => {
      const floor = yOf(stackedMinor);
      stackedMinor += sumOfForecasts(bills.filter(holds));
      const y = yOf(stackedMinor);
      const height = floor - y - (floor < bottom && floor - y > 2 * SEAM ? SEAM : 0);
      return height > 0 && <Rect key={key} {...{ x, y, width, height, fill, opacity }} rx={1.5} />;
    });
    return (
      <G>
        {pieces}
        {level(x - 2, x + width + 2, yOf(setAsideMinor))}
      </G>
    );
  }

  const swatch = (fill) => <Rect width={LEGEND_SIZE} height={LEGEND_SIZE} rx={3} fill={fill} />;
  return (
    <View style={layout.tight}>
      <MonthColumns
        months={months}
        highestMinor={Math.max(setAsideMinor, ...months.map((month) => month.forecastMinor))}
        draw={draw}
        formatXLabel={(period) => text.shortMonthName(monthOf(period))}
        onTap={onTap}
        label={text.t('projection.chart')}
        testID="year-bars"
      />
      <Legend
        items={[
          ...layers.map(({ key, label, fill }) => ({ key, label, sample: swatch(fill) })),
          {
            key: 'setAside',
            label: text.t('projection.setAside'),
            sample: level(0, LEGEND_SIZE, LEGEND_SIZE / 2),
          },
        ]}
      />
    </View>
  );
}
