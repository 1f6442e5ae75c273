export const exporting = {
  bills: 'Bills',
  title: 'Bills: {{profile}}',
  byCategory: 'Totals by category',
  billCount: 'Number of bills',
  empty: 'There are no bills to export. Choose another year, or add some bills first.',
};
