// One bill in the list. A tap edits it and a swipe to the left deletes it.
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { Hint, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles, useTheme } from '@/context/theme';

const SWIPE_TO_DELETE = 80;

const DeleteGround = () => (
  <View style={useStyles().deleteGround}>
    <Icon name="trash" size={24} tone="onFill" />
  </View>
);

/** `onDelete` resolves to whether the bill was deleted. */
export const RecordRow = memo(function RecordRow({ bill, category, onEdit, onDelete }) {
  const { tintOf } = useTheme();
  const styles = useStyles();
  const text = useText();
  const swipeable = useRef(null);
  // In a browser, the end of a drag also counts as a press.
  const dragged = useRef(false);

  async function remove() {
    if (!(await onDelete(bill))) swipeable.current?.close();
  }

  return (
    <Swipeable
      // Without a key, the list would hand an open row to another bill.
      key={bill.id}
      ref={swipeable}
      containerStyle={styles.frame}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={() => <DeleteGround />}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableWillOpen={remove}
    >
      <View style={styles.opaque}>
        <Touchable
          testID="record-row"
          style={[styles.row, { backgroundColor: tintOf(category.color) }]}
          onPress={() => dragged.current || onEdit(bill)}
          accessibilityActions={[{ name: 'delete', label: text.t('common.delete') }]}
          onAccessibilityAction={remove}
        >
          <View style={layout.fill}>
            <Text variant="strong" numberOfLines={2}>
              {text.name(category)}
            </Text>
            {bill.note && <Hint numberOfLines={2}>{bill.note}</Hint>}
          </View>
          <View style={styles.figures}>
            <Text variant="strong">{text.money(bill.amountMinor)}</Text>
            <Text variant="caption" tone="muted">
              {text.shortPeriod(bill.period)}
            </Text>
          </View>
        </Touchable>
      </View>
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { marginBottom: space.sm, borderRadius: radius.row },
  opaque: { backgroundColor: colors.ground },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  figures: { alignItems: 'flex-end' },
  deleteGround: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.alarm,
  },
}));
