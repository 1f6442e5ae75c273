// Where the settings that each category carries stand for a home as a whole.
import { methodOf } from './plan/plan';

/** `method` is null when the categories differ. */
export function homeMethod({ profile, categories }) {
  const methods = categories.map(methodOf);
  return {
    method: new Set(methods).size > 1 ? null : (methods[0] ?? profile.method),
    adaptiveCount: methods.filter((method) => method === 'adaptive').length,
  };
}

/** The latest fresh start, or null. A category with no earlier bill has no need of it. */
export function homeFreshStart({ categories }) {
  const period = categories
    .map(({ freshStart }) => freshStart)
    .filter(Boolean)
    .sort()
    .at(-1);
  if (!period) return null;
  const without = categories.filter(({ freshStart }) => freshStart !== period);
  return {
    period,
    count: categories.length - without.length,
    isForAll: without.every(({ actuals }) => Object.keys(actuals).every((each) => each >= period)),
  };
}
