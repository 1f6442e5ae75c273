import { importBills } from '@/storage/imports';
import { backUp, withEveryRecord } from './backup.support';

jest.mock('@/core/limits', () => ({
  ...jest.requireActual('@/core/limits'),
  MAX_BACKUP_BYTES: 20_000,
}));

test('a backup with more bytes than a restore accepts is not written', async () => {
  const home = await withEveryRecord();
  await backUp(home);
  // Under the limit in characters, and over it in bytes.
  const bill = { category: 'Gas', period: '2026-01', amountMinor: 1, note: '₺'.repeat(500) };
  await home.store.write(importBills, home.profileId, {
    rows: Array(10).fill(bill),
    policy: 'add',
  });
  await expect(backUp(home)).rejects.toThrow('backup.tooLargeToWrite');
});
