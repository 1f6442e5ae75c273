// Suggestions: questions that a category's bills raise, each with its likeliest answer filled in.
// None changes anything until it is answered.
import { sum } from '../exact';
import { rememberedPer } from '../remember';
import { answering } from './answers';
import { partsIn } from './parts';
import { scheduleOf } from './schedule';
import { suggestAdaptive, suggestHeating, suggestNewPrice } from './suggest/method';
import { suggestOneOff } from './suggest/oneOff';
import { suggestSchedule } from './suggest/schedule';
import { suggestYearlyRise } from './suggest/yearlyRise';

/**
 * @typedef {object} Suggestion
 * @property {string} id Unique in the household, and the same while the question stands.
 * @property {import('./history').Category} category
 * @property {string} kind One of `SUGGESTION_KINDS`.
 * @property {string} key What is remembered once it is answered.
 * @property {object} evidence
 * @property {Object<string, Change>} options What each answer does, by its name.
 * @property {string} answer The name of the likeliest one.
 */

/** @typedef {{ settings?: (category: object) => object, oneOffIn?: string }} Change */

/** A category's settings once a suggestion has this answer. */
export const settingsAfter = (category, { key, options }, answer) => ({
  ...options[answer].settings?.(category),
  ...answering(category, key),
});

/** The sums once the largest bill of a month is a one-off. */
function sumsWithOneOff(category, period) {
  const others = partsIn(category, period).slice(1);
  return {
    withoutOneOffs: {
      ...category.withoutOneOffs,
      [period]: others.length > 0 ? sum(others) : null,
    },
    parts: { ...category.parts, [period]: others },
  };
}

function answered(category, suggestion, answer = suggestion.answer) {
  const { oneOffIn } = suggestion.options[answer];
  return {
    ...category,
    ...settingsAfter(category, suggestion, answer),
    ...(oneOffIn && sumsWithOneOff(category, oneOffIn)),
  };
}

/** The categories as they would be after `answers`, each `{ suggestion, answer? }`. */
export const withAnswers = (categories, answers) =>
  categories.map((category) =>
    answers
      .filter(({ suggestion }) => suggestion.category === category)
      .reduce((soFar, { suggestion, answer }) => answered(soFar, suggestion, answer), category),
  );

const FROM_AMOUNTS = [
  suggestOneOff,
  suggestHeating,
  suggestNewPrice,
  suggestAdaptive,
  suggestYearlyRise,
];

/** Asks each as if the earlier ones had been accepted, so that accepting all raises no more. */
function inTurn(category, nextFor) {
  const suggestions = [];
  let soFar = category;
  for (let next = nextFor(soFar); next; next = nextFor(soFar)) {
    suggestions.push(next);
    soFar = answered(soFar, next);
  }
  return { suggestions, accepted: soFar };
}

const suggestFromAmounts = rememberedPer(
  (category, schedule, calendar) =>
    inTurn(category, (soFar) =>
      FROM_AMOUNTS.reduce((found, suggest) => found ?? suggest(soFar, schedule, calendar), null),
    ).suggestions,
  ({ months }, { target }) => `${months} ${target}`,
);

/** @returns {Suggestion[]} */
export function suggestionsFor(category, calendar) {
  const { suggestions, accepted } = inTurn(category, (soFar) =>
    suggestSchedule(soFar, scheduleOf(soFar, calendar), calendar),
  );
  const schedule = scheduleOf(accepted, calendar);
  // If it has probably stopped, nothing else about it is worth asking.
  const worthAsking = schedule.isStopped
    ? suggestions.slice(-1)
    : [...suggestions, ...suggestFromAmounts(category, schedule, calendar)];
  return worthAsking.map((each) => ({
    ...each,
    category,
    id: `${category.id ?? category.name} ${each.key}`,
  }));
}
