import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as trust from '@/text/trust';
import { launch, tapButton, wait } from '../support/phone';

const withMarchGas = (home) => home.add('Gas', '2026-03', 20_000);
const snapshotPeriods = async (home) =>
  (await home.category('Gas')).snapshots.map(({ period }) => period);

describe('the month turns over', () => {
  test('while the app is open', async () => {
    jest.setSystemTime(new Date('2026-03-31T23:59:30'));
    const home = await launch(withMarchGas);
    expect(screen.getByText('Forecast for April 2026')).toBeVisible();
    await wait(31_000);
    expect(screen.getByText('Forecast for May 2026')).toBeVisible();
    expect(await snapshotPeriods(home)).toEqual(['2026-04', '2026-05']);
  });

  test('while the app is open and storage is full', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.setSystemTime(new Date('2026-03-31T23:59:30'));
    const home = await launch(withMarchGas);
    home.connection.beforeStatement = (sql) => {
      if (sql.includes('INSERT')) throw new Error('database or disk is full');
    };
    await wait(31_000);
    expect(screen.getByText('Forecast for May 2026')).toBeVisible();
    log.mockRestore();
  });

  test('after months in the background, with no forecast made up for the months that ended', async () => {
    AppState.addEventListener.mockClear();
    const home = await launch(withMarchGas);
    jest.setSystemTime(new Date('2026-08-02T09:00'));
    await act(async () => {
      for (const [event, listener] of AppState.addEventListener.mock.calls) {
        if (event === 'change') listener('active');
      }
    });
    await wait();
    expect(screen.getByText('Forecast for September 2026')).toBeVisible();
    expect(await snapshotPeriods(home)).toEqual(['2026-04', '2026-08', '2026-09']);
  });
});

describe('failures', () => {
  test('a database that will not open gets a screen', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launch(({ connection }) => {
      connection.beforeStatement = () => {
        throw new Error('disk I/O error');
      };
    });
    expect(screen.getByText(/Nothing has been deleted or reset/)).toBeVisible();
    expect(log).toHaveBeenCalledWith(new Error('disk I/O error'));
    log.mockRestore();
  });

  test('a newer database gets a screen and keeps its bills', async () => {
    const home = await launch(async (newer) => {
      await withMarchGas(newer);
      await newer.connection.execAsync('PRAGMA user_version = 99');
    });
    expect(screen.getByText(/saved by a newer version/)).toBeVisible();
    expect((await home.dump()).bills).toHaveLength(1);
  });

  test('a rendering error gets a screen with a retry', async () => {
    const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(trust, 'confidenceText').mockImplementation(() => {
      throw new Error('Broken');
    });
    await launch(withMarchGas);
    expect(screen.getByText('This screen could not be shown')).toBeVisible();
    broken.mockRestore();
    await tapButton('Try again');
    expect(screen.getByTestId('forecast-total')).toHaveTextContent('$200.00');
    silenced.mockRestore();
  });
});
