// Exports all bills, or one year's, as a file to share.
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SelectField } from '@/components/fields/SelectField';
import { Screen } from '@/components/Screen';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { billedYears } from '@/core/analytics';
import { useAction } from '@/hooks/useAction';
import { EXPORT_FORMATS, exportBills } from '@/transfer/export';
import { NoBillsYet } from '../NoBillsYet';

const FORMAT_OPTIONS = EXPORT_FORMATS.map((format) => ({
  value: format,
  label: format.toUpperCase(),
}));
const ALL = 'all';

export function ExportScreen() {
  const { profile, categories } = useHousehold();
  const database = useDatabase();
  const text = useText();
  const exporting = useAction('exportScreen.failed');
  const [format, setFormat] = useState(EXPORT_FORMATS[0]);
  const [range, setRange] = useState(ALL);
  const years = billedYears(categories);
  const year = years.find((each) => String(each) === range) ?? null;

  const rangeOptions = [
    { value: ALL, label: text.t('exportScreen.allYears') },
    ...years.map(String).map((each) => ({ value: each, label: each })),
  ];
  const share = () =>
    exporting.run(() => exportBills(database, { profile, format, year }, text.plain));

  return (
    <Screen title={text.t('exportScreen.title')} back>
      {years.length === 0 ? (
        <NoBillsYet icon="share-outline" title={text.t('exportScreen.empty')} />
      ) : (
        <>
          <ChoiceField
            label={text.t('exportScreen.format')}
            options={FORMAT_OPTIONS}
            value={format}
            onChange={setFormat}
          />
          <SelectField
            label={text.t('exportScreen.range')}
            options={rangeOptions}
            value={String(year ?? ALL)}
            onChange={setRange}
          />
          <Button
            icon="share-outline"
            label={text.t('exportScreen.run')}
            busy={exporting.busy}
            onPress={share}
          />
        </>
      )}
    </Screen>
  );
}
