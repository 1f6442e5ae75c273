// What an import did, with the number of each row that it left out and the reason.
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint, Text } from '@/components/Text';
import { useText } from '@/context/text';

const ROWS_AT_A_TIME = 50;

export function RowProblem({ row, code, details, tone = 'danger' }) {
  const { t } = useText();
  return (
    <Text
      variant="small"
      tone={tone}
      testID="row-problem"
    >{`${t('importScreen.row', { row })}: ${t(code, details)}`}</Text>
  );
}

export function NewCategories({ plan }) {
  const text = useText();
  if (plan.newCategories.length === 0) return null;
  const names = text.list(plan.newCategories.map(text.name));
  return <Text variant="small">{text.t('importScreen.newCategories', { names })}</Text>;
}

export function ImportSummary({ plan, errors, onDone }) {
  const { t } = useText();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const skipped = plan.skipped
    .slice(0, shown)
    .map(({ row }) => ({ row, code: 'importScreen.skippedReason', tone: 'muted' }));
  const unshown = errors.length + plan.skipped.length - shown;
  const counts = { imported: plan.written, skipped: plan.skipped, errors };

  return (
    <>
      <Card ground="summary" testID="import-summary">
        <Text role="heading" aria-level={2} variant="heading">
          {t('importScreen.summary')}
        </Text>
        <Text role="status" variant="strong">
          {Object.entries(counts)
            .map(([key, rows]) => t(`importScreen.${key}`, { count: rows.length }))
            .join(', ')}
        </Text>
      </Card>
      {/* Away from where Confirm was, so that a double tap cannot skip the summary. */}
      <Button label={t('common.done')} onPress={onDone} />
      {plan.removedCount > 0 && (
        <Hint>{t('importScreen.removed', { count: plan.removedCount })}</Hint>
      )}
      <NewCategories plan={plan} />
      {[...errors.slice(0, shown), ...skipped].slice(0, shown).map((problem, index) => (
        <RowProblem key={index} {...problem} />
      ))}
      {unshown > 0 && (
        <Button
          kind="plain"
          label={t('importScreen.showMore', { count: unshown })}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}
