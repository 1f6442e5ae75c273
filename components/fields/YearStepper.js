// A year between two arrows. An arrow whose year is undefined is disabled.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { IconButton } from '../Button';
import { Text } from '../Text';

export function YearStepper({ year, previous, next, onChange }) {
  const { t } = useText();
  const arrow = (icon, label, target) => (
    <IconButton
      icon={icon}
      label={t(label)}
      disabled={target === undefined}
      onPress={() => onChange(target)}
    />
  );
  return (
    <View style={layout.row}>
      {arrow('chevron-back', 'common.previousYear', previous)}
      <Text variant="strong" aria-live="polite">
        {year}
      </Text>
      {arrow('chevron-forward', 'common.nextYear', next)}
    </View>
  );
}
