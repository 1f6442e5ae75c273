// An undo can come after the records that it names have changed.
import { patchForDueDay, patchForMethod } from '@/core/plan/patches';
import { deleteBill } from '@/storage/bills';
import { setBudget } from '@/storage/budgets';
import { addCategories, deleteCategory, updateCategory } from '@/storage/categories';
import { undoLastImport } from '@/storage/imports';
import { forgetLedgers } from '@/storage/ledgers';
import { enterFixedBills } from '@/storage/month';
import { answerQuestions, changePlan, setInflation } from '@/storage/plans';
import { bills } from '@/storage/tables';
import { repeated } from '../support/categories';
import { editBill, openHousehold } from '../support/household';

const NOW = '2027-01';
let home;
const write = (...job) => home.store.write(...job);

beforeEach(async () => {
  home = await openHousehold('2027-01-06');
  await home.addMonths('Dues', '2026-07', repeated(6, 20_000));
});

const ACTIONS = {
  'one tap': async () => home.undoable(enterFixedBills, NOW, await home.oneTapPicks()),
  async 'just this once'() {
    await home.add('Dues', NOW, 200_000);
    const answers = [{ question: await home.question('Dues'), answer: 'once' }];
    return home.undoable(answerQuestions, home.profileId, answers);
  },
};

describe.each(Object.keys(ACTIONS))('undoing %s', (action) => {
  test.each(['moved to another category', 'deleted'])('after its bill was %s', async (change) => {
    const takeBack = await ACTIONS[action]();
    const [bill] = await home.store.read(bills.select, 'WHERE period = ?', NOW);
    const moved = { categoryId: (await home.category('Other')).id };
    await (change === 'deleted' ? write(deleteBill, bill.id) : write(editBill, bill, moved));
    await takeBack();

    const shown = await home.categories();
    await home.store.read(forgetLedgers, null);
    expect(shown).toEqual(await home.categories());
    expect(shown.flatMap((each) => each.bills).filter(({ role }) => role !== 'usual')).toEqual([]);
    expect(await home.category('Dues')).toMatchObject({ kind: null, billCount: 6 });
  });
});

test('a field that has been changed since keeps its newer value', async () => {
  const { id } = await home.category('Dues');
  const takeBack = await home.undoable(changePlan, id, () => ({ dueDay: 5, method: 'adaptive' }));
  await home.change('Dues', (plan) => patchForDueDay(plan, undefined, 9));
  await takeBack();
  expect(await home.category('Dues')).toMatchObject({ dueDay: 9, method: null });
});

test('several steps are taken back from the last to the first', async () => {
  const before = await home.dump();
  const { id } = await home.category('Dues');
  const takeBack = await home.undoable(async (db) => {
    for (const rate of [1000, 2000]) await setInflation(db, home.profileId, rate);
    await changePlan(db, id, (plan) => patchForMethod(plan, 'adaptive'));
  });
  await takeBack();
  const { profiles, categories } = before;
  expect(await home.dump()).toMatchObject({ profiles, categories });
});

test('a deleted bill whose category has gone is refused', async () => {
  const bill = await home.add('Dues', NOW, 100);
  const putBack = await home.undoable(deleteBill, bill.id);
  await write(deleteCategory, bill.categoryId, { withRecords: true });
  await expect(putBack()).rejects.toMatchObject({ code: 'refused.categoryGone' });
});

describe('a category that the undone job made', () => {
  async function undoAfter(touch) {
    const takeBack = await home.undoable(addCategories, home.profileId, [{ name: 'Garage' }]);
    await touch((await home.category('Garage')).id);
    await takeBack();
    return home.category('Garage');
  }

  test('goes with it', async () => expect(await undoAfter(() => {})).toBeUndefined());

  test.each(
    Object.entries({
      'a bill': () => home.add('Garage', NOW, 100),
      'a budget': (categoryId) => write(setBudget, home.profileId, { categoryId, limitMinor: 500 }),
      'a new colour': (id) => write(updateCategory, id, { color: '#123456' }),
      async 'a frozen forecast'() {
        const first = await home.add('Garage', NOW, 100);
        await home.openOn('2027-02-06');
        for (const { id } of [first, await home.add('Garage', '2027-02', 100)]) {
          await write(deleteBill, id);
        }
      },
    }),
  )('stays once it has %s', async (_, touch) => expect(await undoAfter(touch)).toBeDefined());
});

test('an import of an earlier release, whose bills lack a newer field, can be undone', async () => {
  const before = await home.dump();
  await home.import([{ category: 'Dues', period: '2026-12', amountMinor: 1 }], 'replace');
  const lacksRole = `UPDATE last_imports SET details = replace(details, '"role":"usual",', '')
    WHERE details LIKE '%"role"%' RETURNING id`;
  expect(await write((db) => db.all(lacksRole))).toHaveLength(1);
  await write(undoLastImport, home.profileId);
  expect((await home.dump()).bills).toEqual(before.bills);
});
