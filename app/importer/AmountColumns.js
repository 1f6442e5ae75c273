// The amount column, or with no category column, each amount column and its category.
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CategoryField } from '@/components/fields/CategoryField';
import { TextField } from '@/components/fields/TextField';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { nameKey } from '@/core/names';
import { NEW_CATEGORY } from '@/hooks/useBillForm';
import { ColumnField } from './ColumnField';

const UNMAPPED = { column: null, category: '' };

function CategoryOfColumn({ name, onChange }) {
  const { categories, categoriesById } = useHousehold();
  const text = useText();
  // "Su" is on the way to "Sulama", so the field must not vanish when a name matches.
  const [isTyping, setIsTyping] = useState(false);
  const existing = !isTyping && categories.find((each) => nameKey(each.name) === nameKey(name));

  function choose(id) {
    setIsTyping(false);
    onChange(id === NEW_CATEGORY ? '' : text.name(categoriesById.get(id)));
  }
  function type(typed) {
    setIsTyping(true);
    onChange(typed);
  }

  return (
    <>
      <CategoryField
        label={text.t('importScreen.amountCategory')}
        value={existing ? existing.id : NEW_CATEGORY}
        onChange={choose}
      />
      {!existing && (
        <TextField label={text.t('editor.newCategoryName')} value={name} onChange={type} />
      )}
    </>
  );
}

export function AmountColumns({ columns, mapping, onChange }) {
  const { t } = useText();
  const amounts = mapping.amounts.length > 0 ? mapping.amounts : [UNMAPPED];
  const headerOf = (column) => columns.find(({ index }) => index === column)?.header ?? '';
  const replace = (at, ...entries) =>
    onChange({ amounts: amounts.flatMap((entry, index) => (index === at ? entries : entry)) });

  // The category follows the header until the user has chosen one.
  function moveTo(at, column) {
    const { category, isChosen } = amounts[at];
    replace(at, { column, isChosen, category: isChosen ? category : headerOf(column) });
  }

  const columnField = (at) => (
    <ColumnField
      label="importScreen.amountColumn"
      columns={columns}
      value={amounts[at].column}
      onChange={(column) => moveTo(at, column)}
    />
  );

  if (mapping.category !== null) return columnField(0);
  return (
    <>
      {amounts.map((entry, at) => (
        <Card key={at} ground="ground">
          {columnField(at)}
          <CategoryOfColumn
            name={entry.category ?? ''}
            onChange={(category) => replace(at, { ...entry, category, isChosen: true })}
          />
          {amounts.length > 1 && (
            <Button
              kind="plain"
              small
              label={t('importScreen.removeAmountColumn')}
              onPress={() => replace(at)}
            />
          )}
        </Card>
      ))}
      <Button
        kind="soft"
        small
        icon="add"
        label={t('importScreen.addAmountColumn')}
        onPress={() => onChange({ amounts: [...amounts, UNMAPPED] })}
      />
    </>
  );
}
