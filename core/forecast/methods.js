// The methods that forecast a bill that varies, by the name that a category stores.
import { adaptiveForecast } from './adaptive';
import { standardForecast } from './standard';

/**
 * @typedef {object} Estimate One month's amount, with its working as data.
 * @property {number} minor
 * @property {string} label What a snapshot stores as its method.
 * @property {string} way How it was forecast, so that the range can compare like with like.
 * @property {number} baselineMinor
 * @property {import('./history').Month[]} basis The months that the baseline comes from.
 * @property {object} [standard] The working of `standardForecast`.
 * @property {object} [adaptive] The working of `adaptiveForecast`.
 * @property {object} [price] The price that the user gave for this very month.
 * @property {import('../plan/due').Charge[]} [charges] Those of a fixed bill's lines.
 */

export const METHODS = {
  standard: {
    // The specification's projection treats each forecast as an actual for the months after it.
    buildsOnProjection: true,
    // The trend reads the last three months, and the same three a year earlier.
    monthsThatWeigh: 15,
    estimate(past, period) {
      const standard = standardForecast(past, period);
      const { method, minor: baselineMinor, months: basis } = standard.baseline;
      return { standard, minor: standard.minor, label: method, way: method, baselineMinor, basis };
    },
  },
  adaptive: {
    buildsOnProjection: false,
    // Older months are read too, but the medians of the season shares then outvote a spike.
    monthsThatWeigh: 24,
    estimate(past, period, heatsHome) {
      const adaptive = adaptiveForecast(past, period, heatsHome);
      const { minor, levelMinor, recent, year, month, seasons } = adaptive;
      const way = seasons && seasons.source !== 'even' ? 'withShares' : 'withoutShares';
      const basis = (recent ?? year)?.months ?? [month];
      return { adaptive, minor, label: 'adaptive', way, baselineMinor: levelMinor, basis };
    },
  },
};

export const METHOD_NAMES = Object.keys(METHODS);
export const DEFAULT_METHOD = 'standard';

// "recent" is the label of forecasts that release 1.0.0 froze.
export const SNAPSHOT_METHODS = ['seasonal', 'weighted3', 'adaptive', 'price', 'lines', 'recent'];
