// This month: bills missing from recent months, those to come, and those entered.
import { Button, IconButton } from '@/components/Button';
import { SummaryCard } from '@/components/Card';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { useMonthActions } from '@/hooks/useMonthActions';
import { useMonthOverview, useScoring } from '@/hooks/useMonthOverview';
import { roughMoney } from '@/text/month';
import { AwaitedRow } from './AwaitedRow';
import { EnteredRow } from './EnteredRow';
import { MonthProgress } from './MonthProgress';
import { MonthRow } from './MonthRow';

function Total({ overview }) {
  const text = useText();
  const { enteredMinor, toComeMinor, toCome, entered } = overview;
  const isOpen = toCome.length > 0;
  const estimate = text.t('month.about', { amount: roughMoney(enteredMinor + toComeMinor, text) });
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

function EnterFixed({ period, rows, least, testID }) {
  const text = useText();
  const { enterFixed } = useMonthActions();
  const picks = rows.flatMap(({ category, fixed }) =>
    fixed.map((bill) => ({ categoryId: category.id, ...bill })),
  );
  if (picks.length < least) return null;
  const amount = text.money(sum(amountsOf(picks)));
  return (
    <Button
      kind="soft"
      label={text.t('month.enterFixed', { count: picks.length, amount })}
      onPress={() => enterFixed(period, picks)}
      testID={testID}
    />
  );
}

function MissingMonth({ period, rows, areSnapshotsRead }) {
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
      {rows.map((row) => (
        <AwaitedRow key={row.category.id} row={row} isMissing />
      ))}
      <EnterFixed period={period} rows={rows} least={2} testID="enter-missing-fixed" />
    </Section>
  );
}

function ClosedMonths({ closed }) {
  const text = useText();
  const { reopen } = useMonthActions();
  return (
    <Section title={text.t('month.closed')}>
      {closed.map(({ category, period }) => (
        <MonthRow
          key={category.id + period}
          testID="month-closed"
          category={category}
          detail={text.period(period)}
          end={
            <Button
              kind="plain"
              small
              label={text.t('month.reopen')}
              onPress={() => reopen(category.id, period)}
            />
          }
        />
      ))}
    </Section>
  );
}

export function MonthScreen({ navigation }) {
  const text = useText();
  const overview = useMonthOverview();
  useScoring(overview);
  const { period, missing, toCome, entered, closed, snapshots } = overview;
  return (
    <Screen
      back
      title={text.period(period)}
      action={
        <IconButton
          icon="add"
          label={text.t('editor.add')}
          onPress={() => navigation.navigate('BillSheet')}
        />
      }
    >
      <Total overview={overview} />
      {missing.map((month) => (
        <MissingMonth key={month.period} {...month} areSnapshotsRead={snapshots !== undefined} />
      ))}
      {toCome.length > 0 && (
        <Section title={text.t('month.toCome')}>
          {toCome.map((row) => (
            <AwaitedRow key={row.category.id} row={row} />
          ))}
          <EnterFixed period={period} rows={toCome} least={1} testID="enter-fixed" />
        </Section>
      )}
      {entered.length > 0 && (
        <Section title={text.t('month.entered')}>
          {entered.map((row) => (
            <EnteredRow
              key={row.category.id}
              {...row}
              period={period}
              frozenMinor={snapshots?.[row.category.id]?.[period]}
            />
          ))}
        </Section>
      )}
      {closed.length > 0 && <ClosedMonths closed={closed} />}
    </Screen>
  );
}
