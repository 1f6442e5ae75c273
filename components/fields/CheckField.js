// An on-or-off setting. The whole row is the target.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { Icon } from '../Icon';
import { Hint, Text } from '../Text';
import { Touchable } from '../Touchable';

export function CheckField({ label, hint, value, onChange }) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={layout.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          tone={value ? 'progress' : 'muted'}
        />
        <Text variant="label" style={layout.fill}>
          {label}
        </Text>
      </Touchable>
      {hint && <Hint>{hint}</Hint>}
    </View>
  );
}
