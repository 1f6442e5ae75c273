import { sumOfForecasts } from '@/core/forecast/household';
import lives from '../cases/lives.json';
import situations from '../cases/situations.json';
import { openHousehold } from '../support/household';
import { expectOutcome, rowsOf } from '../support/lives';

async function resultIn(home) {
  const { isDue, forecast, projection } = (await home.entry('Bill')).outlook;
  return {
    nextMinor: isDue ? forecast.forecastMinor : null,
    yearMinor: sumOfForecasts(projection),
    questions: (await home.forecast()).questions.map(({ kind }) => kind),
  };
}

test.each([...situations, ...lives])('imported and then answered: $name', async (life) => {
  const home = await openHousehold(life.today);
  await home.import(rowsOf(life));
  const asItIs = await resultIn(home);
  await home.accept();
  expectOutcome(life, asItIs, await resultIn(home));
});
