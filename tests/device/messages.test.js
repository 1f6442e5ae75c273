// React Native's own Share runs, with only the native sheet replaced.
import NativeActionSheetManager from 'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager';
import { shareMessage } from '@/device/messages';

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: { showShareActionSheetWithOptions: jest.fn() },
}));

const sheet = NativeActionSheetManager.showShareActionSheetWithOptions;

test('the share sheet gets the text, and closing it is no failure', async () => {
  sheet.mockImplementation((_options, _fail, close) => close(false));
  await expect(shareMessage('Kira: ₺9.000,00')).resolves.toEqual({ isCopied: false });
  expect(sheet.mock.lastCall[0]).toMatchObject({ message: 'Kira: ₺9.000,00' });
});

test('a sheet that cannot open is a failure', async () => {
  sheet.mockImplementation((_options, fail) => fail(new Error('No sheet')));
  await expect(shareMessage('Rent')).rejects.toThrow('No sheet');
});
