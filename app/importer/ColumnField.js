// A picker for one of the file's columns, each shown by number, header and a sample.
import { SelectField } from '@/components/fields/SelectField';
import { useText } from '@/context/text';

const NONE = 'none';
const HEADER_LENGTH = 40;
const SAMPLE_LENGTH = 20;

const shortened = (text, length) => (text.length > length ? `${text.slice(0, length)}…` : text);

export function columnLabel({ index, header, sample }, t) {
  const number = index + 1;
  const name = header
    ? `${number}. ${shortened(header, HEADER_LENGTH)}`
    : t('importScreen.columnNumber', { number });
  return sample ? `${name} (${shortened(sample, SAMPLE_LENGTH)})` : name;
}

export function ColumnField({
  label,
  noneLabel = 'importScreen.noColumn',
  columns,
  value,
  onChange,
}) {
  const { t } = useText();
  const options = columns.map((each) => ({
    value: String(each.index),
    label: columnLabel(each, t),
  }));
  return (
    <SelectField
      label={t(label)}
      options={[{ value: NONE, label: t(noneLabel) }, ...options]}
      value={String(value ?? NONE)}
      onChange={(chosen) => onChange(chosen === NONE ? null : Number(chosen))}
    />
  );
}
