// The limits are small here. `tests/transfer/backupLimits.test.js` shows that the real ones fit.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { roomFault } from '@/core/capacity';
import { storable } from '@/core/names';
import { deleteBill } from '@/storage/bills';
import { readRoom } from '@/storage/capacity';
import { deleteProfile } from '@/storage/profiles';
import { bills } from '@/storage/tables';
import { addBill, editBill, openHousehold } from '../support/household';
import { backUp, restore, restoredOn, withEveryRecord } from '../transfer/backup.support';

jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  MAX_BILLS: 5,
  MAX_NOTE_BYTES: 100,
}));

const addGas = (home, note) => home.add('Gas', '2026-01', 100, note);
const roomOf = (home) => home.store.read(readRoom);

test('the last bill fits, the next changes nothing, and deleting makes room', async () => {
  const home = await withEveryRecord();
  const last = await addGas(home);
  const before = await home.dump();
  await expect(addGas(home)).rejects.toThrow('capacity.bills');
  expect(await home.dump()).toEqual(before);

  await home.store.write(editBill, last, { amountMinor: 5 });
  await home.store.write(deleteBill, last.id);
  await addGas(home);
});

test('notes count as the bytes that they take in a backup', async () => {
  const home = await openHousehold();
  const bill = await addGas(home, `${'₺'.repeat(32)}"`);
  expect(await roomOf(home)).toEqual({ bills: 4, noteBytes: 0 });
  await expect(addGas(home, 'a')).rejects.toThrow('capacity.notes');
  await addGas(home);
  await home.store.write(bills.update, bill.id, { note: 'a' });
  expect(await roomOf(home)).toEqual({ bills: 3, noteBytes: 97 });
});

test('the check before a write agrees with the write, to the byte', async () => {
  const home = await openHousehold();
  const anyNote = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'"\\\n\u0001%')),
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(anyNote.map(storable), async (note) => {
      const bill = await addGas(home, note);
      const used = 100 - (await roomOf(home)).noteBytes;
      await home.store.write(deleteBill, bill.id);
      expect(roomFault({ bills: 1, noteBytes: used }, [bill])).toBeNull();
      expect(roomFault({ bills: 1, noteBytes: used - 1 }, [bill]).code).toBe('capacity.notes');
      expect(roomFault({ bills: 0, noteBytes: 0 }, [bill], [bill])).toBeNull();
    }),
    { numRuns: 40 },
  );
});

test('a restore and a deleted home leave the count right', async () => {
  const home = await withEveryRecord();
  const room = await roomOf(home);
  await restore(home, await backUp(home));
  expect(await roomOf(home)).toEqual(room);
  await home.store.write(deleteProfile, home.profileId);
  expect(await roomOf(home)).toEqual({ bills: 4, noteBytes: 100 });
});

test.each([
  ['database', () => openHousehold('2026-03-20', readFileSync('tests/released/database-1.db'))],
  ['backup', () => restoredOn('2026-03-20', readFileSync('tests/released/backup-1.json'))],
])("1.0.0's %s, past the limits, can be edited, deleted from and undone", async (_, open) => {
  const { store, undoable } = await open();
  const [bill, ...others] = await store.read(bills.select, 'ORDER BY note IS NULL');
  expect(others.length).toBeGreaterThan(5);
  await store.write(editBill, bill, { amountMinor: 1 });
  const putBack = await undoable(deleteBill, bill.id);
  await putBack();
  await expect(store.write(addBill, bill.profileId, bill)).rejects.toThrow('capacity.bills');
});
