// The small facts that go with a forecast, on its card and in its detail.
import { Pill } from '@/components/Card';
import { Text } from '@/components/Text';
import { useText } from '@/context/text';
import { monthsBetween } from '@/core/periods';
import { confidenceText, rangeSentence } from '@/text/trust';

const DIRECTIONS = {
  up: { icon: 'arrow-up', tone: 'danger' },
  down: { icon: 'arrow-down', tone: 'good' },
  flat: { icon: 'arrow-forward', tone: 'text' },
};

export function ChangePill({ forecast: { period, direction, changePct, working } }) {
  const text = useText();
  const percent = (direction === 'flat' ? text.signedPercent : text.percent)(changePct);
  // The year is named when the latest bill is too old for its month to be obvious.
  const latest = working.latest.period;
  const month = monthsBetween(latest, period) < 12 ? text.periodMonth(latest) : text.period(latest);
  return (
    <Pill {...DIRECTIONS[direction]} label={text.t(`forecast.${direction}`, { percent, month })} />
  );
}

export function ConfidencePill({ forecast }) {
  const text = useText();
  const value = confidenceText(forecast.confidence, text);
  return <Pill label={text.t('forecast.confidence', { value })} />;
}

export function LikelyRange({ range, style }) {
  const text = useText();
  if (!range || range.lowMinor === range.highMinor) return null;
  return (
    <Text variant="small" style={style}>
      {rangeSentence(range, text)}
    </Text>
  );
}
