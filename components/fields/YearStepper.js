// A year between two arrows. An arrow whose year is undefined is disabled.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { Announced } from '../Announced';
import { IconButton } from '../Button';

export function YearStepper({ year, previous, next, onChange }) {
  const { t } = useText();
  const arrow = (icon, label, target) => (
    <IconButton
      repeats
      icon={icon}
      label={t(label)}
      disabled={target === undefined}
      onPress={() => onChange(target)}
    />
  );
  return (
    <View style={[layout.row, { gap: 0 }]}>
      {arrow('chevron-back', 'common.previousYear', previous)}
      <Announced onlyChanges variant="strong" maxFontSizeMultiplier={1.3}>
        {year}
      </Announced>
      {arrow('chevron-forward', 'common.nextYear', next)}
    </View>
  );
}
