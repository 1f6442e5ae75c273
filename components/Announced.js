// A message that screen readers speak when it appears or changes.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

export function Announced({ children: message, urgent, ...props }) {
  // Phones speak the announcement, and browsers go by the role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role={urgent ? 'alert' : 'status'} variant="small" {...props}>
      {message}
    </Text>
  );
}
