// The year ahead as bars stacked by category, with a line at what is put aside each month.
import { View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';
import { distinctColors } from '@/constants/categoryColors';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { sumOfForecasts } from '@/core/forecast/household';
import { monthOf } from '@/core/periods';
import { Legend, LEGEND_SIZE, swatch } from './Legend';
import { MonthColumns } from './MonthColumns';

// Past this many the colours cannot be told apart, so the rest are drawn as one.
const MOST_LAYERS = 8;
const SEAM = 1;

/** Categories of one name in several homes make one layer. */
function layersOf(shares, text, { colors, inkOf }) {
  const names = new Map(shares.map(({ category }) => [category, text.name(category)]));
  const colorsByName = new Map();
  for (const [{ color }, name] of names) if (!colorsByName.has(name)) colorsByName.set(name, color);
  const named = [...colorsByName.keys()].slice(0, MOST_LAYERS);
  const fills = distinctColors(named.map((name) => colorsByName.get(name)));
  const layers = named.map((name, key) => ({
    key,
    label: name,
    fill: inkOf(fills[key]),
    holds: (bill) => names.get(bill.category) === name,
  }));
  if (colorsByName.size === named.length) return layers;
  const holds = (bill) => !named.includes(names.get(bill.category));
  return [
    ...layers,
    { key: 'rest', label: text.t('projection.rest'), fill: colors.disabled, holds },
  ];
}

/** `year` is what `yearAhead` gives. */
export function StackedMonths({ year, tappedPeriod, onTap }) {
  const text = useText();
  const theme = useTheme();
  const { colors } = theme;
  const { months, shares, setAsideMinor } = year;
  const layers = layersOf(shares, text, theme);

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
