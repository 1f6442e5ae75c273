// Arrangements that many components share.
import { StyleSheet } from 'react-native';
import { size, space } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.md },
  close: { gap: space.sm },
  tight: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // The two ends share a line while they fit.
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  column: { width: '100%', maxWidth: size.widestContent, alignSelf: 'center' },
  centered: { textAlign: 'center' },
});
