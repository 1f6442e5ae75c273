// Homes with every kind of record, made through the real repositories.
import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/core/limits';
import { CURRENCIES } from '@/core/money';
import { addMonths, ALL_MONTHS } from '@/core/periods';
import { KINDS } from '@/core/plan/fields';
import { ROLES } from '@/core/plan/ledger';
import { Refusal } from '@/core/refusal';
import { shareFile } from '@/device/files';
import { replaceEverything } from '@/storage/backups';
import { deleteBill } from '@/storage/bills';
import { setBudget } from '@/storage/budgets';
import * as categories from '@/storage/categories';
import { readBillsForExport } from '@/storage/exports';
import { importBills } from '@/storage/imports';
import { changePlan, setInflation } from '@/storage/plans';
import { addProfile, readProfiles } from '@/storage/profiles';
import { readBackup, shareBackup } from '@/transfer/backup';
import { anyFixedPlan } from '../support/categories';
import { addBill, openHousehold } from '../support/household';

jest.mock('@/device/files', () => ({ shareFile: jest.fn() }));

export const sharedFiles = shareFile.mock;

export async function backUp(home) {
  await shareBackup(home.store);
  return shareFile.mock.lastCall[0].content;
}

export async function restore(home, bytes, onProgress) {
  await home.store.write(replaceEverything, readBackup(bytes).data, onProgress);
  home.profileId = (await home.store.read(readProfiles))[0].id;
}

/** A new phone on `day` that has restored a backup. */
export async function restoredOn(day, bytes) {
  const home = await openHousehold(day);
  await restore(home, bytes);
  return home;
}

export const toBytes = (file) => Buffer.from(JSON.stringify(file));
export const toFile = (bytes) => JSON.parse(Buffer.from(bytes));

/** Two profiles in April 2026, with a frozen snapshot, open ones, and both kinds of budget. */
export async function withEveryRecord() {
  const home = await openHousehold('2026-03-20');
  const { write } = home.store;
  await home.add('Gas', '2026-02', 10000, 'Şubat "tahmini" 🔥');
  await home.add('Gas', '2026-03', 20000);
  await home.openOn('2026-04-15');
  const { categoryId } = await home.add('Gas', '2026-04', 25000);
  await write(setBudget, home.profileId, { categoryId, limitMinor: 5000 });
  await write(setBudget, home.profileId, { categoryId: null, limitMinor: 90000 });
  const flat = await write(addProfile, { name: 'Yazlık', currency: 'TRY' });
  const dues = { newCategoryName: 'Site Aidatı', period: '2026-01', amountMinor: 300000 };
  await write(addBill, flat.id, dues);
  return home;
}

const anyText = fc.oneof(
  fc.constantFrom('Site Aidatı', 'İ', '=1+1', '"\\', 'a\r\nb', 'null', '007', '[1]', '\uFEFFx'),
  fc.string({ unit: 'binary', maxLength: 20 }),
);

const step = fc.record({
  action: fc.constantFrom(
    ...['bill', 'bill', 'bill', 'nextMonth', 'nextMonth', 'history', 'deleteBill'],
    ...['profile', 'category', 'rename', 'settings', 'budget', 'inflation'],
  ),
  choice: fc.nat(2),
  text: anyText,
  amount: fc.oneof(fc.nat(50_000), fc.constantFrom(0, MAX_AMOUNT_MINOR)),
  currency: fc.constantFrom(...CURRENCIES),
  settings: fc.record({
    billingMonths: fc.option(fc.subarray(ALL_MONTHS, { minLength: 1 })),
    kind: fc.constantFrom(null, ...KINDS),
    lines: anyFixedPlan.map(({ lines }) => lines),
    method: fc.constantFrom('standard', 'adaptive'),
    heating: fc.constantFrom(null, 'yes', 'no'),
    priceChanges: fc.subarray([
      { period: '2026-01', kind: 'percent', basisPoints: -1250 },
      { period: '2026-06', kind: 'amount', amountMinor: 8999 },
      { period: '2026-09', kind: 'dealEnds', amountMinor: null },
    ]),
    freshStart: fc.constantFrom(null, '2026-02'),
    dueDay: fc.constantFrom(null, 31),
    noBillMonths: fc.subarray(['2026-02']),
    answers: fc.constantFrom({}, { timing: '2026-02', 'odd:2026-01': '2026-01' }),
  }),
});

export const anySteps = fc.array(step, { minLength: 5, maxLength: 30, size: 'max' });

async function act(db, { action, choice, text, amount, currency, settings }) {
  const among = (items) => items.at(-(choice % items.length));
  const profileId = among(await readProfiles(db)).id;
  const { id, name } = among(await categories.readCategories(db, profileId));
  const period = db.currentPeriod;
  const actions = {
    bill: () =>
      addBill(db, profileId, {
        categoryId: id,
        period,
        amountMinor: amount,
        note: text,
        role: ROLES[amount % ROLES.length],
        date: choice === 1 ? `${period}-03` : null,
        usageMilli: choice === 2 ? amount : null,
      }),
    // Enough months for a trend, so that snapshots hold fractions.
    history: () =>
      importBills(db, profileId, {
        policy: 'replace',
        rows: Array.from({ length: 16 }, (_, age) => ({
          category: name,
          period: addMonths(period, -age),
          amountMinor: 100_000 + ((amount * age) % 9973),
        })),
      }),
    async deleteBill() {
      const latest = (await readBillsForExport(db, profileId, null)).at(-1);
      if (latest) await deleteBill(db, latest.id);
    },
    profile: () => addProfile(db, { name: text, currency }),
    category: () => categories.addCategories(db, profileId, [{ name: text }]),
    rename: () => categories.updateCategory(db, id, { name: text, color: '#a1B2c3' }),
    settings: () => changePlan(db, id, () => settings),
    inflation: () => setInflation(db, profileId, choice * 2000),
    budget: () => setBudget(db, profileId, { categoryId: choice ? id : null, limitMinor: amount }),
  };
  await actions[action]();
}

/** The homes that `steps` lead to, and the day on which they end. */
export async function homesAfter(steps) {
  let month = '2026-03';
  const home = await openHousehold(`${month}-10`);
  for (const each of steps) {
    if (each.action === 'nextMonth') {
      month = addMonths(month, 1);
      await home.openOn(`${month}-10`);
    } else {
      await home.store.write(act, each).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
    }
  }
  return { home, today: `${month}-10` };
}
