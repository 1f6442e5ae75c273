// A search box with a button that empties it.
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { useInputStyles } from './inputStyles';

export function SearchField({ label, value, onChange, ...props }) {
  const input = useInputStyles();
  const { colors } = useTheme();
  const { t } = useText();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[input.box, styles.box]}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" tone="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('recordList.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  box: { paddingHorizontal: size.touch, borderRadius: radius.round },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
