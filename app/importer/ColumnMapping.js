// Which column holds what.
import { useMemo, useState } from 'react';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { Section } from '@/components/Screen';
import { useText } from '@/context/text';
import { columnsOf } from '@/transfer/import';
import { AmountColumns } from './AmountColumns';
import { ColumnField } from './ColumnField';

export function ColumnMapping({ table, mapping, onChange }) {
  const { t } = useText();
  // This scans every row, and only the header choice changes its answer.
  const { hasHeader } = mapping;
  const columns = useMemo(() => columnsOf(table, { hasHeader }), [table, hasHeader]);
  const [inTwoColumns, setInTwoColumns] = useState(
    mapping.date === null && (mapping.year ?? mapping.month) !== null,
  );
  // What the other layout had, for when the user switches back.
  const [otherMonth, setOtherMonth] = useState({ date: null, year: null, month: null });
  const [otherAmounts, setOtherAmounts] = useState([]);

  function setMonthLayout(twoColumns) {
    if (twoColumns === inTwoColumns) return;
    setInTwoColumns(twoColumns);
    setOtherMonth({ date: mapping.date, year: mapping.year, month: mapping.month });
    onChange(otherMonth);
  }

  function setCategoryColumn(category) {
    const all = [...mapping.amounts, ...otherAmounts];
    const kept = category === null ? all.length : 1;
    setOtherAmounts(all.slice(kept));
    onChange({ category, amounts: all.slice(0, kept) });
  }

  const field = (name) => (
    <ColumnField
      label={`importScreen.${name}Column`}
      columns={columns}
      value={mapping[name]}
      onChange={(column) => onChange({ [name]: column })}
    />
  );

  return (
    <Section title={t('importScreen.columns')}>
      <CheckField
        label={t('importScreen.hasHeader')}
        value={hasHeader}
        onChange={(checked) => onChange({ hasHeader: checked })}
      />
      <ChoiceField
        label={t('importScreen.monthLayout')}
        options={[
          { value: false, label: t('importScreen.oneDate') },
          { value: true, label: t('importScreen.yearAndMonth') },
        ]}
        value={inTwoColumns}
        onChange={setMonthLayout}
      />
      {inTwoColumns && field('year')}
      {field(inTwoColumns ? 'month' : 'date')}
      <ColumnField
        label="importScreen.categoryColumn"
        noneLabel="importScreen.noCategoryColumn"
        columns={columns}
        value={mapping.category}
        onChange={setCategoryColumn}
      />
      <AmountColumns columns={columns} mapping={mapping} onChange={onChange} />
      {field('note')}
    </Section>
  );
}
