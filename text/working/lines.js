// A step of working is `{ key, title, lines }`, and a line is `{ text }`, `{ label, value, isSum? }`
// or `{ formula }`.

export const monthLine = (text, month) => ({
  label: text.period(month.period),
  value: text.amount(month.amountMinor),
});

export const step = (text, key, lines, title = key) => ({
  key,
  title: text.t(`working.titles.${title}`),
  lines: lines.filter(Boolean),
});
