// A year against the one before, in words.
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';

const MOST_CHANGES = 3;
const ARROWS = { more: 'arrow-up', less: 'arrow-down', same: 'arrow-forward' };

/** It says so when fewer months are compared than the year's `billedMonthCount`. */
export function TotalChange({ comparison: { total, monthCount }, billedMonthCount, year }) {
  const text = useText();
  if (total.percent === null) return null;
  const kind = total.percent < 0.5 ? 'same' : total.kind === 'more' ? 'more' : 'less';
  return (
    <View style={layout.row}>
      <Icon name={ARROWS[kind]} size={16} />
      <View style={layout.fill}>
        <Text variant="small" testID="analytics-against">
          {text.t(`analytics.against.${kind}`, {
            percent: text.percent(total.percent, 0),
            year: year - 1,
          })}
        </Text>
        {monthCount < billedMonthCount && (
          <Text variant="caption" testID="analytics-compared">
            {text.t('analytics.onlyCompared', { count: monthCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function Changes({ comparison: { changes, monthCount }, year }) {
  const text = useText();
  if (changes.length === 0) return null;
  return (
    <Section title={text.t('analytics.changes')} testID="analytics-changes">
      <Hint>{text.t('analytics.comparedOver', { count: monthCount, year: year - 1 })}</Hint>
      <Card style={layout.stack}>
        {changes.slice(0, MOST_CHANGES).map(({ category, kind, byMinor, percent }) => (
          <View key={category.id} style={layout.row}>
            <CategoryIcon category={category} size={32} />
            <Text variant="small" style={layout.fill}>
              {text.t(`analytics.change.${kind}`, {
                name: text.name(category),
                amount: text.money(byMinor),
                percent: text.percent(percent ?? 0, percent < 10 ? 1 : 0),
              })}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
