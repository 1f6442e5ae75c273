// A screen's frame: its title clear of the status bar, a scrolling body and an optional footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { ADD_BUTTON_CLEARANCE, IconButton } from './Button';
import { SampleBanner } from './SampleBanner';
import { ScreenTitle, TabTitle } from './ScreenTitle';
import { Text } from './Text';

/** A `tab` names the home: as its title, or under the `title` that it is given. */
export function Screen({
  title,
  subtitle,
  tab,
  back,
  action,
  footer,
  floating,
  scrolls = true,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearance = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[layout.fill, layout.column, clearance]}>
        <View style={[styles.header, back && styles.headerWithBack]}>
          {back && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={layout.fill}>
            {tab ? (
              <TabTitle title={title} />
            ) : (
              <ScreenTitle title={title} subtitle={subtitle} variant={back ? 'heading' : 'title'} />
            )}
          </View>
          {action}
        </View>
        {tab && <SampleBanner />}
        {scrolls ? (
          <ScrollView
            // A keyboard can then scroll a page that has no controls.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, floating && styles.bodyUnderButton]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
        {floating}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Section({ title, variant = 'heading', style, testID, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]} testID={testID}>
      <Text role="heading" aria-level={2} variant={variant}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  headerWithBack: { paddingLeft: space.xs },
  body: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  bodyUnderButton: { paddingBottom: ADD_BUTTON_CLEARANCE },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  section: { gap: space.sm, marginTop: space.md },
}));
