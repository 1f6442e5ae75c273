// Draws the newest toasts: above the tab bar and the "+", clear of the buttons that end a list's
// rows, or at the top while a sheet is open.
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { radius, shadow, size, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { ToastProvider, useShownToasts } from '@/context/toasts';
import { useToasts } from '@/hooks/useToasts';
import { Announced } from './Announced';
import { ADD_BUTTON_CLEARANCE } from './Button';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Toast({ id, message, isError, action, answers, isOverSheet }) {
  const styles = useStyles();
  const { dismiss } = useToasts();
  // A second tap can land before the toast has gone.
  const used = useRef(false);

  function act(onPress) {
    if (used.current) return;
    used.current = true;
    dismiss(id);
    onPress();
  }

  const button = ({ label, onPress }) => (
    <Touchable key={label} onPress={() => act(onPress)} style={styles.button}>
      <Text variant="strong" tone="accent">
        {label}
      </Text>
    </Touchable>
  );

  // Beside a button, a near miss must not press what is underneath. Elsewhere taps pass through.
  return (
    <View testID="toast" style={[styles.toast, isError && styles.error, !action && styles.passing]}>
      <View style={[layout.row, !action && styles.inert]}>
        <Announced
          tone="onFill"
          urgent={isError}
          // Any taller, and an offer to undo would hide the label of the form's first field.
          numberOfLines={isOverSheet && action ? 1 : undefined}
          style={[layout.fill, styles.message, answers && styles.question]}
        >
          {message}
        </Announced>
        {action && button(action)}
      </View>
      {answers && <View style={styles.answers}>{answers.map(button)}</View>}
    </View>
  );
}

const MOST_SHOWN = { screen: 3, rows: 1, sheet: 1 };

function Toasts() {
  const styles = useStyles();
  const { toasts, over } = useShownToasts();
  const { top, bottom } = useSafeAreaInsets();
  if (toasts.length === 0) return null;
  const aboveTabs = bottom + size.tabBar;
  const place = {
    screen: { bottom: aboveTabs + ADD_BUTTON_CLEARANCE - space.sm },
    rows: { bottom: aboveTabs + space.sm, paddingRight: space.lg + size.touch + space.sm },
    // The tallest sheet loses only its title, and keeps its Close button.
    sheet: { top: top + space.sm, paddingRight: size.touch + space.sm },
  }[over];
  return (
    <View style={[styles.stack, layout.column, place]}>
      {toasts.slice(-MOST_SHOWN[over]).map((toast) => (
        <Toast key={toast.id} {...toast} isOverSheet={over === 'sheet'} />
      ))}
    </View>
  );
}

export const ToastHost = ({ children }) => (
  <ToastProvider>
    {children}
    <Toasts />
    <TapShield />
  </ToastProvider>
);

const useStyles = themedStyles((colors) => ({
  stack: {
    position: 'absolute',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadow,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.toast,
  },
  error: { backgroundColor: colors.alarm },
  passing: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  message: { paddingVertical: space.md },
  question: { paddingBottom: 0 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
  },
  button: { maxWidth: '100%' },
}));
