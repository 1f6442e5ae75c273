// Import: choose a file, check its columns against the preview, confirm, and read the summary.
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { useText } from '@/context/text';
import { useImport } from '@/hooks/useImport';
import { ColumnMapping } from './ColumnMapping';
import { Answers, FormatChoices, isQuestion, SheetChoice } from './FileChoices';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';

export function ImportScreen({ navigation }) {
  const text = useText();
  const { t } = text;
  const job = useImport();
  const { source, preview, outcome } = job;
  const frame = { title: t('importScreen.title'), back: true };

  if (outcome) {
    return (
      <Screen {...frame}>
        <ImportSummary {...outcome} onDone={navigation.goBack} />
      </Screen>
    );
  }

  if (job.isWriting) {
    return (
      <Screen title={frame.title}>
        <EmptyState icon="download-outline" title={t('importScreen.writing')}>
          <ProgressBar share={job.progress} label={t('importScreen.writing')} />
        </EmptyState>
      </Screen>
    );
  }

  const pickLabel = source ? 'importScreen.chooseAnother' : 'importScreen.choose';
  const pickButton = (
    <Button
      kind={source ? 'soft' : 'main'}
      small={Boolean(source)}
      icon="document-outline"
      label={t(job.isReading ? 'importScreen.reading' : pickLabel)}
      busy={job.isReading}
      onPress={job.pick}
    />
  );

  if (!source) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="download-outline"
          title={t('importScreen.intro')}
          hint={t('importScreen.introHint')}
        >
          <Notice kind="error" message={job.failure} />
          {pickButton}
        </EmptyState>
      </Screen>
    );
  }

  const problem = source.problem ?? preview.problem;
  const footer = (
    <>
      <Notice kind="error" message={job.failure} />
      <Notice
        kind={isQuestion(problem) ? 'caution' : 'error'}
        message={problem && text.error(problem, 'importScreen.readFailed')}
      />
      {source.table && preview.plan && (
        <Hint>
          {t('importScreen.previewCount', {
            written: preview.plan.written.length,
            errors: preview.errors.length,
          })}
        </Hint>
      )}
      {isQuestion(problem) ? (
        <Answers job={job} problem={problem} />
      ) : (
        <Button
          label={t('importScreen.confirm')}
          disabled={!job.canConfirm}
          onPress={job.confirm}
        />
      )}
    </>
  );

  return (
    <Screen {...frame} footer={footer}>
      <Text variant="strong">{source.file.name}</Text>
      {pickButton}
      <SheetChoice job={job} />
      {source.table && (
        <ColumnMapping
          key={source.key}
          table={source.table}
          mapping={source.mapping}
          onChange={job.remap}
        />
      )}
      {source.table && <FormatChoices job={job} />}
      {source.table && preview.plan && (
        <ImportPreview {...preview} policy={job.policy} onPolicy={job.setPolicy} />
      )}
    </Screen>
  );
}
