// A header's title over its subtitle. A tab's title also names the home, and switches it for Pro.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A title is large already, and has to share its line with the header's actions.
const LARGEST_SCALE = 1.2;
// A longer name of a home is set smaller, or it would wrap beside those actions.
const LONGEST_LARGE_NAME = { narrow: 11, wide: 16 };

export function ScreenTitle({ title, subtitle, variant = 'title', tone, switches }) {
  const chevron = (size) => <Icon name="chevron-down" size={size} tone={tone} />;
  return (
    <View style={layout.shrink}>
      <View style={styles.line}>
        <Text
          role="heading"
          variant={variant}
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_SCALE}
          style={layout.shrink}
        >
          {title}
        </Text>
        {switches && !subtitle && chevron(20)}
      </View>
      {subtitle ? (
        <View style={styles.line}>
          <Text variant="small" tone={tone ?? 'muted'} numberOfLines={1} style={layout.shrink}>
            {subtitle}
          </Text>
          {switches && chevron(14)}
        </View>
      ) : null}
    </View>
  );
}

/** Without a `title` the home's name is the title. With one it goes below, if there are several. */
export function TabTitle({ title, tone }) {
  const { navigate } = useNavigation();
  const { profile, profiles } = useHousehold();
  const { isPro } = usePro();
  const text = useText();
  const name = text.name(profile);
  const subtitle = title && !profile.isSample && profiles.length > 1 ? name : undefined;
  const switches = isPro && Boolean(!title || subtitle);
  const longest = useIsNarrow() ? LONGEST_LARGE_NAME.narrow : LONGEST_LARGE_NAME.wide;
  const variant = !title && name.length > longest ? 'heading' : 'title';
  const lines = <ScreenTitle title={title ?? name} {...{ subtitle, variant, tone, switches }} />;
  if (!switches) return lines;
  return (
    <Touchable
      accessibilityHint={text.t('homes.switch')}
      aria-haspopup="dialog"
      onPress={() => navigate('HomeSheet')}
      style={styles.switcher}
      testID="home-switcher"
    >
      {lines}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  switcher: { alignSelf: 'flex-start', maxWidth: '100%' },
});
