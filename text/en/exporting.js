export const exporting = {
  bills: 'Bills',
  title: 'Bills: {{profile}}',
  byCategory: 'Totals by category',
  billCount: 'Number of bills',
  oneOff: 'One-off',
  roles: { extra: 'Extra', inPlace: 'In place', newPrice: 'No, a new price' },
  day: 'Day',
  usage: 'Usage',
  unit: 'Unit',
  empty: 'There are no bills to export. Choose another year, or add some bills first.',
};

export const exportScreen = {
  title: 'Export',
  format: 'Format',
  range: 'Range',
  allYears: 'All bills',
  count_one: '1 bill will be exported.',
  count_other: '{{count, number}} bills will be exported.',
  totalsOnly:
    'With more than {{limit, number}} bills, the PDF gives monthly totals in place of single bills. For every bill, choose a shorter range, CSV or XLSX.',
  run: 'Export and share',
  empty: 'There are no bills to export yet',
  failed: 'The file could not be created. Try again.',
};
