// A form in a sheet. Save sits outside the scrolling part, so the keyboard never covers it.
import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { Button, IconButton } from './Button';
import { FormScroll } from './fields/FormScroll';
import { Notice } from './Notice';
import { Text } from './Text';

export function Sheet({ title, form, saveTestID, secondAction, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const close = () => navigation.isFocused() && navigation.goBack();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the sheet's room for it is given back.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + space.sm }]}
    >
      <Pressable style={layout.fill} onPress={close} accessible={false} tabIndex={-1} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, layout.column, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={1} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={close} />
        </View>
        <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
        <View style={styles.footer}>
          <Notice kind="error" message={form.failure} />
          <View style={layout.row}>
            {secondAction}
            <Button
              label={t('common.save')}
              onPress={form.save}
              testID={saveTestID}
              style={styles.save}
            />
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
  },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  save: { flexGrow: 1 },
}));
