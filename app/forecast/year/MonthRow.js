// One of the next twelve months, which opens to its bills.
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Fold } from '@/components/Fold';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/constants/layout';
import { space } from '@/constants/theme';
import { useText } from '@/context/text';
import { withMarks } from '@/core/forecast/chart';
import { sumOfForecasts } from '@/core/forecast/household';
import { markTexts } from '@/text/outlook';
import { confidenceText } from '@/text/trust';

/** A name and its remark, with an amount that drops below them when both do not fit. */
function NamedAmount({ name, remark, minor, variant }) {
  const text = useText();
  return (
    <View style={[layout.fill, layout.ends]}>
      <View style={layout.shrink}>
        <Text variant={variant}>{name}</Text>
        {remark ? (
          <Text variant="caption" tone="muted">
            {remark}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} style={styles.amount}>
        {text.money(minor)}
      </Text>
    </View>
  );
}

function Bills({ bills, nameOf }) {
  const text = useText();
  return bills.map((bill) => (
    <View key={bill.category.id} style={layout.row} testID="month-bill">
      <CategoryIcon category={bill.category} size={24} />
      <NamedAmount
        variant="small"
        name={nameOf(bill.category)}
        remark={bill.period && markTexts(withMarks([bill], bill.plan)[0], text).join('; ')}
        minor={bill.forecastMinor}
      />
    </View>
  ));
}

/** The bills that come now and then, which belong to the year and to no month of it. */
export function OccasionalRow({ bills, nameOf }) {
  const text = useText();
  if (bills.length === 0) return null;
  return (
    <Card style={styles.occasional} testID="year-occasional">
      <View style={layout.row}>
        <NamedAmount
          variant="strong"
          name={text.t('about.kinds.occasional')}
          remark={text.t('projection.occasional')}
          minor={sumOfForecasts(bills)}
        />
      </View>
      <Bills bills={bills} nameOf={nameOf} />
    </Card>
  );
}

export function MonthRow({ month, nameOf, isOpen, onToggle }) {
  const text = useText();
  const { period, bills, forecastMinor, confidence } = month;
  const isEmpty = bills.length === 0;
  const remark = isEmpty
    ? text.t('forecast.nothingDue')
    : text.t('forecast.confidence', { value: confidenceText(confidence, text) });
  return (
    <Card style={styles.card} testID="year-month">
      <Touchable
        repeats
        disabled={isEmpty}
        aria-expanded={isEmpty ? undefined : isOpen}
        onPress={onToggle}
        style={[layout.row, styles.head]}
      >
        <NamedAmount
          variant="strong"
          name={text.period(period)}
          remark={remark}
          minor={forecastMinor}
        />
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={16}
          tone={isEmpty ? 'transparent' : 'muted'}
        />
      </Touchable>
      <Fold open={isOpen && !isEmpty} style={styles.bills}>
        <Bills bills={bills} nameOf={nameOf} />
      </Fold>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  head: { paddingHorizontal: space.md, paddingVertical: space.sm },
  // The amounts line up under the month's, clear of its chevron.
  bills: { gap: space.sm, padding: space.md, paddingTop: 0, paddingRight: space.md + space.xl },
  occasional: { padding: space.md, paddingRight: space.md + space.xl },
  amount: { marginLeft: 'auto' },
});
