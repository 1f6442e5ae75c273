// The one place where unexpected errors go: the device's own log. Nothing is stored or sent.
import { Refusal } from '@/core/refusal';

/** A refusal is left out: it is the user's to read, and its details may quote their data. */
export function logError(error) {
  if (!(error instanceof Refusal)) console.error(error);
}
