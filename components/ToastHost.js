// Draws toasts above the tab bar. A toast's `data` may be a `{ label, onPress }` action.
import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { layout } from '@/constants/layout';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Announced } from './Announced';
import { ADD_BUTTON_CLEARANCE } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Toast({ message, type, data: action, onHide }) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, size.widestContent) - 2 * space.lg;
  const isError = type === 'danger';
  // A second tap can land before the toast has gone.
  const used = useRef(false);

  function act() {
    if (used.current) return;
    used.current = true;
    onHide();
    action.onPress();
  }

  return (
    <View testID="toast" style={[styles.toast, { width }, isError && styles.error]}>
      <Announced tone="onFill" urgent={isError} style={[layout.fill, styles.message]}>
        {message}
      </Announced>
      {action && (
        <Touchable onPress={act}>
          <Text variant="strong" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ToastProvider
      animationDuration={0}
      swipeEnabled={false}
      offsetBottom={bottom + size.tabBar + ADD_BUTTON_CLEARANCE - space.sm}
      renderToast={({ message, type, data, onHide }) => (
        <Toast {...{ message, type, data, onHide }} />
      )}
    >
      {children}
    </ToastProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.toast,
  },
  error: { backgroundColor: colors.alarm },
  message: { paddingVertical: space.md },
}));
