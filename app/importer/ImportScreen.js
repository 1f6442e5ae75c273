// Import: choose a file, see what will be stored, confirm, and read the summary.
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { useText } from '@/context/text';
import { useTitleWithHome } from '@/hooks/useHomeName';
import { useImport } from './useImport';
import { ImportReview } from './ImportReview';
import { ImportSummary } from './ImportSummary';
import { Answers } from './Question';
import { UndoImport } from './UndoImport';

function Choosing({ job }) {
  const text = useText();
  const { t } = text;
  const title = useTitleWithHome('importScreen.title');
  const { problem, file } = job;
  return (
    <Screen title={title} subtitle={file?.name} back>
      <EmptyState
        icon="download-outline"
        title={t('importScreen.intro')}
        hint={t('importScreen.introHint')}
      >
        <Notice
          kind={problem?.answers ? 'caution' : 'error'}
          message={problem && text.error(problem, 'importScreen.readFailed')}
        />
        {problem?.answers && <Answers doubt={problem} onAnswer={job.decodeAs} />}
        <Button
          kind={problem ? 'soft' : 'main'}
          icon="document-outline"
          label={t(problem ? 'importScreen.chooseAnother' : 'importScreen.choose')}
          disabled={job.isUndoing}
          testID="import-choose"
          onPress={job.pick}
        />
        {!problem && <UndoImport job={job} showsFile />}
      </EmptyState>
    </Screen>
  );
}

function Busy({ job: { step, progress } }) {
  const { t } = useText();
  const label = t(step === 'saving' ? 'importScreen.writing' : 'importScreen.reading');
  return (
    <Screen title={t('importScreen.title')}>
      <EmptyState icon="download-outline" title={label}>
        {step === 'saving' ? (
          <ProgressBar share={progress} label={label} />
        ) : (
          <ActivityIndicator size="large" aria-label={label} />
        )}
      </EmptyState>
    </Screen>
  );
}

const VIEWS = {
  choosing: Choosing,
  unreadable: Choosing,
  reading: Busy,
  reviewing: ImportReview,
  saving: Busy,
  finished: ImportSummary,
};

export function ImportScreen() {
  const job = useImport();
  const View = VIEWS[job.step];
  return <View job={job} />;
}
