// This month: bills missing from recent months, and then those to come and those entered, or by
// date those to pay and those paid.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { PriceAndUse } from '@/components/PriceAndUse';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { oneTapPicks } from '@/core/month/overview';
import { changesIn } from '@/core/usage';
import { useToasts } from '@/hooks/useToasts';
import { useUsage } from '@/hooks/useUsage';
import { useWhileInView } from '@/hooks/useWhileInView';
import { AwaitedRow } from './AwaitedRow';
import { DueRow } from './DueRow';
import { EnteredRow } from './EnteredRow';
import { FormulaDiffers } from './FormulaDiffers';
import { MonthRow } from './MonthRow';
import { MonthTotal } from './MonthTotal';
import { SendMonth } from './SendMonth';
import { useMonthActions } from './useMonthActions';
import { useMonthOverview, useScoring } from './useMonthOverview';

// Most homes have fewer lines than this; the rest are drawn as they scroll near.
const LINES_DRAWN_AT_ONCE = 24;
// The last row can be scrolled clear of a toast.
const TOAST_CLEARANCE = 96;

function EnterFixed({ period, rows, least, ...props }) {
  const text = useText();
  const { enterFixed } = useMonthActions();
  const picks = oneTapPicks(rows, useHousehold().today);
  if (picks.length < least) return null;
  const amount = text.money(sum(picks.map(({ charge }) => charge.amountMinor)));
  return (
    <Button
      label={text.t('month.enterFixed', { count: picks.length, amount })}
      onPress={() => enterFixed(period, picks)}
      {...props}
    />
  );
}

function MissingHeading({ period, rows, areSnapshotsRead }) {
  const text = useText();
  const unscored = rows.filter(({ isScored }) => areSnapshotsRead && !isScored);
  const names = text.list(unscored.map(({ category }) => text.name(category)));
  return (
    <Section title={text.t('month.missingFrom', { month: text.periodMonth(period) })}>
      {unscored.length > 0 && (
        <Hint variant="caption">
          {text.t(unscored.length < rows.length ? 'month.notScored' : 'month.noneScored', {
            names,
          })}
        </Hint>
      )}
      <EnterFixed period={period} rows={rows} least={2} kind="soft" testID="enter-missing-fixed" />
    </Section>
  );
}

function ClosedRow({ category, period }) {
  const text = useText();
  const { reopen } = useMonthActions();
  return (
    <MonthRow
      testID="month-closed"
      category={category}
      detail={text.period(period)}
      end={
        <Button
          kind="plain"
          small
          label={text.t('month.reopen')}
          onPress={() => reopen(category, period)}
        />
      }
    />
  );
}

function DueDaysLink() {
  const { navigate } = useNavigation();
  const { t } = useText();
  return (
    <ListRow
      icon="calendar-outline"
      label={t('pay.settings')}
      onPress={() => navigate('Reminders')}
      style={styles.link}
    />
  );
}

/** A heading and its rows as lines of the page. A section with no rows is left out. */
const section = (key, heading, rows, draw) =>
  rows.length === 0
    ? []
    : [
        { key, element: heading },
        ...rows.map((row) => ({
          key: `${key} ${row.id ?? `${row.category.id} ${row.period}`}`,
          element: draw(row),
        })),
      ];

function linesOf({ period, missing, toCome, entered, closed, payments, snapshots }, usage, t) {
  const drawEntered = (row) => (
    <EnteredRow {...row} period={period} frozenMinor={snapshots?.[row.category.id]?.[period]} />
  );
  function drawDue(due) {
    const row = toCome.find(({ fixed, linesDiffer }) => linesDiffer && fixed[0] === due.charge);
    return <DueRow due={due}>{row && due.charge && <FormulaDiffers row={row} />}</DueRow>;
  }
  const enterFixed = <EnterFixed period={period} rows={toCome} least={1} testID="enter-fixed" />;
  const titled = (key, rows, draw, first) =>
    section(key, <Section title={t(key)}>{first}</Section>, rows, draw);

  const [open, done] = payments
    ? [
        [
          ...titled('pay.toPay', payments.toPay, drawDue, enterFixed),
          ...(payments.toPay.length > 0 ? [] : [{ key: 'enterFixed', element: enterFixed }]),
          ...titled('pay.afterPayday', payments.afterPayday, drawDue),
        ],
        titled('pay.paid', payments.paid, (row) => (row.charge ? drawDue(row) : drawEntered(row))),
      ]
    : [
        titled('month.toCome', toCome, (row) => <AwaitedRow row={row} />, enterFixed),
        titled('month.entered', entered, drawEntered),
      ];
  return [
    ...missing.flatMap((month) =>
      section(
        month.period,
        <MissingHeading {...month} areSnapshotsRead={snapshots !== undefined} />,
        month.rows,
        (row) => <AwaitedRow row={row} isMissing />,
      ),
    ),
    ...open,
    ...done,
    ...changesIn(entered, usage, period).map((each) => ({
      key: `why ${each.category.id}`,
      element: <PriceAndUse {...each} />,
    })),
    ...titled('month.closed', closed, (row) => <ClosedRow {...row} />),
  ];
}

const MonthList = memo(function MonthList({ overview, usage }) {
  const { t } = useText();
  return (
    <FlatList
      data={linesOf(overview, usage, t)}
      renderItem={({ item }) => <View style={styles.line}>{item.element}</View>}
      initialNumToRender={LINES_DRAWN_AT_ONCE}
      windowSize={5}
      ListHeaderComponent={<MonthTotal overview={overview} />}
      ListFooterComponent={overview.payments && <DueDaysLink />}
      contentContainerStyle={styles.list}
    />
  );
});

export function MonthScreen() {
  const text = useText();
  const overview = useWhileInView(useMonthOverview());
  const usage = useWhileInView(useUsage());
  const { openEditor } = useMonthActions();
  useScoring(overview);
  useFocusEffect(useToasts().makeRoomForRows);
  return (
    <Screen
      back
      title={text.period(overview.period)}
      scrolls={false}
      action={
        <>
          <SendMonth overview={overview} />
          <IconButton icon="add" label={text.t('editor.add')} onPress={() => openEditor()} />
        </>
      }
    >
      <MonthList {...{ overview, usage }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs, paddingBottom: TOAST_CLEARANCE },
  line: { paddingTop: space.sm },
  link: { marginTop: space.xl },
});
