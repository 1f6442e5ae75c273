// A table of text. The first column is set left and the figures right.
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { size, space, type } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { sum } from '@/core/exact';
import { Text } from './Text';

const LONGEST_LABEL = 13;
const CHARACTER_WIDTH = 0.6 * type.caption.fontSize;

// In letters: a digit is a little wider, and a decimal or group mark half as wide.
const widthOf = (word) =>
  word.length + 0.1 * word.replace(/\D/g, '').length - 0.5 * word.replace(/[^.,]/g, '').length;

// Text may wrap between words, but an amount never breaks: past that the table scrolls sideways.
const longestWord = (cells) => Math.max(...cells.flatMap((cell) => cell.split(' ').map(widthOf)));

/** One that `stacks` gives the first cell a line of its own when a row is too wide for the screen. */
export function Table({ header, rows, footer, stacks, testID }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const all = [header, ...rows, ...(footer ? [footer] : [])];
  const widths = header.map((_, column) => {
    const length = longestWord(all.map((cells) => cells[column]));
    return (column === 0 ? Math.min(length, LONGEST_LABEL) : length) * CHARACTER_WIDTH * fontScale;
  });
  const room = Math.min(width, size.widestContent) - 2 * space.lg - (header.length - 1) * space.sm;
  const namesAbove = stacks && sum(widths) > room;

  function drawRow(cells, index) {
    const isEdge = cells === header || cells === footer;
    return (
      <View key={index} role="row" style={[styles.row, namesAbove && styles.wrapping]}>
        {cells.map((cell, column) => (
          <Text
            key={column}
            role={cells === header ? 'columnheader' : 'cell'}
            variant="caption"
            style={[
              { width: widths[column] },
              column === 0 ? styles.first : styles.figure,
              column === 0 && namesAbove && styles.ownLine,
              isEdge && styles.edge,
            ]}
          >
            {cell}
          </Text>
        ))}
      </View>
    );
  }

  const table = (
    <View role="table" style={styles.wide} testID={testID}>
      {all.map(drawRow)}
    </View>
  );
  if (namesAbove) return table;
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.wide}>
      {table}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 0 },
  wide: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  ownLine: { minWidth: '100%', fontFamily: type.label.fontFamily },
  first: { flexGrow: 2 },
  figure: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  edge: { fontFamily: type.label.fontFamily },
}));
