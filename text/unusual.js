// An unusual month in words, from what `unusualMonth` or `judgeAmount` gives.

export function unusualText({ direction, amountMinor, expectedMinor }, text) {
  const times = amountMinor / expectedMinor;
  return text.t(`marks.${direction}`, {
    times: text.number(times, times < 10 ? 1 : 0),
    percent: text.percent(100 * times, 0),
  });
}
