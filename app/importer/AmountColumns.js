// The amount column, or with no category column, a tick for each column that holds a bill.
import { CheckField } from '@/components/fields/CheckField';
import { Field } from '@/components/fields/Field';
import { useText } from '@/context/text';
import { nameInHeader, usedColumns } from '@/transfer/import';
import { ColumnField, columnLabel } from './ColumnField';
import { MoreList } from './MoreList';

const FIRST_SHOWN = 20;

export function AmountColumns({ columns, mapping, onChange }) {
  const { t } = useText();
  const { amounts } = mapping;
  const amountIn = (column) => ({ column, category: nameInHeader(columns[column].header) });

  if (mapping.category !== null) {
    return (
      <ColumnField
        label="importScreen.amountColumn"
        columns={columns}
        value={amounts[0]?.column}
        onChange={(column) => onChange({ amounts: column === null ? [] : [amountIn(column)] })}
      />
    );
  }

  const isTicked = (index) => amounts.some(({ column }) => column === index);
  function toggle(index, isOn) {
    const others = amounts.filter(({ column }) => column !== index);
    onChange({ amounts: isOn ? [...others, amountIn(index)] : others });
  }
  const used = usedColumns(mapping);
  const free = columns.filter(({ index }) => isTicked(index) || !used.includes(index));
  return (
    <Field label={t('importScreen.amountColumns')}>
      <MoreList items={free} first={FIRST_SHOWN}>
        {(column) => (
          <CheckField
            key={column.index}
            label={columnLabel(column, t)}
            value={isTicked(column.index)}
            onChange={(isOn) => toggle(column.index, isOn)}
          />
        )}
      </MoreList>
    </Field>
  );
}
