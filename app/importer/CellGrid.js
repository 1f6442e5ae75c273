// A sheet's first cells as the user wrote them, each column (or row) under the job that it has.
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { LARGEST_TEXT_SCALE, radius, size, space } from '@/constants/theme';
import { useText } from '@/context/text';
import { themedStyles, useTheme } from '@/context/theme';
import { excerpt, FORMULA_ZERO } from '@/transfer/import';

const FIRST_ROWS = 5;
const MORE_ROWS = 15;
const WIDTH = { least: 64, most: 150, letter: 8.5, job: 96 };
const SHOWN_DIGITS = 12;
const GROUNDS = {
  bill: 'goodTint',
  date: 'linkTint',
  year: 'linkTint',
  day: 'linkTint',
  end: 'linkTint',
};

function shown(cell) {
  if (cell === FORMULA_ZERO) return '0';
  return excerpt(typeof cell === 'number' ? Number(cell.toPrecision(SHOWN_DIGITS)) : cell);
}

function Cell({ head, height, variant = 'small', tone, children }) {
  const styles = useStyles();
  const { paint } = useTheme();
  const isUsed = head && head.job !== 'skip';
  const backgroundColor = paint(head?.isChosen ? 'cautionTint' : (GROUNDS[head?.job] ?? 'ground'));
  return (
    <View style={[styles.cell, { height, backgroundColor }]}>
      <Text variant={variant} tone={tone ?? (isUsed ? 'text' : 'muted')} numberOfLines={1}>
        {children}
      </Text>
    </View>
  );
}

/** Something that has a job is a button. */
function Line({ head, children, ...props }) {
  if (!head) return <View {...props}>{children}</View>;
  return (
    <Touchable
      aria-label={`${head.title}: ${head.name}`}
      testID="import-column"
      onPress={head.onPress}
      {...props}
    >
      {children}
    </Touchable>
  );
}

/**
 * `headOf` gives `{ job, name, title, isChosen, onPress }` or null for a column's index, or where
 * the months run across, for a row's number.
 */
export function CellGrid({ rows: all, startRow, isAcross, headOf, onStartAt }) {
  const styles = useStyles();
  const { t } = useText();
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  const [more, setMore] = useState(0);
  const start = Math.max(
    0,
    all.findIndex(({ number }) => number >= startRow),
  );
  const from = Math.max(0, start - 1 - more);
  const rows = all.slice(from, start + FIRST_ROWS + more);
  const height = Math.max(size.touch, 28 * scale);
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const jobCell = (head) => (
    <Cell head={head} height={height} variant="label" tone="link">
      {head?.name}
    </Cell>
  );

  function column(place) {
    const head = isAcross ? null : headOf(place);
    const texts = rows.map(({ cells }) => shown(cells[place]));
    if (!texts.some(Boolean) && (head?.job ?? 'skip') === 'skip') return null;
    const letters = Math.max(head?.name.length ?? 0, ...texts.map(({ length }) => length));
    const wanted = Math.min(
      WIDTH.most,
      Math.max(WIDTH.least, letters * WIDTH.letter + 2 * space.sm + 4),
    );
    return (
      <Line key={place} head={head} style={[layout.grow, { width: wanted * scale }]}>
        {!isAcross && jobCell(head)}
        {rows.map(({ number }, at) => (
          <Cell
            key={number}
            head={number < startRow ? null : isAcross ? headOf(number) : head}
            height={height}
            variant={number === startRow ? 'label' : 'small'}
          >
            {texts[at]}
          </Cell>
        ))}
      </Line>
    );
  }

  return (
    <>
      <View style={styles.grid}>
        <View>
          {!isAcross && jobCell(null)}
          {rows.map(({ number }) => (
            <View key={number} style={styles.gutter}>
              <Touchable
                aria-label={t('importScreen.startAt', { row: number })}
                testID="import-row"
                onPress={() => onStartAt(number)}
              >
                <Cell height={height} tone="link" variant={number === startRow ? 'label' : 'small'}>
                  {number}
                </Cell>
              </Touchable>
              {isAcross && (
                <Line head={headOf(number)} style={{ width: WIDTH.job * scale }}>
                  {jobCell(headOf(number))}
                </Line>
              )}
            </View>
          ))}
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={layout.grow}>
          {Array.from({ length: width }, (_, place) => column(place))}
        </ScrollView>
      </View>
      {rows.length < all.length && (
        <Button
          kind="plain"
          small
          repeats
          label={t('importScreen.moreRows')}
          onPress={() => setMore(more + MORE_ROWS)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  gutter: { flexDirection: 'row' },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
