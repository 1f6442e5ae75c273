// The forecast methods, by the name that a category stores. Nothing else tells them apart.
import { adaptiveForecast } from './adaptive';
import { isPartlyBilled } from './parts';
import { standardForecast } from './standard';

/**
 * @typedef {object} Estimate One month's amount, with its working as data.
 * @property {number} minor
 * @property {string} label What a snapshot stores as its method.
 * @property {number} baselineMinor
 * @property {import('./history').Month[]} basis The months that the baseline comes from.
 * @property {object} [standard] The working of `standardForecast`.
 * @property {object} [adaptive] The working of `adaptiveForecast`.
 * @property {object} [price] The price that the user gave, which stands in for either.
 */

export const METHODS = {
  standard: {
    // The specification's projection treats each forecast as an actual for the months after it.
    buildsOnProjection: true,
    // The trend reads the last three months, and the same three a year earlier.
    monthsThatWeigh: 15,
    estimate(past, period) {
      const standard = standardForecast(past, period);
      const { method, minor, months } = standard.baseline;
      return {
        standard,
        minor: standard.minor,
        label: method,
        baselineMinor: minor,
        basis: months,
      };
    },
  },
  adaptive: {
    buildsOnProjection: false,
    // Older months are read too, but the medians of the season shares then outvote a spike.
    monthsThatWeigh: 24,
    estimate(past, period, category) {
      const { period: last } = past.at(-1);
      const awaited = past.length > 1 && isPartlyBilled(category, last) ? last : null;
      const whole = awaited ? past.slice(0, -1) : past;
      const adaptive = { ...adaptiveForecast(whole, period, category.heatsHome), awaited };
      const { minor, levelMinor, recent, year, latest } = adaptive;
      const basis = (recent ?? year)?.months ?? [latest];
      return { adaptive, minor, label: 'adaptive', baselineMinor: levelMinor, basis };
    },
  },
};

export const METHOD_NAMES = Object.keys(METHODS);
export const DEFAULT_METHOD = 'standard';

// "recent" is the label of forecasts that release 1.0.0 froze.
export const SNAPSHOT_METHODS = ['seasonal', 'weighted3', 'adaptive', 'price', 'recent'];
