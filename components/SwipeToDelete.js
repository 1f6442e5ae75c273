// A row that is tapped to open it, and swiped to the left to delete it.
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles } from '@/context/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FAR_ENOUGH = 80;

function DeleteGround() {
  const styles = useStyles();
  return (
    <View style={styles.deleteGround}>
      <Icon name="trash" size={24} tone="onFill" />
    </View>
  );
}

const drawDeleteGround = () => <DeleteGround />;

/** `id` names what the row shows. `onDelete` resolves to whether it was deleted. */
export function SwipeToDelete({ id, onPress, onDelete, ...props }) {
  const styles = useStyles();
  const { t } = useText();
  const swipeable = useRef(null);
  // In a browser, the end of a drag also counts as a press.
  const dragged = useRef(false);

  // A list hands its rows from one item to the next, and an open one must not stay open.
  useEffect(() => {
    if (dragged.current) swipeable.current?.reset();
    dragged.current = false;
  }, [id]);

  async function remove() {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.opaque}
      rightThreshold={FAR_ENOUGH}
      renderRightActions={drawDeleteGround}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableWillOpen={remove}
    >
      <Touchable
        onPress={() => dragged.current || onPress()}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={remove}
        {...props}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { marginBottom: space.sm, borderRadius: radius.card },
  opaque: { backgroundColor: colors.ground },
  deleteGround: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.alarm,
  },
}));
