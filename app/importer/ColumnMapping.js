// Which column holds what.
import { useMemo, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { Section } from '@/components/Screen';
import { colors } from '@/constants/theme';
import { useText } from '@/context/text';
import { columnsOf } from '@/transfer/import';

const NONE = 'none';
const SAMPLE_LENGTH = 24;
const UNMAPPED_AMOUNT = { column: null, category: '' };

function ColumnField({ label, noneLabel = 'importer.noColumn', columns, value, onChange }) {
  const { t } = useText();
  const options = columns.map(({ index, header, sample }) => {
    const name = header || t('importer.columnNumber', { number: index + 1 });
    return {
      value: String(index),
      label: sample ? `${name} (${sample.slice(0, SAMPLE_LENGTH)})` : name,
    };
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

function AmountColumns({ columns, mapping, onChange }) {
  const { t } = useText();
  const amounts = mapping.amounts.length > 0 ? mapping.amounts : [UNMAPPED_AMOUNT];
  const replace = (at, ...entries) =>
    onChange({ amounts: amounts.flatMap((entry, index) => (index === at ? entries : entry)) });
  const columnField = (at) => (
    <ColumnField
      label="importer.amountColumn"
      columns={columns}
      value={amounts[at].column}
      onChange={(column) =>
        replace(at, {
          column,
          category: columns.find(({ index }) => index === column)?.header ?? '',
        })
      }
    />
  );

  if (mapping.category !== null) return columnField(0);
  return (
    <>
      {amounts.map((entry, at) => (
        <Card key={at} ground={colors.ground} testID="amount-column">
          {columnField(at)}
          <TextField
            label={t('importer.amountCategory')}
            value={entry.category ?? ''}
            onChange={(category) => replace(at, { ...entry, category })}
          />
          {amounts.length > 1 && (
            <Button
              kind="plain"
              small
              label={t('importer.removeAmountColumn')}
              onPress={() => replace(at)}
            />
          )}
        </Card>
      ))}
      <Button
        kind="soft"
        small
        icon="add"
        label={t('importer.addAmountColumn')}
        onPress={() => onChange({ amounts: [...amounts, UNMAPPED_AMOUNT] })}
      />
    </>
  );
}

export function ColumnMapping({ table, mapping, onChange }) {
  const { t } = useText();
  const columns = useMemo(() => columnsOf(table, mapping), [table, mapping]);
  // The choice only matters while no month column is mapped; after that, the mapping tells.
  const [wantsTwoColumns, setWantsTwoColumns] = useState(false);
  const inTwoColumns =
    mapping.date === null && (wantsTwoColumns || (mapping.year ?? mapping.month) !== null);

  function setMonthLayout(twoColumns) {
    setWantsTwoColumns(twoColumns);
    onChange(twoColumns ? { date: null } : { year: null, month: null });
  }

  const field = (name) => (
    <ColumnField
      label={`importer.${name}Column`}
      columns={columns}
      value={mapping[name]}
      onChange={(column) => onChange({ [name]: column })}
    />
  );

  return (
    <Section title={t('importer.columns')}>
      <CheckField
        label={t('importer.hasHeader')}
        value={mapping.hasHeader}
        onChange={(hasHeader) => onChange({ hasHeader })}
      />
      <ChoiceField
        label={t('importer.monthLayout')}
        options={[
          { value: false, label: t('importer.oneDate') },
          { value: true, label: t('importer.yearAndMonth') },
        ]}
        value={inTwoColumns}
        onChange={setMonthLayout}
      />
      {inTwoColumns && field('year')}
      {field(inTwoColumns ? 'month' : 'date')}
      <ColumnField
        label="importer.categoryColumn"
        noneLabel="importer.noCategoryColumn"
        columns={columns}
        value={mapping.category}
        onChange={(category) => onChange({ category, amounts: mapping.amounts.slice(0, 1) })}
      />
      <AmountColumns columns={columns} mapping={mapping} onChange={onChange} />
      {field('note')}
    </Section>
  );
}
