// The price changes of a varying bill, or of one `line` of a fixed one, newest first.
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Screen';
import { useText } from '@/context/text';
import { byPeriod } from '@/core/lists';
import { patchWithoutPrice } from '@/core/plan/patches';
import { usePlanChange } from '@/hooks/usePlanChange';
import { priceChangeText } from '@/text/plan';
import { Removable } from './Removable';

export function PriceChanges({ plan, line }) {
  const { category } = plan;
  const { navigate } = useNavigation();
  const changePlan = usePlanChange();
  const text = useText();
  const { t } = text;
  const lineId = line?.id ?? null;
  // A line's first amount is not a change.
  const changes = line
    ? [...line.priceChanges.slice(1), ...line.learnt]
    : [...category.priceChanges, ...plan.learnt];
  const remove = (change) =>
    changePlan(
      category,
      (stored) => patchWithoutPrice(stored, lineId, change),
      t('about.priceRemoved'),
    );
  return (
    <Section
      title={t('about.priceChanges')}
      variant={line ? 'label' : 'heading'}
      style={line && { marginTop: 0 }}
    >
      {changes
        .sort(byPeriod)
        .reverse()
        .map((change) => (
          <Removable
            key={change.billId ?? change.period}
            label={priceChangeText(change, text)}
            detail={change.billId && t('about.fromBill')}
            removal={t('about.removePrice', { period: text.period(change.period) })}
            onRemove={() => remove(change)}
            testID="price-change"
          />
        ))}
      <Button
        kind="soft"
        icon="add"
        label={t('about.addPrice')}
        onPress={() => navigate('PriceSheet', { categoryId: category.id, lineId })}
      />
    </Section>
  );
}
