import { fireEvent, render, screen } from '@testing-library/react-native';
// First, so that native modules are replaced before anything loads them.
import { launch, tap, tapButton, wait } from '../support/phone';
import { ResultsTable } from '@/app/forecast/detail/ResultsTable';
import { TextProvider } from '@/context/text';
import * as cards from '@/core/forecast/cards';
import { periodsFrom } from '@/core/periods';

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
  const names = drawn.mock.calls.map(([{ category }]) => category.name);
  expect(new Set(names)).toEqual(new Set(['Electricity']));
});

test('a category with only one-offs has a card, a page and a plan', async () => {
  await launch((home) => home.add('Other', '2026-02', 40_000, { role: 'inPlace' }));
  await tap(screen.getByText('Only one-offs so far'));
  expect(screen.getByTestId('explanation')).toHaveTextContent(/nothing to forecast/);
  await tapButton('How far to trust it');
  expect(screen.getByTestId('accuracy')).not.toHaveTextContent(/will give the first score/);
  await tapButton('About this bill');
  expect(screen.getByTestId('one-off')).toHaveTextContent(/\$400\.00/);
});

test('a category’s page leads to the questions only if one is its own', async () => {
  await launch(async (home) => {
    for (const name of ['Gas', 'Phone']) await home.add(name, '2026-02', 5000);
  });
  const hasLineOn = async (name) => {
    await tap(screen.getByText(name));
    await wait(500);
    const hasLine = screen.queryByTestId('check-line') !== null;
    await tapButton('Back');
    return hasLine;
  };
  expect([await hasLineOn('Gas'), await hasLineOn('Phone')]).toEqual([true, false]);
});

test('fifty years of results are drawn two years at a time, newest first', () => {
  const months = periodsFrom('1976-01', 600).map((period) => ({
    period,
    forecastMinor: 900,
    actualMinor: 1000,
  }));
  render(
    <TextProvider language="en" currency="USD">
      <ResultsTable months={months} />
    </TextProvider>,
  );
  expect(screen.getAllByText('10%')).toHaveLength(24);
  expect(screen.getByText('Dec 2025')).toBeVisible();
  fireEvent.press(screen.getByText('Show earlier ones'));
  expect(screen.getAllByText('10%')).toHaveLength(48);
});
