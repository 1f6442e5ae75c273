// Brings an older backup to today's format, one version at a time, before it is checked.
// A released step is never edited: add another, which raises the version.
import { categoryTo2, profilesTo2 } from '@/core/upgrades';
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

const STEPS = [toVersion2];

export const SCHEMA_VERSION = STEPS.length + 1;

export const upgraded = (file) =>
  STEPS.slice(file.schemaVersion - 1).reduce((older, step) => step(older), file);
