import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Alert, BackHandler } from 'react-native';
import { answerAlert, launch, tap, tapButton, wait } from '../support/phone';

const amountField = () => screen.getByTestId('bill-amount');

async function openEditorWith(amount) {
  const home = await launch();
  await tapButton('Add bill');
  fireEvent.changeText(amountField(), amount);
  await wait();
  return home;
}

test('a fault is announced, and what was typed stays', async () => {
  const home = await openEditorWith('12.345');
  await tap(screen.getByTestId('bill-save'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('two decimals'),
  );
  expect(amountField()).toHaveDisplayValue('12.345');
  expect((await home.dump()).bills).toEqual([]);
});

test('a failed save shows an error, keeps the form, and can be tried again', async () => {
  const home = await openEditorWith('12.34');
  home.connection.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('Disk full');
  };
  await tap(screen.getByTestId('bill-save'));
  expect(screen.getByTestId('toast', { includeHiddenElements: true })).toHaveTextContent(
    /could not be saved/,
  );
  expect(amountField()).toHaveDisplayValue('12.34');
  expect((await home.dump()).bills).toEqual([]);

  home.connection.beforeStatement = null;
  await tap(screen.getByTestId('bill-save'));
  expect(screen.getByTestId('forecast-total')).toHaveTextContent('$12.34');
});

test('two taps before the next render save once', async () => {
  const home = await openEditorWith('5');
  const save = screen.getByTestId('bill-save');
  fireEvent.press(save);
  await tap(save);
  expect((await home.dump()).bills).toHaveLength(1);
});

test('Android’s back button asks before discarding changes', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openEditorWith('5');
  const pressBack = () => act(async () => listen.mock.calls.findLast(([, handler]) => handler()));

  await pressBack();
  expect(Alert.alert.mock.lastCall[0]).toBe('Discard your changes?');
  await answerAlert('Keep editing');
  expect(amountField()).toHaveDisplayValue('5');

  await pressBack();
  await answerAlert('Discard');
  expect(screen.queryByTestId('bill-amount')).toBeNull();
});
