// What Hermes's arrays lack.

/** A Map from each key to its items, both in the order of the list. */
export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const item of list) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The items at the end of a list for which `holds` is true. */
export function lastWhile(list, holds) {
  let start = list.length;
  while (start > 0 && holds(list[start - 1])) start -= 1;
  return list.slice(start);
}

/** The list cut wherever `keyOf` changes. */
export function runsOf(list, keyOf) {
  const runs = [];
  list.forEach((item, at) => {
    if (at > 0 && keyOf(item) === keyOf(list[at - 1])) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}

export const byPeriod = (a, b) => (a.period > b.period) - (a.period < b.period);
