// What a fixed bill is made of: each line with its price, its last change and what is coming.
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { lineSummaries } from '@/core/plan/summary';
import { lineRhythmText, priceChangeText } from '@/text/plan';

function LineRow({ category, summary, onPress }) {
  const text = useText();
  const { line, priceMinor, yearMinor, lastMove, coming, hasEnded } = summary;
  const rhythm = lineRhythmText(line, line.dueDay, text);
  const perYear =
    yearMinor !== priceMinor && text.t('line.perYear', { amount: text.money(yearMinor) });
  const hasRisen = lastMove?.toMinor > lastMove?.fromMinor;
  const tone = hasEnded ? 'muted' : 'text';
  return (
    <Card style={styles.card} onPress={onPress} testID="plan-line">
      <View style={layout.row}>
        <View style={[layout.fill, layout.ends]}>
          <Text variant="strong" tone={tone} style={layout.shrink}>
            {line.name ?? text.name(category)}
          </Text>
          <Text variant="strong" tone={tone}>
            {text.money(priceMinor)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      <Hint>{hasEnded ? text.t('line.ended') : [rhythm, perYear].filter(Boolean).join(' · ')}</Hint>
      {!hasEnded && lastMove && (
        <Hint tone={hasRisen ? 'caution' : 'good'}>
          {text.t(hasRisen ? 'line.up' : 'line.down', {
            amount: text.money(lastMove.fromMinor),
            period: text.period(lastMove.period),
          })}
        </Hint>
      )}
      {!hasEnded && coming && <Hint tone="caution">{priceChangeText(coming, text)}</Hint>}
    </Card>
  );
}

export function Lines({ plan, open }) {
  const { target } = useHousehold().forecast.calendar;
  const { t } = useText();
  return (
    <Section title={t('about.lines')}>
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
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: space.md, borderRadius: radius.row } });
