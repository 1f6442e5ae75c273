const DAMAGED = 'This backup is damaged:';
const RECORD = '$t(backup.record.{{list}}) {{position, number}}';

export const backup = {
  record: {
    profiles: 'profile',
    categories: 'category',
    bills: 'bill',
    snapshots: 'saved forecast',
    budgets: 'budget',
    importMappings: 'saved import mapping',
    payees: 'payee',
  },
  tooLarge: 'This file is larger than {{limit}} MB, the most that a backup can be.',
  unreadable: 'This file is not a backup, or it is incomplete. Choose the .json file of a backup.',
  notBackup: 'This file is not a Bill Forecaster backup.',
  newer: 'This backup was made by a newer version of the app. Update the app to restore it.',
  unknownVersion: 'This backup has format version {{version}}, which the app cannot read.',
  badPart: `${DAMAGED} its “{{field}}” part is missing or invalid.`,
  badField: `${DAMAGED} the “{{field}}” of ${RECORD} is missing or invalid.`,
  duplicate: `${DAMAGED} ${RECORD} repeats an earlier one.`,
  unknownProfile: `${DAMAGED} ${RECORD} belongs to a profile that is not in the file.`,
  unknownCategory: `${DAMAGED} ${RECORD} belongs to a category that its profile does not have.`,
  openSnapshot: `${DAMAGED} ${RECORD} is still open, although its month has bills.`,
  noProfile: `${DAMAGED} it holds no profile.`,
  tooManyCategories: `${DAMAGED} a profile has more than {{limit}} categories.`,
  tooLargeToWrite:
    'No backup was made: it would be over {{limit}} MB, too large to restore. Export your bills, or delete a profile that you no longer need.',
  unwritable:
    'No backup was made: one of your records could not have been restored from it. Export your bills to keep a copy.',
};

export const capacity = {
  bills:
    'The app holds at most {{limit, number}} bills in all, so that it can always back them up. Delete some, or a home that you no longer need.',
  notes:
    'The app holds at most {{limit}} MB of notes in all, so that it can always back them up. Leave notes out, or shorten some.',
};
