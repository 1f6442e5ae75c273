// Every sheet, column of figures and row that is not imported, with its reason.
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { Section } from '@/components/Screen';
import { Hint, Text } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useText } from '@/context/text';
import { errorText, placeText, reasonText } from '@/text/importReport';
import { INCLUDABLE } from '@/transfer/import';
import { MoreList } from './MoreList';

const FIRST_PARTS = 12;
const FIRST_ERRORS = 5;
const FIRST_ROWS = 20;

export function RowProblem({ error, tone = 'danger' }) {
  const text = useText();
  return (
    <Text variant="small" tone={tone} testID="row-problem">
      {errorText(error, text)}
    </Text>
  );
}

/** What brings a sheet or a column in after all, or null where nothing can. */
function inclusionOf({ kind, name, column }, job) {
  if (kind === 'sheet') return () => job.layOut({ sheets: [...job.draft.table.sheets, name] });
  return column === undefined || job.preview.reading.hasCategory
    ? null
    : () => job.giveJob(column, 'bill');
}

function Part({ part, job }) {
  const text = useText();
  const include = inclusionOf(part, job);
  const place = placeText(part, text);
  return (
    <View style={layout.row} testID="left-out">
      <View style={layout.fill}>
        <Text variant="label">{place}</Text>
        <Hint>{reasonText(part, text)}</Hint>
      </View>
      {include && (
        <Button
          kind="plain"
          small
          label={text.t('importScreen.include')}
          aria-label={`${text.t('importScreen.include')}: ${place}`}
          onPress={include}
        />
      )}
    </View>
  );
}

function Rows({ rows, job }) {
  const text = useText();
  const [{ reason }] = rows;
  const include = () => job.choose({ included: [...(job.draft.choices.included ?? []), reason] });
  const count = text.t('importScreen.rows', { count: rows.length });
  return (
    <Disclosure
      icon="remove-circle-outline"
      iconColor="muted"
      label={reasonText(rows[0], text)}
      detail={count}
      testID="left-out"
    >
      {INCLUDABLE.includes(reason) && (
        <Button kind="soft" small label={text.t('importScreen.includeRows')} onPress={include} />
      )}
      <MoreList items={rows} first={FIRST_ROWS}>
        {(row, at) => <Hint key={at}>{`${placeText(row, text)}: ${row.value}`}</Hint>}
      </MoreList>
    </Disclosure>
  );
}

export function LeftOut({ job }) {
  const { t } = useText();
  const { reading, errors, groups } = job.preview;
  const parts = reading.leftOut.filter(({ kind }) => kind !== 'row');
  const rows = reading.leftOut.filter(({ kind }) => kind === 'row');
  const reasons = [...new Set(rows.map(({ reason }) => reason))];
  const unticked = groups.filter(({ name }) => name === null);
  if (reading.leftOut.length + errors.length + unticked.length === 0) return null;

  return (
    <Section title={t('importScreen.leftOut')}>
      <MoreList items={errors} first={FIRST_ERRORS}>
        {(error, at) => <RowProblem key={at} error={error} />}
      </MoreList>
      <MoreList items={parts} first={FIRST_PARTS}>
        {(part, at) => <Part key={at} part={part} job={job} />}
      </MoreList>
      {reasons.map((reason) => (
        <Rows key={reason} job={job} rows={rows.filter((row) => row.reason === reason)} />
      ))}
      {unticked.length > 0 && (
        <Hint>{t('importScreen.untickedCount', { count: unticked.length })}</Hint>
      )}
    </Section>
  );
}
