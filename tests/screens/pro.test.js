import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { launch, tap, wait } from '../support/phone';

const UNAVAILABLE = 'Store unavailable, try again later';
const refuse = () => Promise.reject(new Error('Offline'));
const after = (delay, answer) =>
  jest.fn(() => new Promise((resolve) => setTimeout(resolve, delay, answer)));
const withFlag = () => AsyncStorage.setItem('proUnlocked', 'true');
const tapId = (id) => tap(screen.getByTestId(id));
const isUnlocked = () => screen.queryByTestId('analytics-total') !== null;

let log;
beforeEach(() => {
  log = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => log.mockRestore());

async function openAnalytics(outcomes, prepare) {
  globalThis.billingOutcomes = outcomes;
  await launch(async (home) => {
    await home.add('Gas', '2026-03', 20_000);
    await prepare?.();
  });
  await tapId('tab-analytics');
}

async function loseTheFlag() {
  screen.unmount();
  await AsyncStorage.clear();
  await openAnalytics();
}

describe('buying', () => {
  test.each([
    ['cancelled', () => 'cancelled', 'The purchase was cancelled.'],
    ['unavailable', () => 'unavailable', UNAVAILABLE],
    ['refused', refuse, UNAVAILABLE],
  ])('a purchase that is %s says so and leaves Pro locked', async (_, purchase, message) => {
    await openAnalytics({ purchase });
    await tapId('pro-buy');
    expect(screen.getByTestId('pro-buy')).not.toBeBusy();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a slow store spins for 15 seconds, and a late success unlocks and clears the error', async () => {
    await openAnalytics({ purchase: after(16_000, 'purchased') });
    await tapId('pro-buy');
    await wait(14_800);
    expect(screen.getByTestId('pro-buy')).toBeBusy();
    await wait(200);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    await wait(1000);
    await wait(500);
    expect(isUnlocked()).toBe(true);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('Buy after a timeout waits for the purchase that is still open', async () => {
    const purchase = after(20_000, 'purchased');
    await openAnalytics({ purchase });
    await tapId('pro-buy');
    await wait(16_000);
    await tapId('pro-buy');
    await wait(5000);
    expect(purchase).toHaveBeenCalledTimes(1);
    expect(isUnlocked()).toBe(true);
  });

  test('a cancelled purchase can be tried again', async () => {
    await openAnalytics({ purchase: () => 'cancelled' });
    await tapId('pro-buy');
    globalThis.billingOutcomes = undefined;
    await tapId('pro-buy');
    expect(isUnlocked()).toBe(true);
  });

  test('a slow check at start does not undo a fresh purchase', async () => {
    await openAnalytics({ getEntitlement: after(5000, false) });
    await tapId('pro-buy');
    await wait(6000);
    expect(isUnlocked()).toBe(true);
    expect(await AsyncStorage.getItem('proUnlocked')).toBe('true');
  });

  test('a purchase unlocks although its flag cannot be saved', async () => {
    await openAnalytics();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
    await tapId('pro-buy');
    expect(isUnlocked()).toBe(true);
    expect(log).toHaveBeenCalledWith(new Error('Full'));
  });

  test('a price that failed is asked for again', async () => {
    await openAnalytics({ getProduct: refuse });
    await wait();
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    globalThis.billingOutcomes = undefined;
    await wait(5100);
    expect(screen.getByText(/\$4\.99/)).toBeVisible();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });
});

describe('restoring', () => {
  test('a buyer who lost the flag is locked out until Restore', async () => {
    await openAnalytics();
    await tapId('pro-buy');
    await loseTheFlag();
    expect(isUnlocked()).toBe(false);
    await tapId('pro-restore');
    expect(screen.getByTestId('analytics-total')).toHaveTextContent('$200.00');
    expect(await AsyncStorage.getAllKeys()).toEqual(['proUnlocked']);
  });

  test('a buyer of version 1.0.0 keeps Pro, and can restore it later', async () => {
    await openAnalytics(undefined, withFlag);
    expect(isUnlocked()).toBe(true);
    await loseTheFlag();
    await tapId('pro-restore');
    expect(isUnlocked()).toBe(true);
  });

  test.each([
    ['no purchase', undefined, 'No earlier purchase was found.'],
    ['no store', { restore: () => 'unavailable' }, UNAVAILABLE],
  ])('with %s, nothing is granted', async (_, outcomes, message) => {
    await openAnalytics(outcomes);
    await tapId('pro-restore');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(isUnlocked()).toBe(false);
  });
});

test.each([
  ['cannot be reached keeps', refuse, true],
  ['says no takes away', () => false, false],
])('a store that %s the cached entitlement', async (_, getEntitlement, unlocked) => {
  await openAnalytics({ getEntitlement }, withFlag);
  expect(isUnlocked()).toBe(unlocked);
});
