// Answered suggestions. A category's `dismissed` holds a key for each: its kind, a colon and the
// evidence that was answered. A bare kind is answered for good.

export const SUGGESTION_KINDS = [
  'schedule',
  'stopped',
  'oneOff',
  'heating',
  'newPrice',
  'adaptive',
  'yearlyRise',
];

export const answerKey = (kind, evidence) =>
  evidence === undefined ? kind : `${kind}:${evidence}`;

export const isAnswerKey = (key) =>
  SUGGESTION_KINDS.includes(/^(\w+)(?::[\d,-]{1,40})?$/.exec(key)?.[1]);

export const wasAnswered = ({ dismissed }, kind, evidence) =>
  dismissed.includes(kind) || dismissed.includes(answerKey(kind, evidence));

/** For a kind whose evidence is a month: the latest one that was answered, or ''. */
export const lastAnswered = ({ dismissed }, kind) =>
  dismissed
    .filter((key) => key.startsWith(`${kind}:`))
    .map((key) => key.slice(kind.length + 1))
    .sort()
    .at(-1) ?? '';

/** The settings once these keys are answered too. */
export const answering = ({ dismissed }, ...keys) => ({
  dismissed: [...new Set([...dismissed, ...keys])],
});
