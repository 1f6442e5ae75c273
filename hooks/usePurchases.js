// Buying and restoring Pro, with each outcome told to the user.
import { useToast } from 'react-native-toast-notifications';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { useAction } from './useAction';

export function usePurchases() {
  const pro = usePro();
  const toast = useToast();
  const { t } = useText();
  const [buying, restoring] = [useAction(), useAction()];
  return {
    isBuying: buying.busy,
    isRestoring: restoring.busy,
    buy: () => buying.run(pro.buy),
    restore: () =>
      restoring.run(async () => {
        toast.show(t((await pro.restore()) ? 'pro.active' : 'pro.nothingToRestore'));
      }),
  };
}
