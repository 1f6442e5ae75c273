// The payees that a home remembers from its statements.
import { newId } from './ids';
import { idsOf, payees } from './tables';

export const readPayees = (db, profileId) =>
  payees.selectMany(db, { rows: 'SELECT * FROM payees WHERE profile_id = ?' }, profileId);

/** Stores `records` in place of those with their keys. Then it drops any that `toForget` picks of them all. */
export async function storePayees(db, profileId, records, toForget) {
  const stored = new Map((await readPayees(db, profileId)).map((each) => [each.payeeKey, each]));
  const withIds = records.map((each) => ({
    ...each,
    profileId,
    id: stored.get(each.payeeKey)?.id ?? newId(),
  }));
  const all = new Map([...stored, ...withIds.map((each) => [each.payeeKey, each])]);
  const forgotten = new Set(idsOf(toForget([...all.values()])));
  const kept = withIds.filter(({ id }) => !forgotten.has(id));
  await payees.updateAll(
    db,
    kept.filter(({ payeeKey }) => stored.has(payeeKey)),
  );
  await payees.insert(
    db,
    kept.filter(({ payeeKey }) => !stored.has(payeeKey)),
  );
  // Undo has no need to bring these back.
  await payees.removeAll({ ...db, journal: null }, [...forgotten]);
}
