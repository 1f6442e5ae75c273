// The adaptive method's working, and what the user's own knowledge changed.
export const adaptive = {
  steady:
    '{{level}} of the last {{moves}} bills came within 1% of the one before. That is at least half, so the forecast is the latest bill.',
  latest: 'Latest bill',
  rising:
    'Each of the last three bills is over {{least}} above each of the first three, and no bill has fallen by {{fall}} from an earlier one. With just a year of bills, that is taken for rising prices and not for a season.',
  repeat:
    'The seasons are known once the bills span a year. Until then, the latest bill stands for the two months after it.',
  evenShares: 'The seasons are known once the bills span a year. Until then, every month is 100%.',
  heatingShares:
    'The seasons are known once the bills span a year. Until then, this bill follows a typical heating year, as a percent of an average month.',
  percents:
    'Each bill of the last five years is written as a percent of the average bill in the twelve months around it.',
  ownShares:
    'A month’s share is the median of its own percents and, in brackets, the medians of the two months beside it. It is at least 5%, and 100% with nothing to go by.',
  recent: 'Dividing each recent bill by its share takes the season out of it.',
  median: 'Their median',
  recentMean:
    'The level is the mean of that median and the latest figure, which counts as at most twice the median.',
  year: 'The bills of the last twelve months are added up, and divided by the sum of their shares.',
  rise: 'Each of the last five bills was over {{least}} above the same month a year earlier. The smallest of those rises is carried forward, up to a doubling.',
  blend:
    'The season rises from {{from}} to {{to}}. The recent level counts for the part that the last bill already had, and the year’s level for the rest.',
};

export const knowledge = {
  oneOffs: 'Left out as a one-off: {{bills}}.',
  manyOneOffs: 'The one-off bills of {{count}} months are left out.',
  freshStart: 'Bills from before your fresh start in {{period}} are left out.',
  freshStartWaits: 'Your fresh start takes effect with the first bill from {{period}} on.',
  awaited: '{{period}} is left out until all of its usual bills are in.',
  repriced:
    'From {{period}} the price differs by {{change}}, so earlier bills count at the new price.',
  laterChange: 'A later price change is set for {{period}}: {{change}}.',
  repricing:
    'Every bill from before a price change is scaled by it, and rounded. The steps below use the scaled amounts; your records do not change.',
};

export const method = {
  standard: 'Standard',
  adaptive: 'Adaptive',
};
