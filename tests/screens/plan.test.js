import { fireEvent, screen } from '@testing-library/react-native';
import { launch, tap, tapButton, wait } from '../support/phone';
import { periodsFrom } from '@/core/periods';

async function withRisenRent(home) {
  for (const [at, period] of periodsFrom('2025-11', 4).entries()) {
    await home.add('Rent', period, at < 2 ? 90_000 : 120_000);
  }
}

async function openAbout() {
  await tap(screen.getByText('Rent'));
  await tapButton('About this bill');
}

test('a line’s sheet leaves when an undo takes the line away', async () => {
  await launch(withRisenRent);
  await tap(screen.getByTestId('this-month'));
  await tapButton('Expect $1,200.00 from now on');
  await tapButton('Back');
  await openAbout();
  await tap(screen.getByTestId('plan-line'));
  await tap(screen.getByText('Undo', { includeHiddenElements: true }));
  await wait();
  expect(screen.queryByTestId('line-amount')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Varies' })).toBeChecked();
});

test('a line that fails to save stays in its form, and can be saved again', async () => {
  const home = await launch(withRisenRent);
  await openAbout();
  await tap(screen.getByRole('radio', { name: 'Same each time' }));
  await tapButton('Add one');
  fireEvent.changeText(screen.getByTestId('line-amount'), '50');
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  home.connection.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('Disk full');
  };
  await tapButton('Save');
  expect(screen.getByTestId('line-amount')).toHaveDisplayValue('50');

  home.connection.beforeStatement = null;
  await tapButton('Save');
  expect(screen.getByTestId('year-cost')).toHaveTextContent('$15,000.00');
  log.mockRestore();
});
