import { execFileSync } from 'node:child_process';
import { MAX_BILLS } from '@/core/limits';

const UNDER_512_MB = [
  '--max-old-space-size=512',
  'scripts/run.js',
  'tests/transfer/backupLimits.child.js',
];
const outcomeOf = (file) =>
  execFileSync(process.execPath, [...UNDER_512_MB, file], { encoding: 'utf8' }).trim();

test('all that the app accepts is backed up and read again within 512 MB', () => {
  expect(outcomeOf('fullApp')).toBe(String(MAX_BILLS));
});

test.each([
  ...['nestedLists', 'nestedRecords', 'zeros', 'emptyRecords'],
  ...['shortTexts', 'oneText', 'wideRecord'],
])('a full-size file of %s is refused within 512 MB', (file) => {
  expect(outcomeOf(file)).toBe('backup.notBackup');
});
