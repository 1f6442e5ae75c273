// An undo can come after the bills that it names have changed.
import { periodsFrom } from '@/core/periods';
import { deleteBill, saveBill, setOneOff } from '@/storage/bills';
import { forgetHistories } from '@/storage/histories';
import { importBills, undoLastImport } from '@/storage/imports';
import { callOneOff, enterFixedBills, undoFixedBills, undoOneOff } from '@/storage/month';
import { applyAnswers, undoAnswers } from '@/storage/settings';
import { openHousehold } from '../support/household';

const NOW = '2027-01';
let home;
const write = (...job) => home.store.write(...job);

beforeEach(async () => {
  home = await openHousehold('2027-01-06');
  for (const period of periodsFrom('2026-07', 6)) await home.add('Dues', period, 20_000);
});

const ACTIONS = {
  async 'one tap'() {
    const picks = [{ category: await home.category('Dues'), amountMinor: 20_000 }];
    const entered = await write(enterFixedBills, NOW, picks);
    return [entered[0], undoFixedBills, entered];
  },
  async 'just this once'() {
    const bill = await home.add('Dues', NOW, 200_000);
    return [bill, undoOneOff, await write(callOneOff, bill.categoryId, NOW)];
  },
  async 'Check your bills'() {
    const bill = await home.add('Dues', NOW, 200_000);
    const [suggestion] = (await home.forecast()).questions;
    const answers = [{ suggestion, answer: 'oneOff' }];
    return [bill, undoAnswers, await write(applyAnswers, home.profileId, answers)];
  },
};

describe.each(Object.keys(ACTIONS))('undoing %s', (action) => {
  test.each(['moved to another category', 'deleted'])('after its bill was %s', async (change) => {
    const [{ id, amountMinor }, ...undo] = await ACTIONS[action]();
    const moved = { id, amountMinor, period: NOW, categoryId: (await home.category('Other')).id };
    await (change === 'deleted' ? write(deleteBill, id) : write(saveBill, home.profileId, moved));
    await write(...undo);

    const shown = await home.categories();
    await home.store.read(forgetHistories, null);
    expect(shown).toEqual(await home.categories());
    expect(shown.flatMap(({ withoutOneOffs }) => Object.keys(withoutOneOffs))).toEqual([]);
  });
});

test('an import of an earlier release, whose bills lack a newer field, can be undone', async () => {
  const before = await home.dump();
  const rows = [{ category: 'Dues', period: '2026-12', amountMinor: 1 }];
  await write(importBills, home.profileId, { rows, policy: 'replace' });
  await write((db) =>
    db.run(`UPDATE last_imports SET details = json_remove(details, '$.steps[0].removed[0].isOneOff')`),
  );
  await write(undoLastImport, home.profileId);
  expect((await home.dump()).bills).toEqual(before.bills);
});

test('an edit keeps every field that it does not name', async () => {
  const { id, categoryId } = await home.add('Dues', NOW, 500, 'Roof');
  await write(setOneOff, id, true);
  const edit = { id, categoryId, period: NOW, amountMinor: 600 };
  const { bill } = await write(saveBill, home.profileId, edit);
  expect(bill).toMatchObject({ amountMinor: 600, note: 'Roof', isOneOff: true });
});
