// A label is a category or a payee as a file writes it.
import { MAX_CATEGORY_NAME_LENGTH } from '@/core/limits';
import { cutName, nameKey, tidyName } from '@/core/names';

const LONGEST_KEY = 100;

/** The key of a label in `filing`. The colon keeps a label such as "constructor" a plain key. */
export const labelKey = (label) => `:${nameKey(label.slice(0, LONGEST_KEY))}`;

export const shortened = (label, length = MAX_CATEGORY_NAME_LENGTH) =>
  label.length <= length ? tidyName(label) : cutName(tidyName(label), length);
