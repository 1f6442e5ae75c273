export const homes = { title: 'Your homes', switch: 'Switch home' };

export const sample = {
  open: 'Look around a sample home',
  label: 'Sample home, made-up bills',
  remove: 'Remove sample',
  ownTitle: 'Ready for your own bills?',
  ownHint: 'They belong in your own home, apart from these made-up ones.',
  leave: 'Remove the sample and start',
};

export const homeSettings = {
  title: 'Forecasts for this home',
  method: 'What the forecast follows',
  mixed_one: 'Recent bills for 1 category, last year for the rest',
  mixed_other: 'Recent bills for {{count}} categories, last year for the rest',
  about: {
    standard: 'For a bill that repeats its year. A new price takes months to show.',
    adaptive: 'Takes up a new price at once, and still allows for the seasons.',
  },
  methodHint: 'This applies to every bill of this home that varies, and to those you add later.',
  freshStart: 'Fresh start after a move',
  noFreshStart: 'Not set',
  from: 'From {{period}}',
  fromForSome_one: 'From {{period}}, for 1 category',
  fromForSome_other: 'From {{period}}, for {{count}} categories',
  freshStartHint:
    'Choose the first month in the new home. Once a category has a bill from then on, its forecast leaves the older ones out. They stay in Records and Analytics.',
  removeFreshStart: 'Remove the fresh start',
};

export const inflation = {
  title: 'Rising prices',
  rate: 'About {{percent}} a year',
  none: 'Not counted',
  label: 'Percent a year',
  hint: 'Bills that vary are then forecast in the prices of their month. Those that are the same each time move only by their own rises.',
  remove: 'Prices are not rising',
  empty: 'Enter the percent.',
  invalid: 'Enter a percent above 0 and up to 200, such as 35.',
};
