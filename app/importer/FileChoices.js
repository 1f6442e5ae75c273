// Choices about the file as a whole: its sheet, its encoding and how it writes dates and amounts.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SelectField } from '@/components/fields/SelectField';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { ENCODINGS } from '@/transfer/import';

const encodingChoice = (job, t) => ({
  label: t('importScreen.encoding'),
  options: ENCODINGS.map((value) => ({ value, label: t(`importScreen.encodings.${value}`) })),
  value: job.source.options.encoding ?? ENCODINGS[0],
  onChange: (encoding) => job.reopen({ encoding }),
});

const mappingChoice = (name, labels) => (job, t) => ({
  label: t(`importScreen.${name}`),
  options: [[null, 'automatic'], ...labels].map(([value, key]) => ({
    value,
    label: t(`importScreen.${key}`),
  })),
  value: job.source.mapping[name],
  onChange: (value) => job.remap({ [name]: value }),
});

const orderChoice = mappingChoice('order', [
  ['dmy', 'dayFirst'],
  ['mdy', 'monthFirst'],
]);
const decimalChoice = mappingChoice('decimal', [
  ['.', 'dot'],
  [',', 'comma'],
]);

const CHOICE_BY_REFUSAL = {
  'importing.encoding': encodingChoice,
  'importing.askOrder': orderChoice,
  'importing.askDecimal': decimalChoice,
};

export const isQuestion = (problem) => problem?.code in CHOICE_BY_REFUSAL;

/** The answers to a problem that one tap settles. */
export function Answers({ job, problem }) {
  const { t } = useText();
  const { options, value, onChange } = CHOICE_BY_REFUSAL[problem.code](job, t);
  return (
    <View style={layout.row}>
      {options
        .filter((option) => option.value !== value)
        .map((option) => (
          <Button
            key={option.value}
            small
            label={option.label}
            style={layout.fill}
            onPress={() => onChange(option.value)}
          />
        ))}
    </View>
  );
}

export function SheetChoice({ job }) {
  const { t } = useText();
  const { table, options, sheetNames = table?.sheetNames } = job.source;
  if (!(sheetNames?.length > 1)) return null;
  return (
    <SelectField
      label={t('importScreen.sheet')}
      options={sheetNames.map((name) => ({ value: name, label: name }))}
      value={table?.sheet ?? options.sheet}
      onChange={(sheet) => job.reopen({ sheet })}
    />
  );
}

export function FormatChoices({ job }) {
  const { t } = useText();
  return (
    <Disclosure label={t('importScreen.formats')}>
      <View style={layout.stack}>
        {job.source.table.kind === 'text' && <ChoiceField {...encodingChoice(job, t)} />}
        <ChoiceField {...orderChoice(job, t)} />
        <ChoiceField {...decimalChoice(job, t)} />
      </View>
    </Disclosure>
  );
}
