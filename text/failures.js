// Which message a failure gets.
import { Refusal } from '@/core/refusal';

// A browser's SQLite says only that a write or its statement failed.
const NO_SPACE = /disk is full|no space left|quota|disk I\/O error|finalizing statement/i;

/** A refusal's own message, one about space, or `fallback` for anything else. */
export function failureText(error, fallback, t) {
  if (error instanceof Refusal) return t(error.code, error.details);
  return t(NO_SPACE.test(`${error?.name} ${error?.message}`) ? 'common.noSpace' : fallback);
}
