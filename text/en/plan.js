export const line = {
  named: '{{name}} {{figure}}',
  says: '{{phrase}} ({{name}})',
  add: 'Add what you pay',
  name: 'Name (optional)',
  amount: 'Amount from {{period}}',
  dueOn: 'One of its due days',
  onDay: '{{rhythm}}, on the {{day}}',
  onWeekday: '{{rhythm}}, on {{weekday}}',
  up: 'Up from {{amount}} in {{period}}',
  down: 'Down from {{amount}} in {{period}}',
  perYear: '{{amount}} a year',
  ended: 'No longer paid',
  times: '{{count}} × {{amount}}',
  removed: '{{name}} ({{amount}}) is removed. Its bills stay in Records.',
  ofCategory: '{{name}} ({{line}})',
};

export const about = {
  title: 'About this bill',
  kind: 'What kind of bill is it?',
  kinds: {
    fixed: 'Same each time',
    varies: 'Varies',
    occasional: 'Now and then',
    stopped: 'Stopped',
  },
  means: {
    varies: 'It is forecast from its earlier bills.',
    looksFixed: 'Lately it has not varied. Choose “Same each time” to expect just those amounts.',
    occasional: 'It is never due or missing, and counts only in the year ahead.',
    stopped: 'It is left out of the forecast. Its bills stay in Records.',
  },
  unsaid: 'You have not said, so this goes by your bills.',
  automatic: 'Let my bills decide',
  lines: 'What you pay',
  addLine: 'Add one',
  noLines: 'Add each thing that you pay here, such as the rent or a subscription.',
  inMonth: '{{amount}} in {{month}}',
  rhythmHint: 'In the other months the bill is not due, and is left out of the total.',
  budget: 'Budget',
  notSet: 'Not set',
  looks: 'Name, icon and colour',
  freshStartHint:
    'Once {{name}} has a bill from the chosen month on, its forecast leaves the older ones out. They stay in Records. For the whole home, use Settings.',
  heats: 'It heats the home',
  heatsHint: 'The forecast then expects a winter peak, until a year of bills shows yours.',
  priceChanges: 'Price changes',
  addPrice: 'Add a price change',
  removePrice: 'Remove the price change of {{period}}',
  priceRemoved: 'The price change is removed.',
  fromBill: 'Follows that month’s bill',
  oneOffs: 'One-offs',
  removeOneOff: 'Count the bill of {{period}} in the forecast again',
  oneOffRemoved: 'The bill counts in the forecast again.',
};

export const priceChange = {
  amount: '{{amount}} from {{period}}',
  percent: '{{percent}} from {{period}}',
  yearly: '{{percent}} in {{period}}, and each year after',
  dealEnds: 'Deal ends in {{last}}, then {{amount}}',
  dealEndsUnknown: 'Deal ends in {{last}}, new price not known yet',
  stop: 'No more bills after {{last}}',
  lapsed: '{{amount}} in {{period}}, until a bill came',
};

export const priceSheet = {
  title: 'Price change',
  titleFor: 'Price change: {{name}}',
  kinds: {
    amount: 'New price',
    rise: 'Up by %',
    fall: 'Down by %',
    dealEnds: 'Deal ends',
    stop: 'It stops',
  },
  amount: 'Price from {{period}}',
  percent: 'Percent from {{period}}',
  afterDeal: 'Price after the deal, if you know it',
  lastMonth: { dealEnds: 'The deal’s last month', stop: 'Month of the last bill' },
  firstMonth: 'First month',
  yearly: 'And again every year',
  replaces: 'This replaces: {{change}}.',
};

export const percent = {
  empty: 'Enter the percent.',
  invalid: 'That is not a percent. Write it like 12.5, with at most two decimals.',
  negative: 'For a lower price, choose “Down by %”.',
  zero: 'The percent must be above zero.',
  outOfRange: 'A price can go up by at most 1,000%, or down by at most 99%.',
};

export const howOften = {
  1: 'Monthly',
  2: 'Every 2 months',
  3: 'Every 3 months',
  6: 'Every 6 months',
  12: 'Yearly',
  label: 'How often?',
  chosen: 'Chosen months',
  pickMonth: 'Tap a month in which the bill comes.',
  tickMonths: 'Tick each month in which the bill comes.',
};

export const rhythm = {
  weeks_one: 'Weekly',
  weeks_other: 'Every {{count}} weeks',
  monthly: 'Monthly',
  every: 'Every {{interval}} months',
  yearly: 'Yearly, in {{month}}',
  onlyIn: 'Only in {{months}}',
  notIn: 'Not in {{months}}',
};
