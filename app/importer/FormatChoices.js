// Choices about the file as a whole: its encoding, and how it writes dates and amounts.
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SelectField } from '@/components/fields/SelectField';
import { useText } from '@/context/text';
import { DATE_ORDERS, DECIMAL_MARKS, ENCODINGS } from '@/transfer/import';

const DECIMAL_NAMES = { '.': 'dot', ',': 'comma' };
const ALWAYS_OFFERED = {
  order: DATE_ORDERS,
  decimal: DECIMAL_MARKS,
  payments: ['positive', 'negative'],
};

/** An answer to one of the reader's questions, in words. Years and currencies are their own. */
export function answerLabel(kind, answer, { t, shortMonthName }) {
  if (kind === 'firstMonth') return shortMonthName(answer);
  if (kind === 'encoding') return t(`importScreen.encodings.${answer}`);
  if (kind === 'order') return t(`importScreen.orders.${answer}`);
  if (kind === 'payments') return t(`importScreen.signs.${answer}`);
  return kind === 'decimal' ? t(`importScreen.${DECIMAL_NAMES[answer]}`) : String(answer);
}

export function YearPicker({ label, years, value, onChange }) {
  const { t } = useText();
  const options = [...years]
    .sort((a, b) => b - a)
    .map((year) => ({ value: String(year), label: String(year) }));
  return (
    <SelectField
      label={label}
      options={value ? options : [{ value: '', label: t('importScreen.pickOne') }, ...options]}
      value={String(value ?? '')}
      onChange={(year) => year && onChange(Number(year))}
    />
  );
}

export function FormatChoices({ job }) {
  const text = useText();
  const { t } = text;
  const { draft, preview } = job;
  const { asked } = preview.reading;
  const optionsOf = (kind, answers) =>
    answers.map((value) => ({ value, label: answerLabel(kind, value, text) }));
  const field = (kind, options) => (
    <ChoiceField
      key={kind}
      label={t(`importScreen.${kind}`)}
      options={options}
      value={draft.choices[kind] ?? asked[kind]?.answer}
      onChange={(value) => job.choose({ [kind]: value })}
    />
  );
  const automatic = { value: undefined, label: t('importScreen.automatic') };

  return (
    <>
      {Object.entries(ALWAYS_OFFERED).map(([kind, answers]) =>
        field(kind, [automatic, ...optionsOf(kind, answers)]),
      )}
      {['currency', 'firstMonth'].map(
        (kind) => asked[kind] && field(kind, optionsOf(kind, asked[kind].answers)),
      )}
      {preview.table.kind !== 'workbook' && (
        <ChoiceField
          label={t('importScreen.encoding')}
          options={optionsOf('encoding', ENCODINGS)}
          value={draft.encoding ?? ENCODINGS[0]}
          onChange={job.decodeAs}
        />
      )}
    </>
  );
}
