// The categories that are due this month and have no bill yet. A tap opens the editor on one.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';

const SHOWN_AT_FIRST = 12;

export function StillToEnter() {
  const { tintOf } = useTheme();
  const { navigate } = useNavigation();
  const { forecast, currentPeriod } = useHousehold();
  const text = useText();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const count = forecast.stillToEnter.length;
  if (count === 0) return null;

  return (
    <View style={layout.tight} testID="still-to-enter">
      <Text variant="label">
        {text.t('forecast.stillToEnter', { month: text.periodMonth(currentPeriod) })}
      </Text>
      <View style={layout.wrap}>
        {forecast.stillToEnter.slice(0, limit).map((category) => (
          <Chip
            key={category.id}
            icon="add"
            label={text.name(category)}
            aria-label={text.t('forecast.enterBill', { name: text.name(category) })}
            ground={tintOf(category.color)}
            onPress={() => navigate('BillSheet', { categoryId: category.id })}
          />
        ))}
        {count > limit && (
          <Button
            kind="plain"
            small
            label={text.t('forecast.showAll', { count })}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </View>
    </View>
  );
}
