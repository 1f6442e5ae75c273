import { reportOf } from '@/scripts/lib/report';
import cases from '../cases/forecast.json';
import { categoryWith, entryFor } from '../support/categories';

test.each(cases)('$name', ({ name, ...expected }) => {
  const { outlook } = entryFor(categoryWith(expected.actuals), expected.forecast.period);
  expect(JSON.parse(JSON.stringify(reportOf(outlook)))).toEqual(expected);
});
