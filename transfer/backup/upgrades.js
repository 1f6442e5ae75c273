// Brings an older backup to today's format, one version at a time, before it is checked.
// A released step is never edited: add another, which raises the version.
import { billTo3, categoryTo2, categoryTo3, profilesTo2 } from '@/core/upgrades';
import { checkedList } from './shapes';

const one = (type) => ({ holds: (value) => typeof value === type });
const listOf = (type) => ({ holds: (list) => Array.isArray(list) && list.every(one(type).holds) });

// Only what the step itself reads. The rest is checked once the file is up to date.
const READ_FROM_1 = {
  profiles: { name: one('string') },
  categories: {
    billingMonths: listOf('number'),
    followsRecent: one('boolean'),
    dismissed: listOf('string'),
  },
  bills: {},
  snapshots: {},
};

function toVersion2(file) {
  for (const [list, fields] of Object.entries(READ_FROM_1)) checkedList(file, list, fields);
  const { profiles, categories, bills, snapshots } = file;
  return {
    ...file,
    profiles: profilesTo2(profiles),
    categories: categories.map(categoryTo2),
    bills: bills.map((bill) => ({ ...bill, isOneOff: false })),
    snapshots: snapshots.map((snapshot) => ({ ...snapshot, dormant: false })),
    importMappings: [],
  };
}

const READ_FROM_2 = {
  profiles: {},
  categories: {
    name: one('string'),
    isStopped: one('boolean'),
    heatsHome: one('boolean'),
    method: one('string'),
    priceChanges: { holds: (list) => listOf('object').holds(list) && !list.includes(null) },
    dismissed: listOf('string'),
  },
  bills: { period: one('string'), isOneOff: one('boolean') },
  snapshots: {},
};

function toVersion3(file) {
  for (const [list, fields] of Object.entries(READ_FROM_2)) checkedList(file, list, fields);
  const currentPeriod = String(file.createdAt).slice(0, 7);
  const monthKey = ({ categoryId, period }) => `${categoryId} ${period}`;
  const [usualMonths, latest, latestUsual] = [new Set(), new Map(), new Map()];
  for (const bill of file.bills) {
    if (!bill.isOneOff) usualMonths.add(monthKey(bill));
    for (const months of bill.isOneOff ? [latest] : [latest, latestUsual]) {
      if (!(months.get(bill.categoryId) >= bill.period)) months.set(bill.categoryId, bill.period);
    }
  }
  const home = { inflationBasisPoints: null, payday: null, share: null };
  return {
    ...file,
    profiles: file.profiles.map((profile) => ({ ...profile, ...home })),
    categories: file.categories.map((each) =>
      categoryTo3(each, { latest: latest.get(each.id), latestUsual: latestUsual.get(each.id) }),
    ),
    bills: file.bills.map((bill) =>
      billTo3(
        bill,
        bill.isOneOff && bill.period < currentPeriod && !usualMonths.has(monthKey(bill)),
      ),
    ),
    snapshots: file.snapshots.map((snapshot) => ({ ...snapshot, sealed: false, setAside: false })),
    payees: [],
  };
}

const STEPS = [toVersion2, toVersion3];

export const SCHEMA_VERSION = STEPS.length + 1;

export const upgraded = (file) =>
  STEPS.slice(file.schemaVersion - 1).reduce((older, step) => step(older), file);
