export const records = {
  all: 'All',
  filter: 'Filter by category',
  empty: 'No bills yet',
  emptyIn: 'No bills in {{name}} yet',
  emptyHint: 'Add one with +, or import a spreadsheet.',
  deleted: 'Deleted {{name}}, {{period}}, {{amount}}',
  undo: 'Undo',
};
