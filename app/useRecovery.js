// The two ways out of a damaged database. Both lead to a new file, and neither needs Pro.
import { useRef } from 'react';
import { useText } from '@/context/text';
import { confirm } from '@/device/confirm';
import { useAction } from '@/hooks/useAction';
import { useRestore } from '@/hooks/useRestore';

/** `replaceStore` sets the damaged file aside and gives the new store, for `onRecovered`. */
export function useRecovery(replaceStore, onRecovered) {
  const { t } = useText();
  const { stage, restore } = useRestore();
  const { run, failure } = useAction('damage.failed', { inPlace: true });
  // After a restore that failed part-way, the new file is already there.
  const fresh = useRef(null);
  const freshStore = async () => (fresh.current ??= await replaceStore());

  const wantsToStartAgain = () =>
    confirm({
      title: t('damage.confirmTitle'),
      body: t('damage.confirmBody'),
      accept: t('damage.startAgain'),
      decline: t('common.cancel'),
    });

  const recoverIf = (goesAhead) => () =>
    run(async () => {
      if (await goesAhead()) onRecovered(await freshStore());
    });

  return {
    stage,
    failure,
    restore: recoverIf(() => restore(freshStore)),
    startAgain: recoverIf(wantsToStartAgain),
  };
}
