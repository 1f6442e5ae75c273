import { forecastHousehold } from '@/core/forecast/household';
import { withAnswers } from '@/core/forecast/suggestions';
import { reportOf } from '@/scripts/lib/report';
import cases from '../cases/forecast.json';
import situations from '../cases/situations.json';
import { categoryWith, entryFor } from '../support/categories';

test.each(cases)('$name', ({ name, ...expected }) => {
  const { outlook } = entryFor(categoryWith(expected.actuals), expected.forecast.period);
  expect(JSON.parse(JSON.stringify(reportOf(outlook)))).toEqual(expected);
});

test.each(situations)('situation: $name', ({ today, actuals, ...expected }) => {
  const categories = Object.entries(actuals).map(([name, own]) =>
    categoryWith(own, { id: name, name }),
  );
  const forecastOf = (all) => forecastHousehold(all, today.slice(0, 7));
  function amountIn({ entries }) {
    const { outlook } = entries.find(({ category }) => category.name === 'Bill');
    return outlook.isDue ? outlook.forecast.forecastMinor : null;
  }

  const asItIs = forecastOf(categories);
  const answers = asItIs.questions.map((suggestion) => ({ suggestion }));
  const accepted = forecastOf(withAnswers(categories, answers));
  expect([amountIn(asItIs), amountIn(accepted)]).toEqual([expected.default, expected.accepted]);
  expect(accepted.questions).toEqual([]);
});
