export const recordList = {
  all: 'All',
  filter: 'Filter by category',
  empty: 'No bills yet',
  emptyIn: 'No bills in {{name}} yet',
  emptyHint: 'Add one with +, or import a spreadsheet.',
  search: 'Search bills',
  clearSearch: 'Clear the search',
  noMatch: 'No bill matches',
  noMatchIn: 'No bill in {{name}} matches',
  noMatchHint: 'Try a category, a word from a note, an amount, a month or a year.',
  up: '↑ {{percent}} on {{month}}',
  down: '↓ {{percent}} on {{month}}',
  same: 'Same as {{month}}',
};

export const marks = {
  unusual: 'Unusual month: {{how}}',
  high: '{{times}}× the normal amount',
  low: '{{percent}} of what was expected',
  extra: 'One-off, extra',
  inPlace: 'One-off',
  newPrice: 'New price',
};
