// The top of a category's page: the figure, its range and the chart.
import { SummaryCard } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { MonthlyBars } from '@/components/charts/MonthlyBars';
import { Hint, Text } from '@/components/Text';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';
import { chartMonthText, restingText } from '@/text/outlook';
import { rangeSentence } from '@/text/trust';

export function Headline({ category, plan, outlook, months, olderBaseline, skipsMonths }) {
  const { tintOf } = useTheme();
  const text = useText();
  const { forecast, range, history, isDue } = outlook;
  const latest = history.at(-1);
  if (months.length === 0) return <Hint>{restingText(plan, text)}</Hint>;
  const usually = rangeSentence(range, text);
  const caption = forecast
    ? text.t(isDue ? 'forecast.totalFor' : 'forecast.nextDue', {
        period: text.period(forecast.period),
      })
    : text.t('forecast.lastBill', { period: text.period(latest.period) });
  return (
    <SummaryCard
      caption={caption}
      figure={text.money(forecast?.forecastMinor ?? latest.amountMinor)}
      aside={<CategoryIcon category={category} size={48} />}
      ground={tintOf(category.color)}
      testID="detail-forecast"
    >
      {usually && (
        <Text variant="label" testID="detail-range">
          {usually}
        </Text>
      )}
      <MonthlyBars
        months={months}
        color={category.color}
        range={range}
        describe={(month) => chartMonthText(month, text)}
      />
      {skipsMonths && (
        <Hint>{text.t('detail.skipsMonths', { latest: text.period(latest.period) })}</Hint>
      )}
      {olderBaseline.length > 0 && (
        <Hint>
          {text.t('detail.olderBaseline', { months: text.list(olderBaseline.map(text.period)) })}
        </Hint>
      )}
    </SummaryCard>
  );
}
