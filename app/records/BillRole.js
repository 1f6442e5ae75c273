// What a bill is to its category: which line it pays, or which kind of one-off it is.
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField, Choices } from '@/components/fields/ChoiceField';
import { Hint } from '@/components/Text';
import { useText } from '@/context/text';
import { awaitedIn, chargePaidBy } from '@/core/plan/due';
import { chargeFigures, namedFigure } from '@/text/plan';

const ONE_OFF_ROLES = ['extra', 'inPlace'];

/** Only where the month awaits several lines. The likeliest is shown until the user picks one. */
export function PaidLine({ form: { plan, values, role, amountMinor, set } }) {
  const text = useText();
  if (plan?.kind !== 'fixed' || role === 'extra') return null;
  const { period, note, lineId } = values;
  const awaited = awaitedIn(plan, period);
  const lines = [...new Map(awaited.map((charge) => [charge.line, charge])).values()];
  if (lines.length < 2) return null;
  const likeliest =
    amountMinor !== undefined && chargePaidBy(plan, period, { amountMinor, note, lineId });
  return (
    <ChoiceField
      label={text.t('editor.pays')}
      options={chargeFigures(lines, text, text.money).map(({ line, figure }) => ({
        value: line.id,
        label: namedFigure(line, figure, text),
      }))}
      value={likeliest ? likeliest.line.id : lineId}
      onChange={set('lineId')}
    />
  );
}

export function OneOff({ form: { values, role, set } }) {
  const { t } = useText();
  return (
    <>
      <CheckField
        label={t('editor.oneOff')}
        hint={t('editor.oneOffHint')}
        value={values.isOneOff}
        onChange={set('isOneOff')}
      />
      {values.isOneOff && (
        <Choices
          label={t('editor.oneOffKind')}
          options={ONE_OFF_ROLES.map((value) => ({ value, label: t(`editor.roles.${value}`) }))}
          value={role}
          onChange={set('oneOffRole')}
        />
      )}
      {role === 'newPrice' && <Hint>{t('editor.isNewPrice')}</Hint>}
    </>
  );
}
