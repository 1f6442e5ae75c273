import { readdirSync, readFileSync } from 'node:fs';
import * as en from '@/text/en';
import * as tr from '@/text/tr';

const flatten = (value, path) =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, inner]) =>
        flatten(inner, path ? `${path}.${key}` : key),
      );

const placeholders = (strings) =>
  Object.fromEntries(
    flatten({ ...strings }).map(([key, value]) => [key, (value.match(/{{\w+/g) ?? []).sort()]),
  );

test('Turkish has every English string, with the same placeholders', () => {
  expect(placeholders(tr)).toEqual(placeholders(en));
});

test('every key that the code spells out exists', () => {
  const known = Object.keys(placeholders(en)).map((key) => key.replace(/_(one|other)$/, ''));
  const keyLiteral = new RegExp(`(?<=')(?:${Object.keys(en).join('|')})(?:\\.\\w+)+(?=')`, 'g');
  const used = ['app', 'components', 'hooks', 'context', 'transfer', 'storage', 'text', 'core']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => readFileSync(file, 'utf8').match(keyLiteral) ?? []);
  expect(used.length).toBeGreaterThan(200);
  expect(used.filter((key) => !known.includes(key))).toEqual([]);
});
