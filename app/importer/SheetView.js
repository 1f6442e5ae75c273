// Pointing at the sheet: a column's job, the table's first row, its direction, year and sheets.
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Choices } from '@/components/fields/ChoiceField';
import { Field } from '@/components/fields/Field';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { holderOfName } from '@/core/names';
import { placeText } from '@/text/importReport';
import { excerpt, labelKey } from '@/transfer/import';
import { CellGrid } from './CellGrid';
import { YearPicker } from './FormatChoices';

export function SheetChoices({ job, onShow }) {
  const { t } = useText();
  const { sheetNames, sheets } = job.draft.table;
  if (sheetNames.length < 2) return null;

  function toggle(name) {
    const chosen = sheets.includes(name)
      ? sheets.filter((each) => each !== name)
      : [...sheets, name];
    if (chosen.length === 0) return;
    onShow(name);
    // Another sheet may start elsewhere.
    job.layOut({ sheets: chosen, startRow: undefined, isAcross: undefined });
  }
  return (
    <Field label={t('importScreen.sheets')}>
      <View style={layout.wrap}>
        {sheetNames.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            icon={sheets.includes(name) ? 'checkbox' : 'square-outline'}
            label={name}
            selected={sheets.includes(name)}
            disabled={job.isBusy}
            testID="import-sheet"
            onPress={() => toggle(name)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Returns the function that says what a column of the plain table is used as. */
function useJobName({ reading, groups }) {
  const text = useText();
  const { categories } = useHousehold();
  return (column) => {
    const label = !reading.hasCategory && reading.labels[column];
    const group = label && groups.find(({ key }) => key === labelKey(label));
    if (group?.name === null) return { job: 'skip', name: text.t('importScreen.jobs.skip') };
    const job = reading.jobs[column];
    const isNamed = group && !(group.unnamedColumn >= 0 && group.name === group.label);
    const category = isNamed && (holderOfName(group.name, categories) ?? group);
    return { job, name: category ? text.name(category) : text.t(`importScreen.jobs.${job}`) };
  };
}

export function SheetView({ job, sheetName, chosen, onChoose }) {
  const text = useText();
  const { t } = text;
  const { table, reading } = job.preview;
  const jobOf = useJobName(job.preview);
  const name = table.sheets.includes(sheetName) ? sheetName : table.sheets[0];
  const { rows } = job.draft.book.sheets.find((sheet) => sheet.name === name);
  const contexts = table.contexts.filter(({ sheet = name }) => sheet === name);
  const isAcross = contexts[0]?.isAcross ?? job.draft.layout.isAcross ?? false;
  const startRow = contexts[0]?.startRow ?? job.draft.layout.startRow ?? rows[0].number;
  const year = reading.asked.firstYear;

  /** What is shown over a column of the sheet, or with months across, beside a row. */
  function headOf(place) {
    const context = contexts.find(
      (each) => Boolean(each.isAcross) === isAcross && each.places.includes(place),
    );
    const column = context?.places.indexOf(place);
    if (!(column in table.headers)) return null;
    const where = {
      kind: 'column',
      name: excerpt(table.headers[column]),
      number: isAcross ? place : place + 1,
      isAcross,
    };
    const title = placeText(where, text);
    const isChosen = chosen?.column === column;
    return {
      ...jobOf(column),
      title,
      isChosen,
      onPress: () => onChoose(isChosen ? null : { table, column, title }),
    };
  }

  return (
    <View style={layout.close} testID="import-sheet-view">
      <Hint>
        {table.sheets.length > 1 && `${placeText({ kind: 'sheet', name }, text)}. `}
        {t(isAcross ? 'importScreen.tapRow' : 'importScreen.tapColumn')}
      </Hint>
      <CellGrid
        key={name}
        {...{ rows, startRow, isAcross, headOf }}
        onStartAt={(number) => job.layOut({ startRow: number })}
      />
      <Hint>{t('importScreen.startsIn', { row: startRow })}</Hint>
      <Choices
        label={t('importScreen.direction')}
        options={[false, true].map((value) => ({
          value,
          label: t(`importScreen.${value ? 'across' : 'down'}`),
        }))}
        value={isAcross}
        onChange={(value) => job.layOut({ isAcross: value })}
      />
      {year?.answer && (
        <YearPicker
          label={t('importScreen.firstYear')}
          years={year.answers}
          value={year.answer}
          onChange={(firstYear) => job.choose({ firstYear })}
        />
      )}
    </View>
  );
}
