export const summary = {
  lastYear: {
    none: 'Based on {{month}} last year ({{baseline}}), with no trend yet, from {{history}}.',
    applied: 'Based on {{month}} last year ({{baseline}}), trend {{trend}}, from {{history}}.',
    capped:
      'Based on {{month}} last year ({{baseline}}), trend {{trend}} capped to limits, from {{history}}.',
  },
  sameMonth: {
    none: 'Based on {{period}} ({{baseline}}), with no trend yet, from {{history}}.',
    applied: 'Based on {{period}} ({{baseline}}), trend {{trend}}, from {{history}}.',
    capped:
      'Based on {{period}} ({{baseline}}), trend {{trend}} capped to limits, from {{history}}.',
  },
  weighted: {
    none: 'Based on a weighted average of the last {{months}} billed months ({{baseline}}), with no trend yet, from {{history}}.',
    applied:
      'Based on a weighted average of the last {{months}} billed months ({{baseline}}), trend {{trend}}, from {{history}}.',
    capped:
      'Based on a weighted average of the last {{months}} billed months ({{baseline}}), trend {{trend}} capped to limits, from {{history}}.',
  },
  single: {
    none: 'Based on {{period}} ({{baseline}}), the only month billed so far, with no trend yet.',
  },
  steady:
    'The same as {{period}} ({{amount}}), because this bill keeps its price from one change to the next.',
  repeat: 'The same as {{period}} ({{amount}}), until a year of bills shows the seasons.',
  level: {
    own: 'An average month now costs about {{level}}, and your bills put {{month}} at {{share}} of that, from {{history}}.',
    heating:
      'An average month costs about {{level}}, and a typical heating bill in {{month}} is {{share}} of that, from {{history}}.',
    even: 'Based on the average of the last year’s bills ({{level}}), from {{history}}.',
  },
  price: 'The price that you gave from {{period}}.',
  oldPrices:
    'With no trend yet, this leaves out any rise in prices since then. If there was one, add a price change.',
  stopped: 'This bill has stopped, so it is left out of the forecast.',
  onlyOneOffs: 'Every bill here is a one-off, so there is nothing to forecast.',
  notDue: 'not due',
  leftOut: 'left out',
  history: {
    seasonal: '{{count}} months of history that follows the seasons',
    old: 'history that ends in {{period}}',
    short_one: 'only 1 month of history',
    short_other: 'only {{count}} months of history',
    high: '{{count}} months of stable history',
    medium: '{{count}} months of somewhat variable history',
    low: '{{count}} months of highly variable history',
  },
  seen: 'The same as {{period}} ({{amount}}), a year earlier.',
  scaled: '{{billed}}, or {{amount}} at the new prices',
  atNewPrices: '{{amount}} at the new prices',
  oneLine: 'It is the same each time: {{lines}}.',
  lines: 'What is due in {{month}}: {{lines}}.',
  occasional:
    'This bill comes now and then, so it is never due. The year ahead counts its last 12 months once.',
  noLines:
    'Nothing is listed for this bill in the next 12 months. Add what you pay under “About this bill”.',
  bills: {
    seasonal: '{{count}} bills that follow the seasons',
    short_one: 'only 1 bill',
    short_other: 'only {{count}} bills',
    high: '{{count}} bills that are much alike',
    medium: '{{count}} bills that vary somewhat',
    low: '{{count}} bills that vary a lot',
  },
};

export const working = {
  titles: {
    seasonal: 'Baseline: same month',
    weighted3: 'Baseline: weighted average',
    trend: 'Trend',
    result: 'Baseline × trend',
    repricing: 'Earlier months at the new prices',
    price: 'The price that you gave',
    steady: 'A steady bill',
    repeat: 'The latest month',
    seasons: 'Season shares',
    recent: 'Level of the recent bills',
    year: 'Level of the last year',
    blend: 'The two levels together',
    share: 'Level × season share',
    change: 'Change',
    seen: 'The same month last year',
    lines: 'What is due',
  },
  seasonal: 'The starting point is the same month a year earlier.',
  seasonalOld:
    'The starting point is the most recent {{month}} that has a bill, which is {{years}} years earlier.',
  single: 'No earlier {{month}} has a bill, so the only billed month is the starting point.',
  weighted:
    'No earlier {{month}} has a bill, so the last {{months}} billed months are averaged, with the newest counting most.',
  gaps: 'Months with no bill are skipped, not counted as zero.',
  weight: '{{period}}, weight {{weight}}',
  trendShort_one:
    'There is no trend yet. It needs three billed months and the same three a year earlier, and there is only one so far.',
  trendShort_other:
    'There is no trend yet. It needs three billed months and the same three a year earlier, and there are only two so far.',
  trendMissing_one:
    'There is no trend yet. It compares the last three billed months with the same months a year earlier, and {{months}} has no bill.',
  trendMissing_other:
    'There is no trend yet. It compares the last three billed months with the same months a year earlier, and {{months}} have no bill.',
  trendCompares: 'The last three billed months are compared with the same months a year earlier.',
  recentSum: 'Sum of the last three',
  earlierSum: 'Sum a year earlier',
  trendZeroBase: 'The earlier months add up to zero, so no trend can be measured.',
  withinCap: 'That is within the cap of ±20%, so it is used in full.',
  cappedRise: 'That rise is past the cap, so +20% is used.',
  cappedFall: 'That fall is past the cap, so −20% is used.',
  result: 'The trend is applied to the baseline, and the result is rounded to two decimals.',
  change: 'The forecast is compared with the latest billed month, {{period}}.',
  changeFlat:
    'The forecast is within 2% of the latest billed month, {{period}}, so it counts as flat.',
  changeFromZero:
    'The latest billed month, {{period}}, was zero, so the change has no percentage and is shown as flat.',
};

export const confidence = {
  title: 'Confidence',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
  meaning:
    'Confidence measures how alike your recent months are, not how right the forecast is. A gas bill that rises every winter scores Low even when it is forecast well.',
  months: 'Months used',
  mean: 'Average',
  spread: 'Spread (standard deviation)',
  floored: 'The spread is larger than the average, so the score is 0.',
  allZero: 'Every month is zero, so nothing varies and the score is 100.',
  limited: 'With fewer than three months, confidence is limited to 40.',
  ahead_one: 'This bill is due a month later than the forecast month, which takes off {{loss}}.',
  ahead_other:
    'This bill is due {{count}} months later than the forecast month, which takes off {{loss}}.',
  labels: 'High is 70 or more, Medium is 40 to 69, and Low is under 40.',
  meaningFixed:
    'Confidence measures how closely your recent months kept to what you pay. Each is scaled to this forecast, so a planned rise or a yearly bill costs nothing.',
  why: {
    short: 'new',
    seasonal: 'seasonal',
    medium: 'far off',
    high: 'far off',
    low: 'uneven',
  },
};

export const range = {
  title: 'Likely range',
  usually: 'Usually {{low}} to {{high}}',
  tooFew: 'There is no range yet. It needs six months of bills above zero.',
  noWidth: 'There is no range to show, since this bill has nearly always come as forecast.',
  givenPrice: 'There is no range, since the forecast is an amount that you gave.',
  replayed:
    '{{count}} of your billed months were forecast again, each from the months before it. In four out of five, the larger of forecast and bill was at most {{factor}} times the smaller.',
  deciding:
    'That factor comes from {{period}}: number {{rank}} of {{count}}, counting from the smallest.',
  narrowed: 'Only months that were forecast in the same way as this one are counted.',
  brief: 'Usually {{low}}–{{high}}',
};

export const caveat = {
  noWinter: {
    short: 'No winter bill yet',
    full: 'This forecast has not yet seen a winter bill, so the cold months may cost much more.',
  },
  oldBills: {
    short: 'Last bill: {{period}}',
    full: 'The last bill is from {{period}}, so prices may have changed since. Enter a recent bill to bring it up to date.',
  },
  seenOnce: {
    short: 'Rests on an amount seen once',
    full: 'This repeats an amount that has come only once. If it will not come every month, say so under “About this bill”.',
  },
  unknownPrice: {
    short: 'Price after the deal unknown',
    full: 'The price after the deal is not known yet, so the old one is counted.',
  },
};

export const accuracy = {
  title: 'Accuracy',
  score: 'Score out of 100',
  noScore: 'Score',
  notEnough: 'not enough data',
  restsOn_one: 'From the last forecast, frozen before its bill was entered.',
  restsOn_other: 'From the last {{count}} forecasts, each frozen before its bill was entered.',
  formula: 'The score is 100 minus the average miss, as a percent of the bill.',
  firstScore:
    'Your bill for {{period}} will give the first score. Only a forecast made before its bill was known counts.',
  result: 'Forecast {{forecast}}, actual {{actual}}: {{miss}} off.',
  resultZero: 'Forecast {{forecast}}, actual {{actual}}. A bill of zero is not scored.',
  overTime: 'Accuracy over time',
  overTimeEmpty: 'Each forecast appears here once its month has come.',
  chart: 'Accuracy after each bill. {{scores}}',
  forecast: 'Forecast',
  actual: 'Actual',
  miss: 'Miss',
  noBill: 'Left out: no bill',
  setAside: 'Left out: bills moved',
  zeroBill: 'Left out: bill of zero',
  nothingToScore: 'This bill is not forecast, so there is nothing to score.',
};

export const backtest = {
  title: 'Back-test',
  score: 'Back-test score',
  meaning_one:
    'How today’s method would have done on your last bill. It is worked out after the fact, so it never counts as accuracy.',
  meaning_other:
    'How today’s method would have done on your last {{count}} bills. It is worked out after the fact, so it never counts as accuracy.',
  none: 'A back-test needs a bill above zero after the first month.',
  months: 'The replayed months',
  notForFixed:
    'A bill that is the same each time has no back-test, since its amounts are your own.',
};
