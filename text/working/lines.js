// A step of working is `{ key, title, lines }`, and a line is `{ text }`, `{ label, value, isSum? }`
// or `{ formula }`.

export const monthLine = (text, month) => ({
  label: text.period(month.period),
  value: text.amount(month.amountMinor),
});

/** A month's amount for a sentence. One that was scaled says so, since no record has it. */
export function monthFigure(text, { amountMinor, billedMinor = amountMinor }) {
  const [amount, billed] = [amountMinor, billedMinor].map(text.amount);
  return amount === billed ? amount : text.t('summary.scaled', { amount, billed });
}

export const step = (text, key, lines, title = key) => ({
  key,
  title: text.t(`working.titles.${title}`),
  lines: lines.filter(Boolean),
});
