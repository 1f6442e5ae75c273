// An amount as typed, with the value that it is understood to mean echoed under it.
import { StyleSheet } from 'react-native';
import { fonts } from '@/constants/theme';
import { useText } from '@/context/text';
import { Text } from '../Text';
import { TextField } from './TextField';

export function AmountField({ minor, children, ...props }) {
  const text = useText();
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      placeholder={text.symbol}
      style={styles.input}
      {...props}
    >
      {minor !== undefined && !props.error && (
        <Text variant="label" tone="good" testID="amount-echo">
          = {text.money(minor)}
        </Text>
      )}
      {children}
    </TextField>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: fonts.strong, fontSize: 22 } });
