// An amount as typed, with the value that it is understood to mean echoed under it.
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { fonts, size, space, type } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { foreignCurrency } from '@/core/money';
import { Notice } from '../Notice';
import { Hint, Text } from '../Text';
import { TextField } from './TextField';

const HEIGHT = 56;
const MOST_LARGE_CHARACTERS = 12;

/** `hint` shares the echo's line, and `shortcut` is a control inside the field while it is empty. */
export function AmountField({ minor, hint, shortcut, children, ...props }) {
  const text = useText();
  const { currency } = useHousehold().profile;
  const isRead = minor !== undefined && !props.error;
  const foreign = isRead && foreignCurrency(props.value, currency);
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      placeholder={text.symbol}
      style={[styles.input, props.value.length > MOST_LARGE_CHARACTERS && styles.long]}
      {...props}
    >
      {shortcut && props.value === '' ? <View style={styles.shortcut}>{shortcut}</View> : null}
      {props.error ? null : (
        <View style={[layout.ends, styles.line]}>
          <Hint testID="amount-hint">{hint || null}</Hint>
          {isRead && (
            <Text variant="label" tone="good" testID="amount-echo">
              = {text.money(minor)}
            </Text>
          )}
        </View>
      )}
      <Notice
        kind="caution"
        message={foreign && text.t('editor.otherCurrency', { foreign, amount: text.money(minor) })}
      />
      {children}
    </TextField>
  );
}

const inset = (HEIGHT - size.touch) / 2;

const styles = StyleSheet.create({
  input: {
    minHeight: HEIGHT,
    paddingVertical: 0,
    fontFamily: fonts.strong,
    fontSize: type.figure.fontSize,
  },
  long: { fontSize: type.title.fontSize },
  // Pulled up over the field's right end.
  shortcut: {
    alignSelf: 'flex-end',
    marginTop: -(space.xs + inset + size.touch),
    marginBottom: inset,
    marginRight: inset,
  },
  // Kept while empty, so that nothing below moves with the first digit.
  line: { minHeight: type.small.lineHeight },
});
