// What each record of a backup must be by itself, by the rules of core/records.js.
import * as v from 'valibot';
import { BUILT_IN_NAMES } from '@/core/names';
import { BACKED_UP } from '@/core/records';
import { Refusal } from '@/core/refusal';
import { isTimestamp } from '@/core/timestamps';

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

const shapeOf = (fields) => v.object(mapValues(fields, ({ holds }) => v.custom(holds)));

// Otherwise two records could show the same built-in name.
const matchesBuiltInName = ({ name, builtInName }) =>
  !builtInName || Object.values(BUILT_IN_NAMES[builtInName]).includes(name);

const checkedRecord = (fields) =>
  'builtInName' in fields
    ? v.pipe(shapeOf(fields), v.forward(v.check(matchesBuiltInName), ['name']))
    : shapeOf(fields);

const contents = v.object({
  createdAt: v.custom(isTimestamp),
  ...mapValues(BACKED_UP, (fields) => v.array(checkedRecord(fields))),
});

/** The output of a schema for the whole file, or else a refusal that names the first fault. */
export function checkedAgainst(schema, file) {
  const { issues, output } = v.safeParse(schema, file, { abortEarly: true });
  if (!issues) return output;

  const [list, index, field = 'id'] = issues[0].path.map(({ key }) => key);
  if (index === undefined) throw new Refusal('backup.badPart', { field: list });
  throw new Refusal('backup.badField', { list, position: index + 1, field });
}

/** The file's date and lists, without any field that the format does not have. */
export const checkedShape = (file) => checkedAgainst(contents, file);
