// The phone comes first, since it replaces the native modules that the rest import.
import { answerAlert, launch, tap, tapButton, wait } from '../support/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { MAX_PDF_BILLS } from '@/core/limits';
import { pickFile, shareFile } from '@/device/files';
import { addProfile } from '@/storage/profiles';
import { importBills } from '@/storage/imports';

const GAS = { category: 'Gas', period: '2026-01', amountMinor: 100 };
const sharedBackup = () => JSON.parse(Buffer.from(shareFile.mock.lastCall[0].content));
const addSample = (home) =>
  home.store.write(addProfile, { name: 'Sample', currency: 'USD', isSample: true });

async function openSetting(name, prepare) {
  await AsyncStorage.setItem('proUnlocked', 'true');
  await launch(prepare);
  await tap(screen.getByTestId('tab-settings'));
  await tapButton(name);
}

async function backUp() {
  await tapButton('Back up');
  await wait();
}

beforeEach(() => shareFile.mockReset());

test('the last backup is dated once it is shared, and after a restore it is that file', async () => {
  await openSetting(/^Backup/);
  const line = () => screen.getByTestId('last-backup');
  expect(line()).toHaveTextContent('No backup yet');
  await backUp();
  expect(line()).toHaveTextContent('Last backup: 20 March 2026');
  pickFile.mockResolvedValue({ bytes: shareFile.mock.lastCall[0].content });

  jest.setSystemTime(new Date('2026-03-25T12:00'));
  await backUp();
  expect(line()).toHaveTextContent('Last backup: 25 March 2026');
  await tapButton('Restore from a file');
  await answerAlert('Replace all data');
  await wait();
  expect(line()).toHaveTextContent('Last backup: 20 March 2026');
});

test('a backup that could not be shared does not count', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  shareFile.mockRejectedValue(new Error('No share sheet'));
  await openSetting(/^Backup/);
  await backUp();
  expect(screen.getByTestId('last-backup')).toHaveTextContent('No backup yet');
  expect(log).toHaveBeenCalledWith(new Error('No share sheet'));
  log.mockRestore();
});

test('the sample home stays out of a backup', async () => {
  await openSetting(/^Backup/, async (home) => {
    const { id } = await addSample(home);
    await home.store.write(importBills, id, { rows: [GAS], policy: 'add' });
  });
  await backUp();
  expect(sharedBackup()).toMatchObject({ profiles: [{ name: 'Home' }], bills: [], snapshots: [] });
  expect(sharedBackup().categories).toHaveLength(8);
});

test('Export says when a PDF gives totals only, and what it is doing meanwhile', async () => {
  const rows = Array(MAX_PDF_BILLS + 1).fill(GAS);
  await openSetting(/^Export/, (home) =>
    home.store.write(importBills, home.profileId, { rows, policy: 'add' }),
  );
  await wait();
  expect(screen.getByText('2,001 bills will be exported.')).toBeVisible();
  shareFile.mockReturnValue(new Promise(() => {}));
  await tapButton('Export and share');
  expect(screen.getByText(/^Making the file/)).toBeVisible();
  await tap(screen.getByRole('radio', { name: 'PDF' }));
  expect(screen.getByText(/the PDF gives monthly totals/)).toBeVisible();
});
