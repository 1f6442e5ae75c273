// The Billing interface, in its local version: it contacts no store and takes no money.
//   getProduct()      { id, localizedPrice }
//   purchase()        'purchased', 'cancelled' or 'unavailable'
//   restore()         the entitlement
//   getEntitlement()  the entitlement, without prompting the user
// A call may reject or hang; the app then keeps the cached entitlement.
import { hasMarker, leaveMarker } from './dataFolder';
import { logError } from './log';
import { loadPreferences } from './preferences';

const PRODUCT = { id: 'pro', localizedPrice: '$4.99' };
// Beside the database and not in it, so no backup, restore or damage touches it.
const RECEIPT = 'pro-receipt';

// A test sets an outcome as `globalThis.billingOutcomes = { purchase: () => 'cancelled' }`.
async function outcomeOf(call, usual) {
  return (globalThis.billingOutcomes?.[call] ?? usual)();
}

async function entitlement() {
  const { proUnlocked } = await loadPreferences();
  // Version 1.0.0 gave no receipt, so the flag earns one.
  if (proUnlocked) await leaveMarker(RECEIPT).catch(logError);
  return proUnlocked;
}

export const billing = {
  getProduct: () => outcomeOf('getProduct', () => PRODUCT),
  purchase: () => outcomeOf('purchase', () => leaveMarker(RECEIPT).then(() => 'purchased')),
  restore: () => outcomeOf('restore', async () => (await hasMarker(RECEIPT)) || entitlement()),
  getEntitlement: () => outcomeOf('getEntitlement', entitlement),
};
