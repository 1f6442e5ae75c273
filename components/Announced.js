// A message that screen readers speak when it appears or changes.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** With `onlyChanges`, the message that it starts with is not spoken. */
export function Announced({ children: message, urgent, onlyChanges, ...props }) {
  const spoken = useRef(onlyChanges ? message : null);
  // Phones speak the announcement, and browsers go by the role.
  useEffect(() => {
    if (message !== spoken.current) AccessibilityInfo.announceForAccessibility(String(message));
    spoken.current = message;
  }, [message]);
  return (
    <Text role={urgent ? 'alert' : 'status'} variant="small" {...props}>
      {message}
    </Text>
  );
}
