// Which column holds what.
import { useState } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { useText } from '@/context/text';
import { AmountColumns } from './AmountColumns';
import { ColumnField } from './ColumnField';

const RARER_ROLES = ['direction', 'moneyIn', 'currencyColumn', 'oneOff'];

export function ColumnMapping({ job }) {
  const { t } = useText();
  const { table, mapping } = job.draft;
  const { columns } = table;
  const [chosenLayout, setChosenLayout] = useState(false);
  const inTwoColumns =
    mapping.date === null && (chosenLayout || (mapping.year ?? mapping.month) !== null);
  // What the other layout had, for when the user switches back.
  const [otherMonth, setOtherMonth] = useState({ date: null, end: null, year: null, month: null });
  const [otherAmounts, setOtherAmounts] = useState([]);

  function setMonthLayout(twoColumns) {
    if (twoColumns === inTwoColumns) return;
    const { date, end, year, month } = mapping;
    setChosenLayout(twoColumns);
    setOtherMonth({ date, end, year, month });
    job.remap(otherMonth);
  }

  const amountsBut = (taken) => mapping.amounts.filter(({ column }) => column !== taken);

  function setCategoryColumn(category) {
    const all = [...amountsBut(category), ...otherAmounts];
    const kept = category === null ? all.length : 1;
    setOtherAmounts(all.slice(kept));
    job.remap({ category, amounts: all.slice(0, kept) });
  }

  const field = (role) => (
    <ColumnField
      key={role}
      label={`importScreen.roles.${role}`}
      columns={columns}
      value={mapping[role]}
      onChange={(column) => job.remap({ [role]: column, amounts: amountsBut(column) })}
    />
  );

  return (
    <>
      <CheckField
        label={t('importScreen.hasHeader')}
        value={table.hasHeader}
        onChange={(hasHeader) => job.layOut({ hasHeader })}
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
      {(inTwoColumns ? ['year', 'month'] : ['date', 'end']).map(field)}
      <ColumnField
        label="importScreen.roles.category"
        noneLabel="importScreen.noCategoryColumn"
        columns={columns}
        value={mapping.category}
        onChange={setCategoryColumn}
      />
      <AmountColumns columns={columns} mapping={mapping} onChange={job.remap} />
      {field('note')}
      <Disclosure label={t('importScreen.moreColumns')}>{RARER_ROLES.map(field)}</Disclosure>
    </>
  );
}
