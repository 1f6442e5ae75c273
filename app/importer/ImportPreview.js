// What Confirm will do: the first rows as they will be stored, new categories and duplicates.
import { View } from 'react-native';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { Section } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Figure } from '@/components/Working';
import { useText } from '@/context/text';
import { DUPLICATE_POLICIES } from '@/core/importPlan';
import { NewCategories, RowProblem } from './ImportSummary';

const PREVIEW_ROWS = 20;

function PreviewBill({ bill, plan, policy }) {
  const text = useText();
  const isSkipped = policy === 'skip' && plan.isDuplicate(bill);
  const remarks = [
    text.t('importScreen.row', { row: bill.row }),
    isSkipped && text.t('importScreen.willSkip'),
    bill.note,
  ];
  return (
    <View testID="preview-row">
      <Figure
        label={`${text.name(plan.categoryOf(bill))}, ${text.shortPeriod(bill.period)}`}
        value={text.money(bill.amountMinor)}
        isSum={!isSkipped}
      />
      <Text variant="caption" tone="muted" numberOfLines={2}>
        {remarks.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function ImportPreview({ bills, errors, plan, policy, onPolicy }) {
  const { t } = useText();
  const firstRows = [...bills.slice(0, PREVIEW_ROWS), ...errors.slice(0, PREVIEW_ROWS)]
    .sort((a, b) => a.row - b.row)
    .slice(0, PREVIEW_ROWS);
  const count = policy === 'replace' ? plan.removedCount : plan.duplicateCount;

  return (
    <Section title={t('importScreen.preview')}>
      <ChoiceField
        label={t('importScreen.policy')}
        options={DUPLICATE_POLICIES.map((value) => ({
          value,
          label: t(`importScreen.policies.${value}`),
        }))}
        value={policy}
        onChange={onPolicy}
        hint={
          count > 0 ? t(`importScreen.effect.${policy}`, { count }) : t('importScreen.noDuplicates')
        }
      />
      <NewCategories plan={plan} />
      {firstRows.map((entry, index) =>
        entry.code ? (
          <RowProblem key={index} {...entry} />
        ) : (
          <PreviewBill key={index} bill={entry} plan={plan} policy={policy} />
        ),
      )}
    </Section>
  );
}
