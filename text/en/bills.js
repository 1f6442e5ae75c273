export const editor = {
  add: 'Add bill',
  edit: 'Edit bill',
  newCategory: 'New category…',
  newCategoryName: 'Name of the new category',
  amountFor: 'Amount for {{period}}',
  noteOptional: 'Note (optional)',
  sameAsLast: 'Same as last time ({{amount}})',
  saveAndAdd: 'Save and add another',
  alreadyBilled_one: '{{name}} already has a bill of {{existing}} in {{period}}.',
  alreadyBilled_other: '{{name}} already has {{count}} bills in {{period}}, making {{existing}}.',
  together: 'With this one, the month comes to {{sum}}.',
  slip: {
    high: 'That is over five times the usual bill ({{usual}}). Check the decimal mark.',
    low: 'That is under a fifth of the usual bill ({{usual}}). Check for a missing digit.',
  },
  saved: 'Saved {{amount}} for {{name}}, {{period}}.',
  resumeTitle: 'Resume {{name}}?',
  resumeBody: 'It is marked as stopped, so it is left out of the forecast.',
  resume: 'Resume',
  keepStopped: 'Keep stopped',
};

export const records = {
  all: 'All',
  filter: 'Filter by category',
  empty: 'No bills yet',
  emptyIn: 'No bills in {{name}} yet',
  emptyHint: 'Add one with +, or import a spreadsheet.',
  deleted: 'Deleted {{name}}, {{period}}, {{amount}}',
  undo: 'Undo',
};
