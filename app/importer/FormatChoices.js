// Choices about the file as a whole: its sheets, its encoding and how it writes dates and amounts.
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { Field } from '@/components/fields/Field';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { DATE_ORDERS, DECIMAL_MARKS, ENCODINGS, recentYears } from '@/transfer/import';
import { AnswerPicker, answerLabel } from './Problem';

export function SheetChoices({ job }) {
  const { t } = useText();
  const { sheetNames, sheets } = job.draft.table;
  if (sheetNames.length < 2) return null;

  function toggle(name, isOn) {
    const chosen = isOn ? [...sheets, name] : sheets.filter((each) => each !== name);
    if (chosen.length > 0) job.layOut({ sheets: chosen });
  }
  return (
    <Field label={t('importScreen.sheets')}>
      {sheetNames.map((name) => (
        <CheckField
          key={name}
          label={name}
          value={sheets.includes(name)}
          onChange={(isOn) => toggle(name, isOn)}
        />
      ))}
    </Field>
  );
}

export function FormatChoices({ job }) {
  const { t } = useText();
  const { currentPeriod } = useHousehold();
  const { draft, preview } = job;
  const { mapping } = preview.isStale ? draft : preview;
  const currencies = preview.reading?.currencies ?? [];
  const optionsOf = (choice, answers) =>
    answers.map((value) => ({ value, label: answerLabel(choice, value, t) }));
  const propsOf = (choice) => ({
    label: t(`importScreen.${choice}`),
    value: mapping[choice],
    onChange: (value) => job.remap({ [choice]: value }),
  });
  const automatic = { value: null, label: t('importScreen.automatic') };
  const signs = ['positive', 'negative'].map((value) => ({
    value,
    label: t(`importScreen.signs.${value}`),
  }));

  return (
    <>
      <ChoiceField
        {...propsOf('order')}
        options={[automatic, ...optionsOf('order', DATE_ORDERS)]}
      />
      <ChoiceField
        {...propsOf('decimal')}
        options={[automatic, ...optionsOf('decimal', DECIMAL_MARKS)]}
      />
      <ChoiceField {...propsOf('payments')} options={[automatic, ...signs]} />
      {currencies.length > 1 && (
        <ChoiceField {...propsOf('currency')} options={optionsOf('currency', currencies)} />
      )}
      {mapping.firstYear && (
        <AnswerPicker
          {...propsOf('firstYear')}
          choice="firstYear"
          answers={recentYears(currentPeriod)}
        />
      )}
      {draft.table.kind === 'text' && (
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
