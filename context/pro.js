// The Pro entitlement. The cached flag stands until the store gives another answer.
import { createContext, use, useEffect, useMemo } from 'react';
import { Refusal } from '@/core/refusal';
import { billing } from '@/device/billing';
import { usePreferences } from './preferences';

const STORE_TIMEOUT_MS = 15_000;

const ProContext = createContext(null);

export const usePro = () => use(ProContext);

function unlessUnavailable(answer) {
  return new Promise((resolve, reject) => {
    const refuse = () => reject(new Refusal('pro.unavailable'));
    const timer = setTimeout(refuse, STORE_TIMEOUT_MS);
    answer
      .then((outcome) => (outcome === 'unavailable' ? refuse() : resolve(outcome)), refuse)
      .finally(() => clearTimeout(timer));
  });
}

export function ProProvider({ children }) {
  const { proUnlocked, setPreference } = usePreferences();

  const actions = useMemo(() => {
    async function remember(entitled) {
      if (typeof entitled !== 'boolean') return 'unavailable';
      await setPreference('proUnlocked', entitled);
      return entitled;
    }
    // Remembering comes before the timeout, so that a purchase that completes late still unlocks.
    async function purchase() {
      const outcome = await billing.purchase();
      if (outcome === 'purchased') await remember(true);
      return outcome;
    }
    return {
      getProduct: () => unlessUnavailable(billing.getProduct()),
      buy: () => unlessUnavailable(purchase()),
      restore: () => unlessUnavailable(billing.restore().then(remember)),
      refresh: () => billing.getEntitlement().then(remember),
    };
  }, [setPreference]);

  useEffect(() => {
    // Nobody asked for this check, so an unreachable store is not reported.
    actions.refresh().catch(() => {});
  }, [actions]);

  const pro = useMemo(() => ({ isPro: proUnlocked, ...actions }), [proUnlocked, actions]);
  return <ProContext value={pro}>{children}</ProContext>;
}
