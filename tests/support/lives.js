// The homes of `situations.json` and `lives.json`, and what each must give for its category "Bill".
import { toHistory } from '@/core/forecast/history';

/** A home's bills as rows to import. */
export function rowsOf({ actuals, bills }) {
  if (actuals) {
    return Object.entries(actuals).flatMap(([category, own]) =>
      toHistory(own).map((month) => ({ ...month, category })),
    );
  }
  return bills.map(([date, category, amountMinor, note]) => ({
    period: date.slice(0, 7),
    date,
    category,
    amountMinor,
    note,
  }));
}

/** Each result is `{ nextMinor, yearMinor, questions }`, before and after accepting every question. */
export function expectOutcome(life, asItIs, accepted) {
  if ('default' in life) expect(asItIs.nextMinor).toBe(life.default);
  expect(accepted).toMatchObject({ nextMinor: life.accepted, questions: [] });
  if (!life.acceptedYear) return;
  expect(accepted.yearMinor).toBeGreaterThanOrEqual(life.acceptedYear[0]);
  expect(accepted.yearMinor).toBeLessThanOrEqual(life.acceptedYear[1]);
}
