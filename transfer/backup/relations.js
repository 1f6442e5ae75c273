// What the records of a backup must be to one another. The schema would stop most of these faults
// too, but only after the user had agreed to restore, and without naming the record.
import { MAX_CATEGORIES } from '@/core/limits';
import { Refusal } from '@/core/refusal';

const monthKey = ({ categoryId, period }) => `${categoryId} ${period}`;

// What no two records of a list may share, besides an id.
const UNIQUE_KEYS = {
  categories: ({ profileId, name }) => `${profileId} ${name}`,
  snapshots: (snapshot) => (snapshot.setAside ? snapshot.id : monthKey(snapshot)),
  budgets: ({ profileId, categoryId }) => `${profileId} ${categoryId ?? ''}`,
  importMappings: ({ profileId, headers }) => `${profileId} ${headers}`,
  payees: ({ profileId, payeeKey }) => `${profileId} ${payeeKey}`,
};

/** Refuses the first record of `data[list]` that `isFaulty`. */
function refuseAny(data, list, code, isFaulty) {
  const index = data[list].findIndex(isFaulty);
  if (index >= 0) throw new Refusal(code, { list, position: index + 1 });
}

/** A test that holds for a record once more than `limit` records have had its key. */
function exceeds(limit, keyOf) {
  const counts = new Map();
  return (record) => {
    const key = keyOf(record);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count > limit;
  };
}

function checkDuplicates(data) {
  const idKeys = Object.keys(data).map((list) => [list, ({ id }) => id]);
  for (const [list, keyOf] of [...idKeys, ...Object.entries(UNIQUE_KEYS)]) {
    refuseAny(data, list, 'backup.duplicate', exceeds(1, keyOf));
  }
}

function checkReferences(data) {
  const profileIds = new Set(data.profiles.map(({ id }) => id));
  const profileOfCategory = new Map(data.categories.map(({ id, profileId }) => [id, profileId]));
  const lacksProfile = ({ profileId }) => !profileIds.has(profileId);
  const lacksCategory = ({ profileId, categoryId }) =>
    Boolean(categoryId) && profileOfCategory.get(categoryId) !== profileId;

  for (const list of Object.keys(data).filter((name) => name !== 'profiles')) {
    refuseAny(data, list, 'backup.unknownProfile', lacksProfile);
    refuseAny(data, list, 'backup.unknownCategory', lacksCategory);
  }
}

export function checkRelations(data) {
  if (data.profiles.length === 0) throw new Refusal('backup.noProfile');
  checkDuplicates(data);
  checkReferences(data);

  const isOneTooMany = exceeds(MAX_CATEGORIES, ({ profileId }) => profileId);
  if (data.categories.some(isOneTooMany)) {
    throw new Refusal('backup.tooManyCategories', { limit: MAX_CATEGORIES });
  }

  // A month's first bill freezes its snapshot, so the app never leaves such a one open.
  const billedMonths = new Set(data.bills.map(monthKey));
  const isOpenButBilled = (snapshot) => !snapshot.frozen && billedMonths.has(monthKey(snapshot));
  refuseAny(data, 'snapshots', 'backup.openSnapshot', isOpenButBilled);
}
