// A control with its label above it and its error below it.
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { Announced } from '../Announced';
import { Text } from '../Text';

export function Field({ label, error, children, ...props }) {
  return (
    <View style={layout.tight} {...props}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Announced urgent tone="danger">
          {error}
        </Announced>
      ) : null}
    </View>
  );
}
