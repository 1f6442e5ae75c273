// What a fixed bill is made of: each line with its price, its last change and what is coming.
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, SummaryCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { sumOfForecasts } from '@/core/forecast/household';
import { lineSummaries } from '@/core/plan/summary';
import { lineRhythmText, priceChangeText } from '@/text/plan';

function LineRow({ category, summary, onPress }) {
  const text = useText();
  const { line, priceMinor, yearMinor, lastMove, coming, hasEnded } = summary;
  const rhythm = lineRhythmText(line, line.dueDay, text);
  const perYear =
    yearMinor !== priceMinor && text.t('line.perYear', { amount: text.money(yearMinor) });
  const news = [
    lastMove &&
      text.t(lastMove.toMinor > lastMove.fromMinor ? 'line.up' : 'line.down', {
        amount: text.money(lastMove.fromMinor),
        period: text.period(lastMove.period),
      }),
    coming && priceChangeText(coming, text),
  ].filter(Boolean);
  return (
    <Card style={[layout.row, styles.row]} onPress={onPress} testID="plan-line">
      <View style={layout.fill}>
        <View style={layout.ends}>
          <Text variant="strong" tone={hasEnded ? 'muted' : 'text'} style={layout.shrink}>
            {line.name ?? text.name(category)}
          </Text>
          <Text variant="strong" tone={hasEnded ? 'muted' : 'text'}>
            {text.money(priceMinor)}
          </Text>
        </View>
        <Hint>
          {hasEnded ? text.t('line.ended') : [rhythm, perYear].filter(Boolean).join(' · ')}
        </Hint>
        {!hasEnded &&
          news.map((each) => (
            <Hint key={each} tone="caution">
              {each}
            </Hint>
          ))}
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Card>
  );
}

export function Lines({ plan, outlook, open }) {
  const { target } = useHousehold().forecast.calendar;
  const text = useText();
  const { t } = text;
  const next = outlook?.forecast;
  return (
    <Section title={t('about.lines')} variant="strong">
      {plan.lines.length === 0 && <Hint>{t('about.noLines')}</Hint>}
      {lineSummaries(plan, target).map((summary) => (
        <LineRow
          key={summary.line.id}
          category={plan.category}
          summary={summary}
          onPress={() => open('LineSheet', { lineId: summary.line.id })}
        />
      ))}
      <Button
        kind="soft"
        icon="add"
        label={t('about.addLine')}
        onPress={() => open('LineSheet')}
        testID="add-line"
      />
      {next && (
        <SummaryCard
          caption={t('projection.title')}
          figure={text.money(sumOfForecasts(outlook.projection))}
          testID="lines-year"
        >
          <Text variant="small">
            {t('about.inMonth', {
              amount: text.money(next.forecastMinor),
              month: text.periodMonth(next.period),
            })}
          </Text>
        </SummaryCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md, borderRadius: radius.row } });
