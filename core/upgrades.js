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

// "For good", as a month that no bill comes after.
const FOR_GOOD_IN_3 = '2999-12';

/** Version 2 kept a list of `kind:evidence` keys, where a bare kind was answered for good. */
function answersTo3({ dismissed, billingMonths, isStopped }, latest) {
  const answers = latest && (billingMonths || isStopped) ? { timing: latest } : {};
  const settle = (topic, period) => {
    if (period && !(answers[topic] >= period)) answers[topic] = period;
  };
  for (const [kind, evidence] of dismissed.map((key) => key.split(':'))) {
    const period =
      /^2\d{3}-(0[1-9]|1[0-2])$|^19[7-9]\d-(0[1-9]|1[0-2])$/.test(evidence) && evidence;
    if (kind === 'schedule') settle('timing', latest);
    if (kind === 'stopped') settle('stopped', period || FOR_GOOD_IN_3);
    if (kind === 'adaptive') settle('method', period || FOR_GOOD_IN_3);
    if (kind === 'oneOff' && period) settle(`odd:${period}`, period);
    if (kind === 'yearlyRise') settle('rise', latest);
  }
  return answers;
}

function heatingTo3({ name, heatsHome, dismissed }) {
  if (heatsHome) return 'yes';
  if (dismissed.includes('heating')) return 'no';
  const plain = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i');
  return /\bgas\b|dogal ?gaz|heating|isinma|kombi/.test(plain) ? 'maybe' : null;
}

/** `latest` is its last month with a bill, and `latestUsual` the last with one that is no one-off. */
export function categoryTo3(old, { latest, latestUsual }) {
  const { isStopped, heatsHome, dismissed, ...category } = old;
  const priceChanges = old.priceChanges.map((change) => {
    if ('basisPoints' in change) return { ...change, kind: 'percent' };
    return { ...change, kind: latestUsual >= change.period ? 'lapsed' : 'amount' };
  });
  return {
    ...category,
    usageUnit: null,
    kind: isStopped ? 'stopped' : null,
    lines: [],
    // In version 3, a heating bill with no method of its own is adaptive.
    method: old.method === 'standard' && !heatsHome ? null : old.method,
    heating: heatingTo3(old),
    priceChanges,
    paysItself: false,
    partMonths: [],
    answers: answersTo3(old, latest),
    answeredAt: null,
  };
}

export const billTo3 = ({ isOneOff, ...bill }, isAloneInFinishedMonth) => ({
  ...bill,
  date: null,
  role: isOneOff ? (isAloneInFinishedMonth ? 'inPlace' : 'extra') : 'usual',
  lineId: null,
  isUnpaid: false,
  usageMilli: null,
});
