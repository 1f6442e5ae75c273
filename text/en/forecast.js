export const forecast = {
  totalFor: 'Forecast for {{period}}',
  largest: 'Largest: {{share}}',
  nothingDue: 'Nothing is due',
  confidence: 'Confidence {{value}}',
  accuracy: 'Accuracy {{score}}',
  noAccuracy: 'Accuracy: not enough data',
  up: 'Up {{percent}} on {{month}}',
  down: 'Down {{percent}} on {{month}}',
  flat: 'Flat, {{percent}} on {{month}}',
  notDue: 'Not due in {{month}}',
  more: '{{count}} more',
  nextDue: 'Next due in {{period}}',
  lastBill: 'Last bill: {{period}}',
  onlyOneOffs: 'Only one-offs so far',
  stopped: 'Stopped',
  applied: '{{rhythm}}, going by your bills',
  change: 'Change',
  futureBill:
    'A bill for {{name}} is dated {{period}}, which moves the whole forecast. If the clock was wrong, correct its month.',
  empty: 'Add or import bills to see a forecast',
  emptyHint: 'One bill is enough to start. With a year of them, the forecast follows the seasons.',
};

export const check = {
  title: 'Check your bills',
  line_one: 'Check your bills: 1 question',
  line_other: 'Check your bills: {{count}} questions',
  intro: 'The likeliest answer is filled in. Change any that is wrong, then apply.',
  noEffect: 'No change to the forecast',
  totalMoves: '{{month}} total: {{from}} → {{to}}',
  totalStays: '{{month}} total stays at {{to}}',
  apply_one: 'Apply',
  apply_other: 'Apply {{count}} answers',
  applied_one: 'Your answer is applied.',
  applied_other: 'Your {{count}} answers are applied.',
  empty: 'Nothing to check',
  emptyHint: 'When your bills raise a question, such as a new price or a one-off, it appears here.',
  seeForecast: 'See the forecast',
};

export const detail = {
  chart:
    'Bar chart of monthly bills from {{first}} to {{last}}. The same figures follow as a table.',
  chartTable: 'Show as a table',
  tapHint: 'Tap a bar to see its amount.',
  noBill: 'No bill',
  legend: {
    baseline: 'Baseline',
    projected: 'Forecast',
    range: 'Likely range',
    leftOut: 'Left out',
    priceChange: 'Price change',
    freshStart: 'Fresh start',
  },
  marks: {
    baseline: 'used in the baseline',
    projected: 'forecast',
    oneOff: 'one-off: {{amount}}',
    priceChange: 'price change: {{change}}',
    freshStart: 'fresh start',
    beforeFreshStart: 'before the fresh start',
  },
  olderBaseline: 'The baseline uses {{months}}, from before this chart.',
  skipsMonths: 'The chart skips the empty months after {{latest}}.',
  confidence: 'Confidence, {{level}}',
  change: { up: 'Up on {{month}}', down: 'Down on {{month}}', flat: 'Flat on {{month}}' },
  trend: { none: 'None yet', applied: '{{trend}}, within the cap', capped: '{{trend}}, capped' },
  latestBaseline: 'Baseline: latest bill (adaptive)',
  levelBaseline: 'Baseline: average month (adaptive)',
  seasonShare: 'Season share',
  confidenceInputs_one: 'Confidence rests on one month of {{mean}}, with a spread of {{spread}}.',
  confidenceInputs_other:
    'Confidence rests on {{count}} months that average {{mean}}, with a spread of {{spread}}.',
  how: 'How it was worked out',
  trust: 'How far to trust it',
  locked: 'See the next 12 months, and every past forecast beside its bill.',
  bills_one: 'See its bill',
  bills_other: 'See its {{count, number}} bills',
  priceChanging: 'Enter a price change',
  earlier: 'Show earlier ones',
  settings: 'Forecast settings',
};

export const projection = {
  title: 'Next 12 months',
  pitch: 'How much to put aside each month',
  setAside: 'Put aside each month',
  inAll: '{{total}} in all',
  whole: {
    more: '{{percent}} more than the last 12 months ({{billed}})',
    less: '{{percent}} less than the last 12 months ({{billed}})',
    same: 'About the same as the last 12 months ({{billed}})',
  },
  partial: {
    more: '{{percent}} more than the last 12 months, counting only the months that have bills',
    less: '{{percent}} less than the last 12 months, counting only the months that have bills',
    same: 'About the same as the last 12 months, counting only the months that have bills',
  },
  noComparison: 'Nothing was billed in the last 12 months',
  chart: 'Bar chart of the next 12 months by category. The same figures follow as a list.',
  caveats: {
    noWinter: 'No winter bill yet for {{names}}, so the cold months may cost much more.',
    oldBills: 'No recent bill for {{names}}, so prices may have changed.',
  },
  rest: 'The rest',
  tapHint: 'Tap a month below to see its bills.',
  scope: 'Homes to count',
  allHomes: 'All homes',
  allHomesIn: 'All homes in {{currency}}',
  hint: 'The amount to put aside is a twelfth of the total, rounded up. Confidence falls by 5 with each month ahead.',
  method: {
    standard:
      'Each month is forecast as if the ones before it had been billed. Confidence falls by 5 a month.',
    adaptive: 'Each month is forecast from your bills alone. Confidence falls by 5 a month.',
  },
  priceChange: 'Includes the price change of {{period}}: {{change}}.',
  oneOffs: 'One-off bills are not repeated.',
  empty: 'No bills are expected',
  emptyHint:
    'Every bill has stopped or was a one-off. Resume one from its card on Forecast, or add a new bill.',
};

export const billSettings = {
  rhythmHint: 'In the other months the bill is not due, and is left out of the total.',
  automatic: 'Let my bills decide',
  stop: 'This bill has stopped',
  stoppedByBills: 'No bill came for 13 months, so it counts as stopped and is not forecast.',
  resumesAs: 'If you resume it, it keeps its rhythm: {{rhythm}}.',
  resume: 'Resume this bill',
  budget: 'Budget',
  notSet: 'Not set',
  looks: 'Name, icon and colour',
  freshStartHint:
    'Once {{name}} has a bill from the chosen month on, its forecast leaves the older ones out. They stay in Records. For the whole home, use Settings.',
  heats: 'It heats the home',
  heatsHint: 'The adaptive method then expects a winter peak, until a year of bills shows yours.',
  priceChanges: 'Price changes',
  addPrice: 'Add a price change',
  removePrice: 'Remove the price change of {{period}}',
  priceRemoved: 'The price change is removed.',
  oneOffs: 'One-offs',
  oneOffsHint: 'A bill that you mark as a one-off in its editor is left out of the forecast.',
  removeOneOff: 'Count the bill of {{period}} in the forecast again',
  oneOffRemoved: 'The bill counts in the forecast again.',
};

export const priceSheet = {
  title: 'Price change',
  kinds: { amount: 'New price', rise: 'Up by %', fall: 'Down by %' },
  amount: 'Price from {{period}}',
  percent: 'Percent from {{period}}',
  replaces: 'This replaces the change already set for that month ({{change}}).',
  goesAdaptive:
    'A new price also switches this category to the adaptive method, which keeps to it.',
};

export const percent = {
  empty: 'Enter the percent.',
  invalid: 'That is not a percent. Write it like 12.5, with at most two decimals.',
  negative: 'For a lower price, choose “Down by %”.',
  zero: 'The percent must be above zero.',
  outOfRange: 'A price can go up by at most 1,000%, or down by at most 99%.',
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
