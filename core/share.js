// The user's part of a shared home: `{ part, of }`, which is 1 of so many people, or a percent.
import { BASIS_POINTS_IN_WHOLE, prorate, sum } from './exact';
import { sumOfForecasts } from './forecast/household';
import { parseTypedPercent } from './percent';

export const PEOPLE = [2, 3, 4, 5, 6, 7, 8];

export const equalShare = (people) => ({ part: 1, of: people });

export const isPercent = ({ of }) => of === BASIS_POINTS_IN_WHOLE;

/** Returns `{ share }`, or `{ fault }`: empty or invalid. */
export function parseTypedShare(typed, language) {
  const range = { least: 1, most: BASIS_POINTS_IN_WHOLE - 1 };
  const { basisPoints, fault } = parseTypedPercent(typed, 1, language, range);
  if (fault) return { fault: fault === 'empty' ? fault : 'invalid' };
  return { share: { part: basisPoints, of: BASIS_POINTS_IN_WHOLE } };
}

/** All of it, in a home that is not shared. */
export const shareOf = (minor, share) => (share ? prorate(minor, share.part, share.of) : minor);

/** The user's part of what `yearAhead` puts aside for several `homes`, or null if none is shared. */
export function shareOfSetAside({ months, occasional, totalMinor, setAsideMinor }, homes) {
  if (totalMinor === 0 || !homes.some(({ share }) => share)) return null;
  const bills = [...months.flatMap((month) => month.bills), ...occasional];
  const yearOf = ({ id }) =>
    sumOfForecasts(bills.filter(({ category }) => category.profileId === id));
  const ownMinor = sum(homes.map((home) => shareOf(yearOf(home), home.share)));
  return prorate(setAsideMinor, ownMinor, totalMinor);
}
