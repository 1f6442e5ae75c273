// Writing a file's rows, all in the caller's one transaction, and taking the last import back.
import { planImport } from '@/core/importPlan';
import { Refusal } from '@/core/refusal';
import { newBill } from './bills';
import { readRoom } from './capacity';
import { addCategories, readCategories } from './categories';
import { changeBills } from './changes';
import { newId } from './ids';
import { bills, idsOf, lastImports } from './tables';
import { undo, undoably } from './undo';

/** `{ categoryId: { period: billCount } }` for a profile. */
async function readBillCounts(db, profileId) {
  const rows = await db.all(
    `SELECT id, (SELECT json_group_object(period, bill_count) FROM monthly_totals
       WHERE category_id = categories.id) AS counts
     FROM categories WHERE profile_id = ?`,
    profileId,
  );
  return Object.fromEntries(rows.map(({ id, counts }) => [id, JSON.parse(counts)]));
}

/** What `planImport` needs to know of a profile, and the `room` left for bills. */
export const readImportTarget = async (db, profileId) => ({
  categories: await readCategories(db, profileId),
  billCounts: await readBillCounts(db, profileId),
  room: await readRoom(db),
});

const IN_MONTHS = `WHERE (category_id, profile_id, period) IN
  (SELECT value ->> 0, ?, value ->> 1 FROM json_each(?))`;

/** The bills of each `[categoryId, period]`. */
async function readBillsIn(db, profileId, months) {
  if (months.length === 0) return [];
  const rows = `SELECT * FROM bills ${IN_MONTHS}`;
  return bills.selectMany(db, { rows }, profileId, JSON.stringify(months));
}

/** A sheet seldom has the marks that were set in the app, so an unchanged bill keeps its own. */
function keepOneOffs(records, replaced) {
  const keyOf = ({ categoryId, period, amountMinor }) => `${categoryId} ${period} ${amountMinor}`;
  const marked = new Set(replaced.filter(({ isOneOff }) => isOneOff).map(keyOf));
  for (const record of records) {
    if (marked.size > 0 && marked.delete(keyOf(record))) record.isOneOff = true;
  }
}

const forgetLastImport = (db, profileId) =>
  db.run('DELETE FROM last_imports WHERE profile_id = ?', profileId);

async function writePlan(db, profileId, plan, onProgress) {
  const added = await addCategories(db, profileId, plan.newCategories);
  const stored = new Map(plan.newCategories.map((draft, index) => [draft, added[index]]));

  // In month order, each index grows at its end, which SQLite does about a quarter faster.
  const inOrder = [...plan.written].sort((a, b) => (a.period > b.period) - (a.period < b.period));
  const records = inOrder.map((row) => {
    const category = plan.categoryOf(row);
    return newBill(db, stored.get(category) ?? category, row, 'import');
  });
  const replaced = await readBillsIn(db, profileId, plan.replaced);
  keepOneOffs(records, replaced);
  await changeBills(db, profileId, null, async () => {
    await bills.removeAll(db, idsOf(replaced));
    await bills.insert(db, records, onProgress);
  });
  return { count: records.length, replacedCount: replaced.length };
}

/**
 * `rows` are `{ period, category, amountMinor, note, isOneOff }`, and `errors` the rows that could
 * not be read. Returns the plan that was carried out.
 */
export async function importBills(
  db,
  profileId,
  { rows, errors, policy, fileName = '', onProgress },
) {
  const plan = planImport(rows, await readImportTarget(db, profileId), policy, errors);
  if (plan.written.length === 0) return plan;
  const { result: counts, steps } = await undoably(db, writePlan, profileId, plan, onProgress);
  const details = { fileName, ...counts, createdAt: db.timestamp, steps };
  await forgetLastImport(db, profileId);
  await lastImports.insert(db, [{ id: newId(), profileId, details }]);
  return plan;
}

/** `{ fileName, count, replacedCount, createdAt }`, or null with nothing to undo. */
export const readLastImport = (db, profileId) =>
  db.first(
    `SELECT details ->> 'fileName' AS fileName, details ->> 'count' AS count,
       details ->> 'replacedCount' AS replacedCount, details ->> 'createdAt' AS createdAt
     FROM last_imports WHERE profile_id = ?`,
    profileId,
  );

export async function undoLastImport(db, profileId) {
  const [last] = await lastImports.select(db, 'WHERE profile_id = ?', profileId);
  if (!last) throw new Refusal('importScreen.undo.gone');
  await undo(db, profileId, last.details.steps);
  await forgetLastImport(db, profileId);
}
