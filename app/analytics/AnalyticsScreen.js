// The Analytics tab: one year's totals, and each category's smallest, largest and average month.
import { useState } from 'react';
import { SummaryCard } from '@/components/Card';
import { MonthlyBars } from '@/components/charts/MonthlyBars';
import { YearStepper } from '@/components/fields/YearStepper';
import { Screen, Section } from '@/components/Screen';
import { Table } from '@/components/Table';
import { Hint } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { analyseYear, billedYears } from '@/core/analytics';
import { NoBillsYet } from '../NoBillsYet';

export function AnalyticsScreen() {
  const { colors } = useTheme();
  const { categories } = useHousehold();
  const text = useText();
  const { t } = text;
  const [chosenYear, setChosenYear] = useState(null);
  const years = billedYears(categories);

  if (years.length === 0) {
    return (
      <Screen tab title={t('tabs.analytics')}>
        <SummaryCard caption={t('common.total')} figure={text.money(0)} testID="analytics-total" />
        <NoBillsYet icon="bar-chart-outline" title={t('analytics.empty')} />
      </Screen>
    );
  }

  const at = Math.max(0, years.indexOf(chosenYear));
  const figures = analyseYear(categories, years[at]);
  const { costliest } = figures;
  return (
    <Screen
      tab
      title={t('tabs.analytics')}
      action={
        <YearStepper
          year={years[at]}
          previous={years[at + 1]}
          next={years[at - 1]}
          onChange={setChosenYear}
        />
      }
    >
      <SummaryCard
        caption={t('analytics.totalFor', { year: years[at] })}
        figure={text.money(figures.totalMinor)}
        testID="analytics-total"
      />
      <Figure label={t('analytics.average')} value={text.money(figures.averageMinor)} isSum />
      <Figure
        label={t('analytics.costliest')}
        value={`${text.periodMonth(costliest.period)}, ${text.money(costliest.amountMinor)}`}
        isSum
      />
      <Hint>{t('analytics.averageOver', { count: figures.billedMonthCount })}</Hint>
      <Section title={t('analytics.monthlyTotals')}>
        <MonthlyBars
          months={figures.months.map((month) => ({ ...month, kind: 'billed' }))}
          color={colors.link}
          isOneYear
        />
      </Section>
      <Section title={t('analytics.byCategory')}>
        <Table
          namesAbove
          header={['common.category', 'analytics.min', 'analytics.max', 'analytics.mean'].map(
            (key) => t(key),
          )}
          rows={figures.categories.map(({ category, minMinor, maxMinor, averageMinor }) => [
            text.name(category),
            ...[minMinor, maxMinor, averageMinor].map(text.money),
          ])}
        />
      </Section>
    </Screen>
  );
}
