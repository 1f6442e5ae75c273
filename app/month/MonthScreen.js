// This month: bills missing from recent months, those to come, and those entered.
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { SummaryCard } from '@/components/Card';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { useWhileInView } from '@/hooks/useWhileInView';
import { AwaitedRow } from './AwaitedRow';
import { EnteredRow } from './EnteredRow';
import { MonthProgress } from './MonthProgress';
import { MonthRow } from './MonthRow';
import { useMonthActions } from './useMonthActions';
import { useMonthOverview, useScoring } from './useMonthOverview';

// Most homes have fewer lines than this; the rest are drawn as they scroll near.
const LINES_DRAWN_AT_ONCE = 24;

function Total({ overview }) {
  const text = useText();
  const { enteredMinor, toComeMinor, toCome, entered } = overview;
  const isOpen = toCome.length > 0;
  const estimate = text.t('month.about', { amount: text.roughMoney(enteredMinor + toComeMinor) });
  return (
    <SummaryCard
      caption={text.t(isOpen ? 'month.expectedInAll' : 'month.total')}
      figure={isOpen ? estimate : text.money(enteredMinor)}
      testID="month-total"
    >
      {isOpen ? (
        <MonthProgress overview={overview} variant="small" />
      ) : (
        <Hint tone="text">{text.t(entered.length > 0 ? 'month.allIn' : 'month.nothingDue')}</Hint>
      )}
    </SummaryCard>
  );
}

function EnterFixed({ period, rows, least, ...props }) {
  const text = useText();
  const { enterFixed } = useMonthActions();
  const picks = rows.flatMap(({ category, fixed }) =>
    fixed.map((charge) => ({ category, charge })),
  );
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

/** The page as a flat list of elements. A section with no rows is left out. */
function linesOf({ period, missing, toCome, entered, closed, snapshots }, t) {
  const section = (key, heading, rows, draw) =>
    rows.length === 0
      ? []
      : [
          { key, element: heading },
          ...rows.map((row) => ({
            key: `${key} ${row.category.id} ${row.period}`,
            element: draw(row),
          })),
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
    ...section(
      'toCome',
      <Section title={t('month.toCome')}>
        <EnterFixed period={period} rows={toCome} least={1} testID="enter-fixed" />
      </Section>,
      toCome,
      (row) => <AwaitedRow row={row} />,
    ),
    ...section('entered', <Section title={t('month.entered')} />, entered, (row) => (
      <EnteredRow {...row} period={period} frozenMinor={snapshots?.[row.category.id]?.[period]} />
    )),
    ...section('closed', <Section title={t('month.closed')} />, closed, (row) => (
      <ClosedRow {...row} />
    )),
  ];
}

const MonthList = memo(function MonthList({ overview }) {
  const { t } = useText();
  return (
    <FlatList
      data={linesOf(overview, t)}
      renderItem={({ item }) => <View style={styles.line}>{item.element}</View>}
      initialNumToRender={LINES_DRAWN_AT_ONCE}
      windowSize={5}
      ListHeaderComponent={<Total overview={overview} />}
      contentContainerStyle={styles.list}
    />
  );
});

export function MonthScreen({ navigation }) {
  const text = useText();
  const overview = useWhileInView(useMonthOverview());
  useScoring(overview);
  return (
    <Screen
      back
      title={text.period(overview.period)}
      scrolls={false}
      action={
        <IconButton
          icon="add"
          label={text.t('editor.add')}
          onPress={() => navigation.navigate('BillSheet')}
        />
      }
    >
      <MonthList overview={overview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs },
  line: { paddingTop: space.sm },
});
