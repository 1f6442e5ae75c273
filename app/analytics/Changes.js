// A year against the one before, in words.
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { fewNames } from '@/text/outlook';

const MOST_CHANGES = 3;
const ARROWS = { more: 'arrow-up', less: 'arrow-down', same: 'arrow-forward' };

/** It gives the compared sums where they are not the year's `totalMinor`, and names missing bills. */
export function TotalChange({ comparison: { total, missing, leavesSomeOut }, totalMinor, year }) {
  const text = useText();
  if (total.percent === null) return null;
  const kind = total.percent < 0.5 ? 'same' : total.kind === 'more' ? 'more' : 'less';
  const isWholeYear = total.amountMinor === totalMinor && !leavesSomeOut;
  const billName = ({ category, period }) => `${text.name(category)} (${text.periodMonth(period)})`;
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
        {!isWholeYear && (
          <Text variant="caption" testID="analytics-compared">
            {text.t('analytics.comparedSums', {
              amount: text.money(total.amountMinor),
              earlier: text.money(total.earlierMinor),
            })}
          </Text>
        )}
        {missing.length > 0 && (
          <Text variant="caption" testID="analytics-missing">
            {text.t('analytics.missing', { bills: fewNames(missing.map(billName), text) })}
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
