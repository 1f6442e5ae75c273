// One of the profile's categories by id, or NEW_CATEGORY: a row of icons, and a picker of them all.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { themedStyles, useTheme } from '@/context/theme';
import { NEW_CATEGORY } from './billValues';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BarePicker } from '@/components/fields/SelectField';

const MOST_ICONS = 12;
const ICON = 34;

function Tile({ label, category, icon, isChosen, isFocused }) {
  const styles = useStyles();
  const { colors, tintOf, inkOf } = useTheme();
  const chosen = category
    ? { backgroundColor: tintOf(category.color), borderColor: inkOf(category.color) }
    : { backgroundColor: colors.linkTint, borderColor: colors.link };
  return (
    <View style={[styles.tile, (isChosen || isFocused) && chosen]}>
      {category ? (
        <CategoryIcon category={category} size={ICON} />
      ) : (
        <View style={styles.plainIcon}>
          <Icon name={icon} tone="link" />
        </View>
      )}
      <Text variant="caption" tone={isChosen ? 'text' : 'muted'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

function IconRow({ value, onChange }) {
  const text = useText();
  const { categories, forecast } = useHousehold();
  // Those in use come first, in an order that holds while the editor is open.
  const [inUse] = useState(() => new Set(forecast.entries.map(({ category }) => category.id)));
  const tiles = [...categories]
    .sort((a, b) => inUse.has(b.id) - inUse.has(a.id))
    .filter(({ id }, at) => at < MOST_ICONS || id === value)
    .map((category) => ({ id: category.id, category, label: text.name(category) }))
    .concat({ id: NEW_CATEGORY, icon: 'add', label: text.t('editor.new') });

  const scroller = useRef(null);
  const view = useRef({ offset: 0, width: 0, tile: null });
  function reveal(change) {
    const { offset, width, tile } = Object.assign(view.current, change);
    if (!tile || width === 0 || (tile.x >= offset && tile.x + tile.width <= offset + width)) return;
    scroller.current?.scrollTo({
      x: Math.max(0, tile.x - (width - tile.width) / 2),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={text.t('editor.byIcon')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => reveal({ width: nativeEvent.layout.width })}
      style={layout.fill}
    >
      {tiles.map(({ id, ...tile }) => (
        <ChoosableTile
          key={id}
          {...tile}
          isChosen={id === value}
          onPress={() => onChange(id)}
          reveal={reveal}
        />
      ))}
    </ScrollView>
  );
}

function ChoosableTile({ onPress, reveal, ...tile }) {
  const [place, setPlace] = useState(null);
  const show = useEffectEvent(() => reveal({ tile: place }));
  useEffect(() => {
    if (tile.isChosen) show();
  }, [tile.isChosen, place]);
  return (
    <Touchable
      role="radio"
      aria-checked={tile.isChosen}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setPlace(nativeEvent.layout)}
    >
      <Tile {...tile} />
    </Touchable>
  );
}

function FullList(props) {
  const { t, name } = useText();
  const options = useHousehold()
    .categories.map((category) => ({ value: category.id, label: name(category) }))
    .concat({ value: NEW_CATEGORY, label: t('editor.newCategory') });
  return <BarePicker label={t('common.category')} options={options} {...props} />;
}

export function CategoryField({ testID, ...choice }) {
  const styles = useStyles();
  const { t } = useText();
  const [isOpen, setOpen] = useState(false);
  const allTile = <Tile icon="list" label={t('editor.all')} isFocused={isOpen} />;
  // On iOS the picker is a wheel that unfolds below. Elsewhere it opens a list of its own.
  const hasWheel = Platform.OS === 'ios';

  function toggleWheel() {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <View>
      <View style={styles.row}>
        <IconRow {...choice} />
        {hasWheel ? (
          <Touchable
            aria-label={t('common.category')}
            aria-expanded={isOpen}
            onPress={toggleWheel}
            style={styles.all}
          >
            {allTile}
          </Touchable>
        ) : (
          <View style={styles.all}>
            <View aria-hidden>{allTile}</View>
            <FullList
              {...choice}
              testID={testID}
              onFocus={() => setOpen(true)}
              onBlur={() => setOpen(false)}
              style={styles.overTile}
            />
          </View>
        )}
      </View>
      {hasWheel && isOpen && <FullList {...choice} testID={testID} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  all: {
    paddingLeft: space.xs,
    marginLeft: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  tile: {
    alignItems: 'center',
    minWidth: 56,
    maxWidth: 104,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    paddingBottom: 1,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  plainIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON,
    height: ICON,
    borderRadius: 0.3 * ICON,
    backgroundColor: colors.linkTint,
  },
  // Unseen, but not wholly transparent, which would hide it from a screen reader.
  overTile: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: colors.text,
    backgroundColor: colors.sheet,
  },
}));
