// expo-notifications' own JavaScript for Android, in a process for each time zone, since Jest
// cannot change its own. Only the native modules are replaced.
import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const OUTFILE = 'node_modules/.cache/commands/notifications.js';
const NATIVE_SIDE = './tests/device/notifications.support.js';

const PROGRAM = `
  import { askPermission, createScheduler } from '@/device/notifications';
  import { calls } from '${NATIVE_SIDE}';

  (async () => {
    const schedule = createScheduler();
    const notifications = JSON.parse(process.argv[2]).map((at) => ({ at, title: 'Gas', body: 'Due' }));
    await askPermission('Reminders');
    for (const zone of process.argv.slice(3)) {
      process.env.TZ = zone;
      await schedule(notifications, 'Reminders');
    }
    console.log(JSON.stringify(calls));
  })();`;

beforeAll(() => {
  buildSync({
    stdin: { contents: PROGRAM, resolveDir: '.' },
    outfile: OUTFILE,
    bundle: true,
    platform: 'node',
    tsconfig: 'jsconfig.json',
    resolveExtensions: ['.android.js', '.native.js', '.js'],
    alias: { expo: NATIVE_SIDE, 'expo-modules-core': NATIVE_SIDE, 'react-native': NATIVE_SIDE },
  });
});

/** The native calls made when these days' reminders are scheduled in each zone in turn. */
function callsFor(days, ...zones) {
  const moments = days.map((day) => ({
    period: day.slice(0, 7),
    day: Number(day.slice(8)),
    hour: 9,
  }));
  return JSON.parse(execFileSync(process.execPath, [OUTFILE, JSON.stringify(moments), ...zones]));
}

const timesOf = (calls) =>
  calls
    .filter(([name]) => name === 'scheduleNotificationAsync')
    .map(([, , , trigger]) => new Date(trigger.timestamp).toISOString().slice(0, 16));

test.each([
  ['America/Los_Angeles', ['2097-03-09', '2097-03-10'], ['2097-03-09T17:00', '2097-03-10T16:00']],
  ['Europe/London', ['2097-10-26', '2097-10-27'], ['2097-10-26T08:00', '2097-10-27T09:00']],
  ['Europe/Istanbul', ['2096-02-29', '2096-12-31'], ['2096-02-29T06:00', '2096-12-31T06:00']],
  ['Pacific/Kiritimati', ['2097-01-01'], ['2096-12-31T19:00']],
])('in %s a reminder is at nine on the local clock', (zone, days, times) => {
  expect(timesOf(callsFor(days, zone))).toEqual(times);
});

test('reminders are set again after a change of time zone, and not otherwise', () => {
  const calls = callsFor(['2097-01-31'], 'UTC', 'UTC', 'Europe/Istanbul');
  expect(timesOf(calls)).toEqual(['2097-01-31T09:00', '2097-01-31T06:00']);
});

test('the channel exists before permission is asked, and nothing is set for the past', () => {
  expect(callsFor(['2001-01-01', '2097-01-31'], 'UTC')).toMatchObject([
    ['setNotificationChannelAsync', 'reminders', { name: 'Reminders' }],
    ['requestPermissionsAsync', null],
    ['cancelAllScheduledNotificationsAsync'],
    ['setNotificationChannelAsync', 'reminders', {}],
    [
      'scheduleNotificationAsync',
      'id',
      { title: 'Gas', body: 'Due' },
      { type: 'date', channelId: 'reminders' },
    ],
  ]);
});
