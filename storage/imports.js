// Writing a file's rows, all in the caller's one transaction.
import { planImport } from '@/core/importPlan';
import { newBill } from './bills';
import { addCategories, readCategories } from './categories';
import { changeBills } from './changes';
import { readBillCounts } from './histories';
import { bills } from './tables';

/** What `planImport` needs to know of a profile. */
export const readImportTarget = async (db, profileId) => ({
  categories: await readCategories(db, profileId),
  billCounts: await readBillCounts(db, profileId),
});

const removeMonths = (db, profileId, months) =>
  db.run(
    `DELETE FROM bills WHERE (category_id, profile_id, period) IN
       (SELECT value ->> 0, ?, value ->> 1 FROM json_each(?))`,
    profileId,
    JSON.stringify(months),
  );

/** `rows` are `{ period, category, amountMinor, note }`. Returns the plan that was carried out. */
export async function importBills(db, profileId, { rows, policy, onProgress }) {
  const plan = planImport(rows, await readImportTarget(db, profileId), policy);
  const added = await addCategories(db, profileId, plan.newCategories);
  const stored = new Map(plan.newCategories.map((draft, index) => [draft, added[index]]));

  const records = plan.written.map((row) => {
    const category = plan.categoryOf(row);
    return newBill(db, stored.get(category) ?? category, row, 'import');
  });
  await changeBills(db, profileId, null, async () => {
    await removeMonths(db, profileId, plan.replaced);
    await bills.insert(db, records, onProgress);
  });
  return plan;
}
