import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { periodsFrom } from '@/core/periods';
import { textFor } from '@/text';
import { launch, tap, tapButton, wait } from '../support/phone';

const text = textFor('en');
const MONTHS = periodsFrom('2026-01', 8);
const NAMES = ['Electricity', 'Water', 'Gas'];

const anyTap = fc.oneof(
  fc.record({ category: fc.constantFrom(...NAMES) }),
  fc.record({ period: fc.constantFrom(...MONTHS) }),
  { weight: 2, arbitrary: fc.constant({ saves: true }) },
);

/** The month that the editor says it has moved to, if it says so. */
function toldMonth() {
  const told = screen.queryByText(/^Now in /)?.props.children;
  return periodsFrom('2025-01', 20).find((period) => told === `Now in ${text.period(period)}`);
}

test('for any order of taps, a bill is stored in the last month that was tapped or told of', async () => {
  jest.setSystemTime(new Date('2026-08-20T12:00'));
  const home = await launch();
  let [amount, moves] = [0, 0];

  async function enter(taps) {
    await home.store.write((db) => db.run('DELETE FROM bills').then(() => db.cache.clear()));
    await tapButton('Add bill');
    let month = MONTHS.at(-1);
    const meant = {};
    for (const { category, period, saves } of [...taps, { saves: true }]) {
      if (saves) {
        amount += 1;
        meant[100 * amount] = month;
        fireEvent.changeText(screen.getByTestId('bill-amount'), String(amount));
        await tap(screen.getByTestId('bill-save-another'));
        const told = toldMonth();
        moves += told ? 1 : 0;
        month = told ?? month;
      } else {
        await tap(screen.getByRole('radio', { name: category ?? text.period(period) }));
        month = period ?? month;
      }
    }
    await tap(screen.getByTestId('bill-save'));
    await wait();
    const { bills } = await home.dump();
    expect(Object.fromEntries(bills.map((bill) => [bill.amount_minor, bill.period]))).toEqual(
      meant,
    );
  }

  await fc.assert(fc.asyncProperty(fc.array(anyTap, { minLength: 5, maxLength: 9 }), enter), {
    seed: 21,
    numRuns: 8,
    endOnFailure: true,
  });
  expect(moves).toBeGreaterThan(2);
});
