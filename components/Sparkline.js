// A card's small chart: a bar for each amount (null is a gap), then `next` as a solid one.
// It is decoration, and two paths whatever the number of bars.
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/theme';

const BAR = 4;
const PITCH = 5.5;
const LEAST_HEIGHT = 2;

export function Sparkline({ amounts, next = null, color, height = 24 }) {
  const ink = useTheme().inkOf(color);
  const highest = Math.max(1, next, ...amounts);
  function bar(amount, at) {
    if (amount === null) return '';
    const tall = Math.max(LEAST_HEIGHT, Math.round((height * amount) / highest));
    return `M${at * PITCH} ${height}v${-tall}h${BAR}v${tall}z`;
  }
  const count = amounts.length + (next === null ? 0 : 1);
  return (
    <Svg width={Math.max(0, (count - 1) * PITCH + BAR)} height={height} aria-hidden>
      <Path d={amounts.map(bar).join('')} fill={ink} fillOpacity={0.45} />
      {next !== null && <Path d={bar(next, amounts.length)} fill={ink} />}
    </Svg>
  );
}
