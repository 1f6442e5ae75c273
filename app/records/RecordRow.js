// One bill in the list. A tap edits it and a swipe to the left deletes it.
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from '@/components/Icon';
import { Hint, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { tintOf } from '@/constants/categoryColors';
import { layout } from '@/constants/layout';
import { colors, radius, space } from '@/constants/theme';
import { useText } from '@/context/text';

const SWIPE_TO_DELETE = 80;

const DeleteGround = () => (
  <View style={styles.deleteGround}>
    <Icon name="trash" size={24} tone="onDark" />
  </View>
);

/** `onDelete` resolves to whether the bill was deleted. */
export const RecordRow = memo(function RecordRow({ bill, category, onEdit, onDelete }) {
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
      renderRightActions={DeleteGround}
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

const styles = StyleSheet.create({
  frame: { marginBottom: space.sm, borderRadius: radius.row },
  opaque: { backgroundColor: colors.ground },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  figures: { alignItems: 'flex-end' },
  deleteGround: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
});
