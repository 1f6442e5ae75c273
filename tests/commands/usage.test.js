import { csv } from '../transfer/import/files';
import { jsonOf, runOn } from './run';

test('each bill of a sheet gets its own usage, and its latest change is split', async () => {
  const file = csv(
    'month,year,kwh,ccf,gasbill,elecbill,waterbill',
    '1,2026,1400,180,151.25,139.10,30.50',
    '2,2026,NA,140,122.80,120.45,31.20',
    '12,2026,1100,165,160.35,118.70,29.90',
    '1,2027,1540,90,88.15,171.10,33.40',
  );
  const { categories } = jsonOf(await runOn('forecast', file, ['--today', '2027-02-06', '--json']));
  const { Electricity, Gas, Water } = Object.fromEntries(
    categories.map((each) => [each.name, each]),
  );
  expect(Electricity.usage).toEqual({ '2026-01': 1400, '2026-12': 1100, '2027-01': 1540 });
  expect(Electricity.priceAndUse).toEqual({ priceMinor: 1809, useMinor: 1391 });
  expect(Gas).toMatchObject({
    usageUnit: 'ccf',
    priceAndUse: { priceMinor: 1252, useMinor: -7562 },
  });
  expect(Water).not.toHaveProperty('usage');
});
