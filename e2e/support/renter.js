// A renter's made-up sheet for 2026 and the January after it, and what February then cost.
import { periodsFrom } from '@/core/periods';

export const monthlyRows = (category, first, amounts) =>
  periodsFrom(first, amounts.length).map((period, at) => [period, category, amounts[at]]);

export const RENTER_DAY = '2027-01-20';

export const RENTER_ROWS = [
  ...monthlyRows('Electricity', '2026-01', [96, 91, 84, 77, 80, 104, 131, 127, 98, 82, 86, 94, 99]),
  ...monthlyRows('Gas', '2026-01', [128, 117, 88, 52, 31, 24, 22, 22, 26, 47, 83, 119, 133]),
  ...monthlyRows('Internet', '2026-01', [...Array(7).fill('49.99'), ...Array(6).fill('69.99')]),
  ...monthlyRows('Phone', '2026-01', Array(13).fill('35')),
  ['2026-01', 'Water', '158'],
  ['2026-04', 'Water', '163'],
  ['2026-07', 'Water', '900', 'Leak'],
  ['2026-10', 'Water', '171'],
  ['2027-01', 'Water', '160'],
  ['2026-03', 'Car insurance', '612'],
  ['2026-09', 'Car insurance', '640'],
  ['2026-05', 'Subscriptions', '139'],
];

// Electricity, gas, internet and phone; nothing else came.
export const RENTER_FEBRUARY_MINOR = 9400 + 12_200 + 6999 + 3500;

const subscription = (name, first, amounts) =>
  monthlyRows('Subscriptions', first, amounts).map((row) => [...row, name]);

export const SUBSCRIPTION_ROWS = [
  ...subscription('Films', '2026-01', [...Array(10).fill(15.49), 17.99, 17.99]),
  ...subscription('Music', '2026-01', Array(12).fill(11.98)),
  ...subscription('Newspaper', '2026-07', Array(6).fill(4)),
];
