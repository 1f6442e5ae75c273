export const exporting = {
  bills: 'Bills',
  title: 'Bills: {{profile}}',
  byCategory: 'Totals by category',
  billCount: 'Number of bills',
  empty: 'There are no bills to export. Choose another year, or add some bills first.',
};

export const exportScreen = {
  title: 'Export',
  format: 'Format',
  range: 'Range',
  allYears: 'All bills',
  run: 'Export and share',
  empty: 'There are no bills to export yet',
  failed: 'The file could not be created. Try again.',
};
