// A line of This month: a category, a figure, perhaps a button, and any further choices below.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { radius, size, space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { dayOf, periodOf } from '@/core/days';
import { monthOf } from '@/core/periods';
import { dateText } from '@/text/month';

const ICON = 36;
const DAY_WIDTH = 24;
// About what the icon, the button and the margins take, and one character of an amount.
const TAKEN_WIDTH = 148;
const DIGIT_WIDTH = 10;
const LEAST_NAME_WIDTH = 80;

/** Stands in a row's button's place, so that the amounts stay in one column. */
export const RowMark = ({ icon }) => (
  <View style={styles.button}>{icon && <Icon name={icon} size={22} tone="good" />}</View>
);

export function RowButton(props) {
  const ground = { backgroundColor: useTheme().colors.goodTint };
  return <IconButton tone="good" style={[styles.button, ground]} {...props} />;
}

export const RowLink = (props) => <Button kind="plain" small style={styles.link} {...props} />;

/** The day alone, with its month under it if that is not this one. */
function Day({ date }) {
  const { currentPeriod } = useHousehold();
  const text = useText();
  if (!date) return <View style={styles.day} />;
  return (
    <View role="img" aria-label={dateText(date, text)} style={styles.day} testID="month-day">
      <Text tone="muted">{dayOf(date)}</Text>
      {periodOf(date) !== currentPeriod && (
        <Text variant="caption" tone="muted">
          {text.shortMonthName(monthOf(date))}
        </Text>
      )}
    </View>
  );
}

/** In a list that runs by date, every row has a `date`, which may be null. */
export function MonthRow({
  category,
  name,
  date,
  detail,
  tone = 'muted',
  qualifier,
  figure,
  end,
  testID,
  onPress,
  children,
}) {
  const text = useText();
  const { width, fontScale } = useWindowDimensions();
  const needed = (LEAST_NAME_WIDTH + (figure?.length ?? 0) * DIGIT_WIDTH) * fontScale;
  const dayWidth = date === undefined ? 0 : DAY_WIDTH + space.sm;
  const isBeside = needed <= width - TAKEN_WIDTH - dayWidth;
  const amount = figure && (
    <View style={isBeside ? styles.beside : styles.below}>
      {qualifier && (
        <Text variant="caption" tone="muted">
          {qualifier}
        </Text>
      )}
      <Text variant="strong" testID="month-figure">
        {figure}
      </Text>
    </View>
  );
  const Frame = onPress ? Touchable : View;
  return (
    <View testID={testID}>
      <View style={layout.row}>
        <Frame onPress={onPress} style={[layout.fill, styles.main]}>
          <View style={layout.row}>
            {date !== undefined && <Day date={date} />}
            <CategoryIcon category={category} size={ICON} />
          </View>
          <View style={layout.fill}>
            <Text variant="strong">{name ?? text.name(category)}</Text>
            {!isBeside && amount}
            {detail && (
              <Text variant="caption" tone={tone}>
                {detail}
              </Text>
            )}
          </View>
          {isBeside && amount}
        </Frame>
        {end}
      </View>
      <View style={[styles.under, { marginLeft: dayWidth + ICON + space.md }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  beside: { alignItems: 'flex-end' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  under: { alignItems: 'flex-start', gap: space.xs },
  day: { alignItems: 'center', minWidth: DAY_WIDTH },
  button: { alignItems: 'center', width: size.touch, borderRadius: radius.round },
  link: { paddingHorizontal: 0, justifyContent: 'flex-start', alignItems: 'flex-start' },
});
