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

/** A figure that is worked out from `months`, which says so if any of them was scaled. */
export function derivedFigure(text, minor, months) {
  const amount = text.amount(minor);
  const isScaled = months.some((month) => 'billedMinor' in month);
  return isScaled ? text.t('summary.atNewPrices', { amount }) : amount;
}

export const step = (text, key, lines, title = key) => ({
  key,
  title: text.t(`working.titles.${title}`),
  lines: lines.filter(Boolean),
});
