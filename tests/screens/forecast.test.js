import { screen } from '@testing-library/react-native';
import * as cards from '@/core/forecast/cards';
import { addBill } from '@/storage/bills';
import { launch, tap, tapButton, wait } from '../support/phone';

const NAMES = ['Electricity', 'Water', 'Gas', 'Internet', 'Phone'];

test('a save draws only its own card again', async () => {
  await launch(async (home) => {
    for (const name of NAMES) await home.add(name, '2026-02', 5000);
  });
  const drawn = jest.spyOn(cards, 'recentAmounts');
  await tapButton('Add bill');
  await tapButton(/Same as last/);
  await tap(screen.getByTestId('bill-save'));
  await wait(500);
  expect(drawn.mock.calls.map(([category]) => category.name)).toEqual(['Electricity']);
});

test('a category with only one-offs has a card, a page and settings', async () => {
  await launch(async (home) => {
    const categoryId = (await home.category('Other')).id;
    const bill = { categoryId, period: '2026-02', amountMinor: 40_000, isOneOff: true };
    await home.store.write(addBill, home.profileId, bill);
  });
  await tap(screen.getByText('Only one-offs so far'));
  expect(screen.getByTestId('explanation')).toHaveTextContent(/nothing to forecast/);
  await tapButton('How far to trust it');
  expect(screen.getByTestId('accuracy')).not.toHaveTextContent(/will give the first score/);
  await tapButton('Forecast settings');
  expect(screen.getByTestId('one-off')).toHaveTextContent(/\$400\.00/);
});
