// Import: choose a file, see what will be stored, confirm, and read the summary.
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { useText } from '@/context/text';
import { useImport } from './useImport';
import { ImportReview } from './ImportReview';
import { ImportSummary } from './ImportSummary';
import { Problem } from './Problem';
import { UndoImport } from './UndoImport';

function Choosing({ job }) {
  const { t } = useText();
  const { problem, file } = job;
  return (
    <Screen title={t('importScreen.title')} subtitle={file?.name} back>
      <EmptyState
        icon="download-outline"
        title={t('importScreen.intro')}
        hint={t('importScreen.introHint')}
      >
        <Problem job={job} problem={problem} />
        <Button
          kind={problem ? 'soft' : 'main'}
          icon="document-outline"
          label={t(problem ? 'importScreen.chooseAnother' : 'importScreen.choose')}
          testID="import-choose"
          onPress={job.pick}
        />
        {!problem && <UndoImport showsFile />}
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
