// A picker for one of the file's columns, each shown by number, header and a sample.
import { SelectField } from '@/components/fields/SelectField';
import { useText } from '@/context/text';

const NONE = 'none';
const SAMPLE_LENGTH = 20;

const shortened = (sample) =>
  sample.length > SAMPLE_LENGTH ? `${sample.slice(0, SAMPLE_LENGTH)}…` : sample;

export function ColumnField({
  label,
  noneLabel = 'importScreen.noColumn',
  columns,
  value,
  onChange,
}) {
  const { t } = useText();
  const options = columns.map(({ index, header, sample }) => {
    const number = index + 1;
    const name = header ? `${number}. ${header}` : t('importScreen.columnNumber', { number });
    return { value: String(index), label: sample ? `${name} (${shortened(sample)})` : name };
  });
  return (
    <SelectField
      label={t(label)}
      options={[{ value: NONE, label: t(noneLabel) }, ...options]}
      value={String(value ?? NONE)}
      onChange={(chosen) => onChange(chosen === NONE ? null : Number(chosen))}
    />
  );
}
