// A suggested setting with its evidence. One tap accepts it, and one dismisses it for good.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { useCategorySettings } from '@/hooks/useCategorySettings';
import { suggestionSentence } from '@/text/trust';

export function Suggestion({ category, suggestion }) {
  const styles = useStyles();
  const text = useText();
  const { accept, dismiss } = useCategorySettings();
  return (
    <View style={styles.frame} testID="suggestion">
      <View style={layout.row}>
        <Icon name="bulb-outline" tone="caution" />
        <Text variant="small" style={layout.fill}>
          {suggestionSentence(suggestion, text)}
        </Text>
      </View>
      <View style={layout.wrap}>
        <Button
          kind="soft"
          small
          label={text.t(`suggestion.${suggestion.kind}.accept`)}
          onPress={() => accept(category, suggestion)}
        />
        <Button
          kind="plain"
          small
          label={text.t('suggestion.dismiss')}
          onPress={() => dismiss(category, suggestion)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
}));
