// A bill's rhythm, one tap from changing it. A monthly bill has no such line.
import { useNavigation } from '@react-navigation/native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { intervalOf } from '@/core/forecast/rhythm';
import { scheduleText } from '@/text/outlook';

export function RhythmLine({ category, schedule, style }) {
  const { navigate } = useNavigation();
  const text = useText();
  if (!schedule.isStopped && intervalOf(schedule.months) === 1) return null;
  return (
    <Touchable
      style={[layout.row, style]}
      onPress={() => navigate('RhythmSheet', { categoryId: category.id })}
      testID="rhythm-line"
    >
      <Icon name={schedule.isStopped ? 'pause-circle-outline' : 'repeat'} size={16} tone="muted" />
      <Text variant="caption" style={layout.fill}>
        {scheduleText(schedule, text)}
      </Text>
      <Text variant="label">{text.t('forecast.change')}</Text>
    </Touchable>
  );
}
