import fc from 'fast-check';
import { isTimestamp } from '@/core/timestamps';

test('every moment that a clock can give is a timestamp', () => {
  const moments = fc.date({ min: new Date(0), max: new Date('2999-12-31'), noInvalidDate: true });
  fc.assert(fc.property(moments, (moment) => isTimestamp(moment.toISOString())));
  expect(['2000-02-29T00:00:00Z', '2024-02-29T23:59:59.999Z'].every(isTimestamp)).toBe(true);
});

test.each([
  '2026-13-01T00:00:00.000Z',
  '2026-00-10T00:00:00.000Z',
  '2026-04-31T00:00:00.000Z',
  '2026-02-29T00:00:00.000Z',
  '2100-02-29T00:00:00.000Z',
  '2026-01-01T24:00:00.000Z',
  '2026-01-01T00:60:00.000Z',
  '2026-01-01T00:00:00.000+03:00',
  '2026-01-01',
  1767225600000,
  null,
])('%s is not a timestamp', (value) => expect(isTimestamp(value)).toBe(false));
