// Brings an older backup to today's format, one version at a time, before it is checked.
// A released step is never edited: add another, which raises the version.
import * as v from 'valibot';
import { categoryTo2, profilesTo2 } from '@/core/upgrades';
import { checkedAgainst } from './shapes';

const listOf = (fields = {}) => v.array(v.looseObject(fields));

// Only what the step itself reads. The rest is checked once the file is up to date.
const READ_FROM_1 = v.looseObject({
  profiles: listOf({ name: v.string() }),
  categories: listOf({
    billingMonths: v.array(v.number()),
    followsRecent: v.boolean(),
    dismissed: v.array(v.string()),
  }),
  bills: v.custom(Array.isArray),
  snapshots: v.custom(Array.isArray),
});

function toVersion2(file) {
  const { profiles, categories, bills, snapshots } = checkedAgainst(READ_FROM_1, file);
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
