export const forecast = {
  totalFor: 'Forecast for {{period}}',
  nothingDue: 'Nothing is due in this month',
  confidence: 'Confidence {{value}}',
  accuracy: 'Accuracy {{score}}',
  noAccuracy: 'Accuracy: not enough data',
  likely: 'Likely {{range}}',
  up: 'Up {{percent}} on {{month}}',
  down: 'Down {{percent}} on {{month}}',
  flat: 'Flat, {{percent}} on {{month}}',
  notDue: 'Not due',
  nextDue: 'Next due in {{period}}: {{amount}}',
  stopped: 'Stopped',
  empty: 'Add or import bills to see a forecast',
  emptyHint: 'One bill is enough to start. With a year of them, the forecast follows the seasons.',
  stillToEnter: 'Still to enter for {{month}}',
  enterBill: 'Enter the {{name}} bill',
  showAll: 'Show all {{count}}',
};

export const detail = {
  history: 'History',
  chart:
    'Bar chart of monthly bills from {{first}} to {{last}}. The same figures follow as a table.',
  chartTable: 'The chart as a table',
  tapHint: 'Tap a bar to see its amount.',
  billed: 'Billed',
  baseline: 'Used in the baseline',
  projected: 'Forecast',
  noBill: 'No bill',
  olderBaseline: 'The baseline uses {{months}}, from before this chart.',
  skipsMonths:
    'The last bill is from {{latest}}. The chart skips the empty months between it and the forecast for {{period}}.',
  how: 'How it was worked out',
  stoppedBody: 'This bill is marked as stopped, so it is left out of the forecast.',
  settings: 'Forecast settings',
  billingMonths: 'Billing months',
  billingMonthsHint: 'Outside these months the bill is not due, and is left out of the total.',
  everyMonth: 'Every month',
  followRecent: 'Follow recent bills',
  followRecentHint:
    'For prices that jump: takes the middle of the standard forecast, the latest bill, and that bill after its usual seasonal step.',
  budget: 'Budget',
  noBudget: 'Not set',
};

export const projection = {
  title: 'Next 12 months',
  locked: 'See each month ahead, and the year’s total.',
  hint: 'Each month is forecast as if the ones before it had been billed. Confidence falls by 5 a month.',
  yearTotal: '12-month total',
  household: 'All categories together',
};

export const howOften = {
  label: 'How often?',
  1: 'Monthly',
  2: 'Every 2 months',
  3: 'Every 3 months',
  6: 'Every 6 months',
  12: 'Yearly',
  chosen: 'Chosen months',
  pickMonth: 'Tap a month in which the bill comes.',
  tickMonths: 'Tick each month in which the bill comes.',
};

export const check = {
  title: 'Check your bills',
  empty: 'Nothing to check',
  emptyHint: 'When your bills raise a question, such as a new price or a one-off, it appears here.',
};
