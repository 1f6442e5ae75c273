// What is wrong with a field, by the fault names in core/.
export const amount = {
  empty: 'Enter the amount.',
  invalid: 'That is not an amount. Write it like 1,250.40.',
  negative: 'The amount cannot be negative.',
  decimals: 'Use at most two decimals. For thousands, write 3250 or 3,250.',
  tooLarge: 'The largest amount is 9,999,999.99.',
  zero: 'The limit must be above zero.',
};

export const period = {
  invalid: 'That is not a month.',
  tooEarly: 'The earliest month is January 1970.',
  future: 'The month cannot be later than this one.',
  beforeLine: 'That is before this began. To change its first price, change its amount.',
};

export const note = { tooLong: 'A note can have at most 500 characters.' };

export const categoryName = {
  empty: 'Enter a name for the category.',
  tooLong: 'A category name can have at most 30 characters.',
  taken: 'There is already a category with this name.',
};

export const profileName = {
  empty: 'Enter a name for the profile.',
  tooLong: 'A profile name can have at most 40 characters.',
  taken: 'There is already a profile with this name.',
};

export const refused = {
  tooManyCategories: 'A home can have at most 200 categories.',
  importedCategories:
    'This file would take this home past its limit of 200 categories. Check that the category column is the right one.',
  categoryHasBills: 'This category has bills. Delete it with its records, or keep it.',
  categoryGone: 'That category no longer exists.',
  billGone: 'That bill no longer exists.',
  lastProfile: 'The last profile cannot be deleted.',
  tooManyLines:
    'A category can list at most 20 things that you pay. Remove one, or use another category.',
  tooManyPriceChanges: 'A bill can have at most 120 price changes. Remove an old one first.',
  questionGone: 'The bills have changed since that was asked, so nothing was applied.',
};

export const lineName = { tooLong: 'The name can have at most 30 characters.' };
