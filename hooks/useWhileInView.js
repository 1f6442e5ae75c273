// Keeps a screen that is out of view from being drawn again after every write.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** `value` while the screen is in front, and otherwise the last one that it showed. */
export function useWhileInView(value) {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(value);
  if (isFocused && shown !== value) setShown(value);
  return isFocused ? value : shown;
}
