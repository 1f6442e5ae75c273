// A line of This month: a category, a figure, perhaps a button, and any further choices below.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';

const ICON = 36;
// About what the icon, the button and the margins take, and one character of an amount.
const TAKEN_WIDTH = 148;
const DIGIT_WIDTH = 10;
const LEAST_NAME_WIDTH = 80;

export function MonthRow({ category, detail, qualifier, figure, end, testID, onPress, children }) {
  const text = useText();
  const { width, fontScale } = useWindowDimensions();
  const needed = (LEAST_NAME_WIDTH + (figure?.length ?? 0) * DIGIT_WIDTH) * fontScale;
  const isBeside = needed <= width - TAKEN_WIDTH;
  const amount = figure && (
    <View style={isBeside ? styles.beside : styles.below}>
      {qualifier && (
        <Text variant="caption" tone="muted">
          {qualifier}
        </Text>
      )}
      <Text variant="strong" testID="month-figure">
        {figure}
      </Text>
    </View>
  );
  const Frame = onPress ? Touchable : View;
  return (
    <View testID={testID}>
      <View style={layout.row}>
        <Frame onPress={onPress} style={[layout.fill, styles.main]}>
          <CategoryIcon category={category} size={ICON} />
          <View style={layout.fill}>
            <Text variant="strong">{text.name(category)}</Text>
            {!isBeside && amount}
            {detail && (
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            )}
          </View>
          {isBeside && amount}
        </Frame>
        {end}
      </View>
      <View style={styles.under}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  beside: { alignItems: 'flex-end' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  under: { alignItems: 'flex-start', gap: space.xs, marginLeft: ICON + space.md },
});
