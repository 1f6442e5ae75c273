// Pro's price, and buying and restoring it, with each outcome told to the user.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { usePro } from '@/context/pro';
import { useText } from '@/context/text';
import { useAction } from './useAction';
import { useToasts } from './useToasts';

const ASK_AGAIN_MS = 5000;

/** Until the store gives a price, it is asked again for as long as the screen is on show. */
export function usePrice() {
  const { isPro, getProduct } = usePro();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['product'],
    queryFn: getProduct,
    enabled: useIsFocused() && !isPro,
    // So that a write does not ask the store again.
    staleTime: 'static',
    refetchInterval: ({ state }) => !state.data && ASK_AGAIN_MS,
    throwOnError: false,
  });
  return { price: data?.localizedPrice, isUnavailable: !isPro && !data && errorUpdateCount > 0 };
}

export function usePurchases() {
  const pro = usePro();
  const toasts = useToasts();
  const { t } = useText();
  const [buying, restoring] = [useAction(), useAction()];

  // A late answer takes the place of the timeout's error.
  const onPurchase = (outcome) =>
    outcome === 'cancelled' ? toasts.tell(t('pro.cancelled')) : toasts.clearMessage();
  const onRestore = (entitled) => toasts.tell(t(entitled ? 'pro.active' : 'pro.nothingToRestore'));

  return {
    isBuying: buying.busy,
    isRestoring: restoring.busy,
    buy: () => buying.run(() => pro.buy(onPurchase)),
    restore: () => restoring.run(() => pro.restore(onRestore)),
  };
}
