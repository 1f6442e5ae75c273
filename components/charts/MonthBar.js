// One month of a category's chart: its bar, and the marks that go with it.
import { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/context/theme';

// A bill of zero keeps a sliver, so that it differs from a month with no bill.
const LEAST_HEIGHT = 2;
// The chart keeps this much free above its axis.
const HEADROOM = 18;

export function Bar({ kind, color, x, width, top, bottom }) {
  const { colors, inkOf } = useTheme();
  const ink = inkOf(color);
  const height = Math.max(LEAST_HEIGHT, bottom - top);
  const paint = {
    billed: { fill: ink, fillOpacity: 0.6 },
    baseline: { fill: ink },
    leftOut: { fill: colors.disabled, fillOpacity: 0.6 },
    projected: { fill: colors.veil, stroke: ink, strokeWidth: 1.5, strokeDasharray: '3 2' },
  }[kind];
  return <Rect x={x} y={bottom - height} width={width} height={height} rx={2} {...paint} />;
}

export function Whisker({ x, top, bottom }) {
  const d = `M${x - 3} ${top}h6M${x} ${top}V${bottom}M${x - 3} ${bottom}h6`;
  return <Path d={d} stroke={useTheme().colors.text} strokeWidth={1.5} fill="none" />;
}

export function PriceMark({ x, y }) {
  return <Path d={`M${x} ${y - 4}l4 4l-4 4l-4 -4z`} fill={useTheme().colors.text} />;
}

export function FreshStartMark({ x, top, bottom }) {
  const { text } = useTheme().colors;
  return (
    <G>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={text} />
      <Circle cx={x} cy={top} r={2.5} fill={text} />
    </G>
  );
}

/** Written above the axis, where no bar can reach, with a thread down to its own. */
function Caption({ x, right, top, children }) {
  const { colors } = useTheme();
  return (
    <G>
      <Line x1={x} x2={x} y1={HEADROOM - 3} y2={top} stroke={colors.muted} strokeDasharray="1 3" />
      <SvgText
        x={right}
        y={HEADROOM - 7}
        textAnchor="end"
        fontSize={11}
        fontFamily={fonts.strong}
        fill={colors.text}
      >
        {children}
      </SvgText>
    </G>
  );
}

/** `range` and `caption` are the forecast's, and are drawn only on its bar. */
export function MonthBar({ month, column, color, isTapped, range, caption }) {
  const { colors } = useTheme();
  const { x, width, bottom, yOf } = column;
  const { amountMinor, oneOffMinor } = month;
  const isForecast = month.kind === 'projected';
  const kind = month.isBeforeFreshStart ? 'leftOut' : month.kind;
  const middle = x + width / 2;
  const [ceiling, top, counted] = [Infinity, amountMinor, amountMinor - oneOffMinor].map(yOf);
  const highest = isForecast && range ? yOf(range.highMinor) : top;
  const bar = { color, x, width };
  return (
    <G>
      {isTapped && (
        <Rect
          x={x - 1}
          y={Math.min(top, bottom - LEAST_HEIGHT) - 1}
          width={width + 2}
          height={Math.max(LEAST_HEIGHT, bottom - top) + 2}
          rx={3}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
      {oneOffMinor > 0 && <Bar {...bar} kind="leftOut" top={top} bottom={counted} />}
      {amountMinor !== null && (oneOffMinor === 0 || amountMinor > oneOffMinor) && (
        <Bar {...bar} kind={kind} top={counted} bottom={bottom} />
      )}
      {isForecast && range && <Whisker x={middle} top={highest} bottom={yOf(range.lowMinor)} />}
      {isForecast && (
        <Caption x={middle} right={x + width + 8} top={highest}>
          {caption}
        </Caption>
      )}
      {month.priceChanges.length > 0 && <PriceMark x={middle} y={bottom + 5} />}
      {month.isFreshStart && <FreshStartMark x={x - 1.5} top={ceiling} bottom={bottom} />}
    </G>
  );
}
