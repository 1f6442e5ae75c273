// Shown in place of the app when its database is found damaged, at start or later.
import { reloadAppAsync } from 'expo';
import { Button } from '@/components/Button';
import { Failure } from '@/components/Failure';
import { Notice } from '@/components/Notice';
import { Stage } from '@/components/Stage';
import { useText } from '@/context/text';
import { useRecovery } from './useRecovery';
import { replaceDamagedStore } from '@/storage/open';
import { storeOptions } from './startup';

const replaceStore = () => replaceDamagedStore(storeOptions());

export function DamagedScreen({ onRecovered }) {
  const { t } = useText();
  const { stage, failure, restore, startAgain } = useRecovery(replaceStore, onRecovered);
  const retry = () => stage || reloadAppAsync();
  return (
    <Failure title="damage.title" hint="damage.hint" onRetry={retry}>
      <Notice kind="error" message={failure} />
      <Stage stage={stage} />
      <Button label={t('damage.restore')} busy={stage !== null} onPress={restore} />
      <Button kind="soft" label={t('damage.startAgain')} onPress={startAgain} />
    </Failure>
  );
}
