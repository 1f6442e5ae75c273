// A category's usage: its last months as bars, the cost per unit, and why the bill changed.
import { useState } from 'react';
import { Announced } from '@/components/Announced';
import { Bar } from '@/components/charts/MonthBar';
import { MonthColumns } from '@/components/charts/MonthColumns';
import { PriceAndUse } from '@/components/PriceAndUse';
import { Section } from '@/components/Screen';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { meteredMonths, priceAndUse } from '@/core/usage';
import { useUsage } from '@/hooks/useUsage';
import { unitCostText } from '@/text/usage';

// The last month and the same one a year before are both in view.
const MONTHS_DRAWN = 13;

function readout(month, unit, text) {
  const used = `${text.period(month.period)}: ${text.quantity(month.milli, unit)}`;
  if (month.milli === 0) return used;
  return `${used} · ${text.t('usage.allIn', { cost: unitCostText(month, unit, text) })}`;
}

export function Usage({ plan }) {
  const text = useText();
  const [tappedPeriod, setTappedPeriod] = useState(null);
  const { category } = plan;
  const unit = category.usageUnit;
  const all = meteredMonths(plan, useUsage()[category.id]);
  if (all.length === 0) return null;

  const months = all.slice(-MONTHS_DRAWN);
  const chosen = months.find(({ period }) => period === tappedPeriod) ?? months.at(-1);
  const change = priceAndUse(all, chosen);
  const [first, last] = [months[0], months.at(-1)].map(({ period }) => text.period(period));
  return (
    <Section
      title={text.t('usage.title', { unit })}
      testID="usage"
      style={{ marginBottom: space.md }}
    >
      <MonthColumns
        months={months}
        highestMinor={Math.max(...months.map(({ milli }) => milli))}
        draw={(month, { x, width, bottom, yOf }) => (
          <Bar
            kind={month === chosen ? 'baseline' : 'billed'}
            color={category.color}
            top={yOf(month.milli)}
            {...{ x, width, bottom }}
          />
        )}
        formatYLabel={(milli) => text.quantity(milli)}
        onTap={setTappedPeriod}
        label={text.t('usage.chart', { unit, first, last })}
        testID="usage-bars"
      />
      <Announced onlyChanges testID="usage-readout">
        {readout(chosen, unit, text)}
      </Announced>
      {change && <PriceAndUse {...{ category, change }} variant="strong" />}
    </Section>
  );
}
