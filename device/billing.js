// The Billing interface, in its local version: it contacts no store and takes no money.
//   getProduct()      { id, localizedPrice }
//   purchase()        'purchased', 'cancelled' or 'unavailable'
//   restore()         the entitlement
//   getEntitlement()  the entitlement, without prompting the user
// A call may reject or hang; the app then keeps the cached entitlement.
import { loadPreferences, savePreference } from './preferences';

const PRODUCT = { id: 'pro', localizedPrice: '$4.99' };

// A test sets an outcome as `globalThis.billingOutcomes = { purchase: () => 'cancelled' }`.
async function outcomeOf(call, usual) {
  return (globalThis.billingOutcomes?.[call] ?? usual)();
}

const storedEntitlement = async () => (await loadPreferences()).proUnlocked;

export const billing = {
  getProduct: () => outcomeOf('getProduct', () => PRODUCT),
  purchase: () =>
    outcomeOf('purchase', async () => {
      await savePreference('proUnlocked', true);
      return 'purchased';
    }),
  restore: () => outcomeOf('restore', storedEntitlement),
  getEntitlement: () => outcomeOf('getEntitlement', storedEntitlement),
};
