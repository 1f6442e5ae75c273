// The options that change how a file's categories are forecast.
import { forecastHousehold } from '@/core/forecast/household';
import { METHOD_NAMES } from '@/core/forecast/methods';
import { choosingMonths } from '@/core/forecast/schedule';
import { choosingMethod } from '@/core/forecast/suggest/method';
import { withAnswers } from '@/core/forecast/suggestions';
import { ALL_MONTHS } from '@/core/periods';
import { checkChoice } from './command';

export const FORECAST_OPTIONS = {
  method: { type: 'string' },
  'every-month': { type: 'boolean' },
  accept: { type: 'boolean' },
};

export const FORECAST_HELP = `  --method standard|adaptive  the method for every category
  --every-month             every category is billed monthly
  --accept                  accept every suggestion with its filled-in answer`;

/** The forecast with each option applied as the same choice on a screen would be. */
export function forecastWith(values, read, currentPeriod) {
  checkChoice('method', values.method, METHOD_NAMES);
  const choosing = (isChosen, settingsOf) => (category) =>
    isChosen ? { ...category, ...settingsOf(category) } : category;
  const categories = read
    .map(choosing(values.method, (each) => choosingMethod(each, values.method)))
    .map(
      choosing(values['every-month'], (each) => choosingMonths(each, ALL_MONTHS, currentPeriod)),
    );

  const forecast = forecastHousehold(categories, currentPeriod);
  if (!values.accept) return forecast;
  const answers = forecast.questions.map((suggestion) => ({ suggestion }));
  return forecastHousehold(withAnswers(categories, answers), currentPeriod);
}
