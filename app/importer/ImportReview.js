// The preview: what will be stored, what is left out and why, and the first rows.
import { Button, IconButton } from '@/components/Button';
import { SummaryCard } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { Screen } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { useText } from '@/context/text';
import { questionIn } from '@/transfer/import';
import { ColumnMapping } from './ColumnMapping';
import { Duplicates, ReplacedBills, SkippedChanges } from './Duplicates';
import { Findings } from './Findings';
import { FirstRows } from './FirstRows';
import { FormatChoices, SheetChoices } from './FormatChoices';
import { LabelList, storedText } from './LabelList';
import { LeftOut } from './LeftOut';
import { Problem } from './Problem';

function Footer({ job }) {
  const { t } = useText();
  const { problem, plan, errors } = job.preview;
  if (questionIn(problem)) return <Problem job={job} problem={problem} />;
  return (
    <>
      <Problem job={job} problem={problem} />
      {plan && <ReplacedBills plan={plan} />}
      {plan && errors.length > 0 && (
        <Hint tone="danger">{t('importScreen.errorsLeftOut', { count: errors.length })}</Hint>
      )}
      <Button
        label={t('importScreen.confirm')}
        disabled={!job.canConfirm}
        busy={job.isBusy}
        testID="import-confirm"
        onPress={job.confirm}
      />
    </>
  );
}

function Stored({ stored }) {
  const text = useText();
  return (
    <SummaryCard
      caption={text.t('importScreen.willStore')}
      figure={text.money(stored.sumMinor)}
      testID="import-total"
    >
      <Text variant="small">{storedText(stored, text)}</Text>
    </SummaryCard>
  );
}

export function ImportReview({ job }) {
  const { t } = useText();
  const { draft, preview } = job;
  const { reading, plan, problem } = preview;
  const chooseAnother = (
    <IconButton
      icon="folder-open-outline"
      label={t('importScreen.chooseAnother')}
      testID="import-choose"
      onPress={job.pick}
    />
  );

  return (
    <Screen
      title={t('importScreen.title')}
      subtitle={draft.file.name}
      back
      action={chooseAnother}
      footer={<Footer job={job} />}
    >
      {reading && <Stored stored={preview.stored} />}
      {plan && draft.policy === 'skip' && <SkippedChanges plan={plan} />}
      <Findings job={job} />
      <Disclosure
        icon="options-outline"
        label={t('importScreen.formats')}
        startsOpen={!reading && !questionIn(problem)}
        testID="import-columns"
      >
        <SheetChoices job={job} />
        <ColumnMapping job={job} />
        <FormatChoices job={job} />
      </Disclosure>
      {reading && <LabelList job={job} />}
      {plan && <Duplicates job={job} />}
      {reading && <LeftOut job={job} />}
      <FirstRows preview={preview} />
    </Screen>
  );
}
