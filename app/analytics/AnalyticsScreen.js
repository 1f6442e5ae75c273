// The Analytics tab: one year's totals against the year before, and each category's part in them.
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SummaryCard, Tile } from '@/components/Card';
import { YearStepper } from '@/components/fields/YearStepper';
import { Screen, Section } from '@/components/Screen';
import { Table } from '@/components/Table';
import { Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { analyseYear, billedYears, compareYears } from '@/core/analytics';
import { useWhileInView } from '@/hooks/useWhileInView';
import { NoBillsYet } from '../NoBillsYet';
import { Changes, Gaps, TotalChange } from './Changes';
import { Shares } from './Shares';
import { YearBars } from './YearBars';

const COLUMNS = ['common.category', 'analytics.min', 'analytics.max', 'analytics.mean'];

// Half of a small phone's width holds an amount of this many characters.
const LONGEST_HALF_FIGURE = 11;

const Figure = ({ label, figure, remark, testID }) => (
  <Tile accessible isWide={figure.length > LONGEST_HALF_FIGURE} testID={testID}>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <Text variant="strong">{figure}</Text>
    <Text variant="caption" tone="muted">
      {remark}
    </Text>
  </Tile>
);

function averageRemark({ averagedCount, billedMonthCount, openPeriod }, text) {
  const month = openPeriod && text.periodMonth(openPeriod);
  if (!openPeriod) return text.t('analytics.averageOver', { count: averagedCount });
  return billedMonthCount > averagedCount
    ? text.t('analytics.averageWithout', { count: averagedCount, month })
    : text.t('analytics.averageSoFar', { month });
}

function Year({ year, forecast }) {
  const text = useText();
  const { t } = text;
  const figures = analyseYear(forecast, year);
  const comparison = compareYears(forecast, year);
  return (
    <>
      <SummaryCard
        caption={t('analytics.totalFor', { year })}
        figure={text.money(figures.totalMinor)}
        testID="analytics-total"
      >
        {comparison && (
          <TotalChange comparison={comparison} totalMinor={figures.totalMinor} year={year} />
        )}
        <Gaps figures={figures} />
      </SummaryCard>
      <View style={layout.tiles}>
        <Figure
          label={t('analytics.average')}
          figure={text.money(figures.averageMinor)}
          remark={averageRemark(figures, text)}
          testID="analytics-average"
        />
        <Figure
          label={t('analytics.costliest')}
          figure={text.money(figures.costliest.amountMinor)}
          remark={text.periodMonth(figures.costliest.period)}
          testID="analytics-costliest"
        />
      </View>
      <Section title={t('analytics.monthlyTotals')}>
        <YearBars year={year} months={figures.months} />
      </Section>
      {comparison && <Changes comparison={comparison} year={year} />}
      <Shares figures={figures} />
      <Section title={t('analytics.byCategory')}>
        <Table
          stacks
          header={COLUMNS.map((key) => t(key))}
          rows={figures.categories.map(({ category, minMinor, maxMinor, averageMinor }) => [
            text.name(category),
            ...[minMinor, maxMinor, averageMinor].map(text.money),
          ])}
        />
      </Section>
    </>
  );
}

function HomeAnalytics({ categories, forecast }) {
  const text = useText();
  const [chosenYear, setChosenYear] = useState(null);
  const years = billedYears(categories);
  const at = Math.max(0, years.indexOf(chosenYear));
  const year = years[at];
  return (
    <Screen
      tab
      title={text.t('tabs.analytics')}
      action={
        year && (
          <YearStepper
            year={year}
            previous={years[at + 1]}
            next={years[at - 1]}
            onChange={setChosenYear}
          />
        )
      }
    >
      {year ? (
        <Year {...{ year, forecast }} />
      ) : (
        <>
          <SummaryCard
            caption={text.t('common.total')}
            figure={text.money(0)}
            testID="analytics-total"
          />
          <NoBillsYet icon="bar-chart-outline" title={text.t('analytics.empty')} />
        </>
      )}
    </Screen>
  );
}

export function AnalyticsScreen() {
  const household = useHousehold();
  const { profile } = household;
  const { categories, forecast } = useWhileInView(household);
  // The key starts each home at its newest year.
  return useMemo(
    () => <HomeAnalytics key={profile.id} {...{ categories, forecast }} />,
    [profile.id, categories, forecast],
  );
}
