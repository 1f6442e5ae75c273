// The Pro entitlement. The cached flag stands until the store gives another answer.
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { Refusal } from '@/core/refusal';
import { billing } from '@/device/billing';
import { logError } from '@/device/log';
import { usePreferences } from './preferences';

const STORE_TIMEOUT_MS = 15_000;

const ProContext = createContext(null);

export const usePro = () => use(ProContext);

/** Waits for the store up to the timeout. `onAnswer` is called however late the answer comes. */
function unlessUnavailable(answer, onAnswer) {
  return new Promise((resolve, reject) => {
    const refuse = () => reject(new Refusal('pro.unavailable'));
    const timer = setTimeout(refuse, STORE_TIMEOUT_MS);
    answer
      .then((outcome) => {
        if (outcome === 'unavailable') return refuse();
        onAnswer?.(outcome);
        resolve(outcome);
      })
      .catch((error) => {
        logError(error);
        refuse();
      })
      .finally(() => clearTimeout(timer));
  });
}

function storeActions(remember) {
  let unlocks = 0;
  let openPurchase = null;

  async function unlock() {
    unlocks += 1;
    await remember(true);
  }

  // A "no" that was asked for before the latest unlock is out of date.
  async function check(question) {
    const unlocksBefore = unlocks;
    const entitled = await question();
    if (typeof entitled !== 'boolean') return 'unavailable';
    if (entitled) await unlock();
    else if (unlocks > unlocksBefore) return true;
    else await remember(false);
    return entitled;
  }

  async function purchase() {
    const outcome = await billing.purchase();
    if (outcome === 'purchased') await unlock();
    return outcome;
  }

  // Even after its timeout, a purchase that the store has not answered is joined, not repeated.
  const onePurchase = () => (openPurchase ??= purchase().finally(() => (openPurchase = null)));

  return {
    getProduct: () => unlessUnavailable(billing.getProduct()),
    buy: (onAnswer) => unlessUnavailable(onePurchase(), onAnswer),
    restore: (onAnswer) => unlessUnavailable(check(billing.restore), onAnswer),
    refresh: () => check(billing.getEntitlement),
  };
}

export function ProProvider({ children }) {
  const { proUnlocked, setPreference } = usePreferences();
  const [isPro, setIsPro] = useState(proUnlocked);
  const [actions] = useState(() =>
    storeActions((entitled) => {
      // What was paid for unlocks even if the flag cannot be saved.
      setIsPro(entitled);
      return setPreference('proUnlocked', entitled).catch(logError);
    }),
  );

  useEffect(() => {
    // Nobody asked for this check, so an unreachable store is not shown.
    actions.refresh().catch(logError);
  }, [actions]);

  const pro = useMemo(() => ({ isPro, ...actions }), [isPro, actions]);
  return <ProContext value={pro}>{children}</ProContext>;
}
