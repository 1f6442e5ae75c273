// Whether a line of text has less room than on a usual phone, for a small screen or large type.
import { useWindowDimensions } from 'react-native';

const USUAL_WIDTH = 384;

export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < USUAL_WIDTH;
}
