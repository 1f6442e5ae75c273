// Guards every way out of a screen, Android's back button included.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useText } from '@/context/text';
import { confirm } from '@/device/confirm';

/**
 * Asks before losing changes, and stays put during a write, which can no longer be discarded. With
 * `stepBack`, going back calls that and stays.
 */
export function useLeaveGuard({
  hasChanges = false,
  isWriting,
  isFinished = () => false,
  stepBack,
}) {
  const navigation = useNavigation();
  const { t } = useText();
  const wantsToDiscard = () =>
    confirm({
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      accept: t('common.discard'),
      decline: t('common.keepEditing'),
    });

  usePreventRemove(hasChanges || isWriting || Boolean(stepBack), async ({ data }) => {
    if (isFinished()) return navigation.dispatch(data.action);
    if (isWriting) return;
    if (stepBack) stepBack();
    else if (await wantsToDiscard()) navigation.dispatch(data.action);
  });
}
