// Exports all bills, or one year's, as a file to share.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SelectField } from '@/components/fields/SelectField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { Stage } from '@/components/Stage';
import { useText } from '@/context/text';
import { billedYears } from '@/core/analytics';
import { MAX_PDF_BILLS } from '@/core/limits';
import { useSharing } from './useSharing';
import { countBills } from '@/storage/exports';
import { EXPORT_FORMATS, exportBills, givesTotalsOnly } from '@/transfer/export';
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
  const exporting = useSharing();
  const [format, setFormat] = useState(EXPORT_FORMATS[0]);
  const [range, setRange] = useState(ALL);
  const years = billedYears(categories);
  const year = years.find((each) => String(each) === range) ?? null;
  const { data: count } = useQuery({
    queryKey: ['billsToExport', profile.id, year],
    queryFn: () => database.read(countBills, profile.id, year),
    placeholderData: keepPreviousData,
  });

  const rangeOptions = [
    { value: ALL, label: text.t('exportScreen.allYears') },
    ...years.map(String).map((each) => ({ value: each, label: each })),
  ];
  const share = () =>
    exporting.share((onStage) =>
      exportBills(database, { profile, format, year }, text.plain, onStage),
    );

  return (
    <Screen title={text.t('exportScreen.title')} subtitle={text.name(profile)} back>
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
          {givesTotalsOnly(format, count) ? (
            <Notice
              kind="caution"
              message={text.t('exportScreen.totalsOnly', { limit: MAX_PDF_BILLS })}
            />
          ) : (
            <Hint>{count ? text.t('exportScreen.count', { count }) : ' '}</Hint>
          )}
          <Button
            icon="share-outline"
            label={text.t('exportScreen.run')}
            busy={exporting.busy}
            onPress={share}
          />
          <Stage stage={exporting.stage} />
        </>
      )}
    </Screen>
  );
}
