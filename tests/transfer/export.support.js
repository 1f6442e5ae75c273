// A household with the given bills, and its exports as they would reach the device.
import { shareFile } from '@/device/files';
import { sharePdf } from '@/device/printing';
import { importBills } from '@/storage/imports';
import { readProfiles } from '@/storage/profiles';
import { textFor } from '@/text';
import { exportBills } from '@/transfer/export';
import { openHousehold } from '../support/household';

jest.mock('@/device/files', () => ({ shareFile: jest.fn() }));
jest.mock('@/device/printing', () => ({ sharePdf: jest.fn() }));

export async function householdWith(rows) {
  const home = await openHousehold();
  await home.store.write(importBills, home.profileId, { rows, policy: 'add' });
  return home;
}

export async function exported(home, format, language = 'en', year = null) {
  const [profile] = await home.store.read(readProfiles);
  await exportBills(home.store, { profile, format, year }, textFor(language, profile.currency));
  return (format === 'pdf' ? sharePdf : shareFile).mock.lastCall[0];
}
