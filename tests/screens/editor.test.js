import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Alert, BackHandler } from 'react-native';
import { changeCategorySettings } from '@/storage/categories';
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

/** Holds up the store's queue until the returned function is called. */
function stall({ connection }) {
  const { execAsync } = connection;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  connection.execAsync = (sql) => released.then(() => execAsync(sql));
  return async () => {
    release();
    await wait();
  };
}

test('during a slow save, closing offers no discard, and new digits go to the next bill', async () => {
  const home = await openEditorWith('70');
  const release = stall(home);
  await tapButton('Save and add another');
  await tapButton('Close');
  fireEvent.changeText(amountField(), '701');
  await release();
  expect(Alert.alert).not.toHaveBeenCalled();
  expect(amountField()).toHaveDisplayValue('1');
  expect((await home.dump()).bills).toMatchObject([{ amount_minor: 7000 }]);
});

test('resuming a stopped bill sets every month, and does not call the bill its own duplicate', async () => {
  const home = await launch(async (quarterly) => {
    for (const period of ['2025-04', '2025-07', '2025-10'])
      await quarterly.add('Electricity', period, 100);
    const { id } = await quarterly.category('Electricity');
    await quarterly.store.write(changeCategorySettings, id, () => ({ billingMonths: [] }));
  });
  await tapButton('Add bill');
  fireEvent.changeText(amountField(), '1');
  await tap(screen.getByTestId('bill-save'));
  expect(screen.queryByText(/already has/)).toBeNull();
  await answerAlert('Resume');
  expect((await home.category('Electricity')).billingMonths).toHaveLength(12);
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
