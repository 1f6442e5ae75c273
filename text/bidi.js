// Keeps a right-to-left name from scrambling the sentence around it. Only screens need this:
// files and commands get the user's text exactly as it was written.
import { Refusal } from '@/core/refusal';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

// The left-to-right mark keeps the direction of a sentence that begins with the name.
const isolate = (value) =>
  typeof value === 'string' && RIGHT_TO_LEFT.test(value) ? `\u200e\u2068${value}\u2069` : value;

const isolateEach = (details) =>
  details &&
  Object.fromEntries(Object.entries(details).map(([key, value]) => [key, isolate(value)]));

/** `text` with whatever goes into a sentence isolated. `plain` is the original. */
export function forScreens(text) {
  const t = (key, details) => text.t(key, isolateEach(details));
  return {
    ...text,
    plain: text,
    t,
    isolate,
    list: (items) => text.list(items.map(isolate)),
    error: (error, fallback) =>
      error instanceof Refusal ? t(error.code, error.details) : text.error(error, fallback),
  };
}
