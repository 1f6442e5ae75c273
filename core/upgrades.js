// Records of an older format version as those of the next, for the database and for backups.
// A released upgrade is never edited, so none of this may use today's defaults or translations.

const HOME_NAMES_IN_1 = ['Home', 'Ev'];

/** A built-in "Home" beside the user's own "Ev" keeps one name, so that the two never collide. */
export function profilesTo2(profiles) {
  const ownNames = profiles
    .filter((each) => !each.builtInName)
    .map(({ name }) => name.toLowerCase());
  const free = HOME_NAMES_IN_1.filter((name) => !ownNames.includes(name.toLowerCase()));
  return profiles.map((profile) => ({
    ...profile,
    ...(profile.builtInName && free.length === 1 && { name: free[0], builtInName: null }),
    method: 'standard',
    isSample: false,
  }));
}

export function categoryTo2({ billingMonths, followsRecent, dismissed, ...category }) {
  // Version 1 began with all twelve months, and noted a choice by dismissing the suggestion.
  const wasNeverChosen = billingMonths.length === 12 && !dismissed.includes('schedule');
  const isStopped = billingMonths.length === 0;
  return {
    ...category,
    icon: null,
    billingMonths: wasNeverChosen || isStopped ? null : billingMonths,
    isStopped,
    method: followsRecent ? 'adaptive' : 'standard',
    heatsHome: false,
    priceChanges: [],
    freshStart: null,
    dueDay: null,
    noBillMonths: [],
    dismissed: [...new Set(dismissed)].map((kind) => (kind === 'recent' ? 'adaptive' : kind)),
  };
}
