// Budgets: at most one for each category, and one for the total, whose `categoryId` is null.
import { limitFault } from '@/core/budgets';
import { refuseFault } from '@/core/refusal';
import { newId } from './ids';
import { budgets } from './tables';

export const readBudgets = (db, profileId) =>
  budgets.select(db, 'WHERE profile_id = ? ORDER BY id', profileId);

export async function setBudget(db, profileId, { categoryId, limitMinor }) {
  refuseFault('amount', limitFault(limitMinor));
  const existing = (await readBudgets(db, profileId)).find((b) => b.categoryId === categoryId);
  if (existing) await budgets.update(db, existing.id, { limitMinor });
  else await budgets.insert(db, [{ id: newId(), profileId, categoryId, limitMinor }]);
}

export const deleteBudget = (db, id) => budgets.remove(db, id);
