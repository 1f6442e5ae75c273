export const settings = {
  language: 'Language',
  currency: 'Currency',
  relabelled: 'Changing the currency relabels your amounts. It does not convert them.',
  manage: 'Manage',
  yourData: 'Your data',
  privacy:
    'Your data lives only on this phone, and is left out of its cloud backups. To move it to another phone, use Backup.',
};

export const categories = {
  title: 'Categories',
  add: 'Add category',
  edit: 'Edit category',
  empty: 'No categories. Add one with +.',
  color: 'Colour',
  colors: {
    orange: 'Orange',
    blue: 'Blue',
    red: 'Red',
    purple: 'Purple',
    green: 'Green',
    teal: 'Teal',
    pink: 'Pink',
    grey: 'Grey',
    indigo: 'Indigo',
    brown: 'Brown',
  },
  delete: 'Delete category',
  deleteTitle: 'Delete {{name}}?',
  deleteEmpty: 'It has no bills. This cannot be undone.',
  deleteBilled_one:
    'It has 1 bill, so it can only be deleted with its records, budget and accuracy history. This cannot be undone.',
  deleteBilled_other:
    'It has {{count, number}} bills, so it can only be deleted with its records, budget and accuracy history. This cannot be undone.',
  deleteWithRecords: 'Delete with records',
};

export const profiles = {
  title: 'Profiles',
  hint: 'Each profile has its own bills, categories, budgets and currency. Tap one to switch to it.',
  add: 'Add profile',
  edit: 'Edit profile',
  editNamed: 'Edit {{name}}',
  active: 'In use',
  delete: 'Delete profile',
  deleteTitle: 'Delete {{name}}?',
  deleteBody:
    'All of its bills, categories, budgets and accuracy history go with it. This cannot be undone.',
};

export const budgets = {
  title: 'Budgets',
  hint: 'A monthly limit is compared with this month’s bills and with the forecast.',
  total: 'All categories',
  unset: 'No limit yet',
  limit: 'Monthly limit',
  limitOf: 'Limit {{amount}}',
  spent: 'Spent in {{month}} {{amount}}',
  remaining: 'Remaining {{amount}}',
  forecast: 'Forecast for {{nextMonth}} {{amount}}',
  remove: 'Remove budget',
  overTitle: 'Over budget',
  over: {
    actual: 'This month’s bills: {{amount}} over',
    forecast: 'Forecast: {{amount}} over',
  },
};
