// Tables of one sheet that cover the same bills in the same months, as a plan and its actuals do.
import { isNoBill } from '../cells';

/** The contexts of the tables whose bills are mostly in months that an earlier one has. */
export function repeatingTables({ rows, periods }, sources, categoryColumn) {
  const [owners, balances] = [new Map(), new Map()];
  rows.forEach(({ cells, context }, at) => {
    for (const { index, labelIn } of sources) {
      if (!periods[at] || isNoBill(cells[index])) continue;
      const key = `${context.sheet} ${periods[at]} ${cells[categoryColumn] ?? labelIn(context)}`;
      if (!owners.has(key)) owners.set(key, context);
      balances.set(context, (balances.get(context) ?? 0) + (owners.get(key) === context ? -1 : 1));
    }
  });
  return new Set([...balances.keys()].filter((context) => balances.get(context) > 0));
}
