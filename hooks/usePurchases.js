// Buying and restoring Pro, with each outcome told to the user.
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { useAction } from './useAction';
import { useToasts } from './useToasts';

export function usePurchases() {
  const pro = usePro();
  const toasts = useToasts();
  const { t } = useText();
  const [buying, restoring] = [useAction(), useAction()];
  return {
    isBuying: buying.busy,
    isRestoring: restoring.busy,
    buy: () => buying.run(pro.buy),
    restore: () =>
      restoring.run(async () => {
        toasts.tell(t((await pro.restore()) ? 'pro.active' : 'pro.nothingToRestore'));
      }),
  };
}
