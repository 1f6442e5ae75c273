// The page as a flat list: bills missing from recent months, and then those to come and those
// entered, or by date those to pay and those paid.
import { Button } from '@/components/Button';
import { PriceAndUse } from '@/components/PriceAndUse';
import { Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { oneTapPicks } from '@/core/month/overview';
import { changesIn } from '@/core/usage';
import { AwaitedRow } from './AwaitedRow';
import { DueRow } from './DueRow';
import { EnteredRow } from './EnteredRow';
import { FormulaDiffers } from './FormulaDiffers';
import { MonthRow } from './MonthRow';
import { useMonthActions } from './useMonthActions';

function EnterFixed({ period, rows, least, ...props }) {
  const text = useText();
  const { enterFixed } = useMonthActions();
  const picks = oneTapPicks(rows, useHousehold().today);
  if (picks.length < least) return null;
  const amount = text.money(sum(picks.map(({ charge }) => charge.amountMinor)));
  return (
    <Button
      label={text.t('month.enterFixed', { count: picks.length, amount })}
      onPress={() => enterFixed(period, picks)}
      {...props}
    />
  );
}

function MissingHeading({ period, rows, areSnapshotsRead }) {
  const text = useText();
  const unscored = rows.filter(({ isScored }) => areSnapshotsRead && !isScored);
  const names = text.list(unscored.map(({ category }) => text.name(category)));
  return (
    <Section title={text.t('month.missingFrom', { month: text.periodMonth(period) })}>
      {unscored.length > 0 && (
        <Hint variant="caption">
          {text.t(unscored.length < rows.length ? 'month.notScored' : 'month.noneScored', {
            names,
          })}
        </Hint>
      )}
      <EnterFixed period={period} rows={rows} least={2} kind="soft" testID="enter-missing-fixed" />
    </Section>
  );
}

function ClosedRow({ category, period }) {
  const text = useText();
  const { reopen } = useMonthActions();
  return (
    <MonthRow
      testID="month-closed"
      category={category}
      detail={text.period(period)}
      end={
        <Button
          kind="plain"
          small
          label={text.t('month.reopen')}
          onPress={() => reopen(category, period)}
        />
      }
    />
  );
}

/** A heading and its rows as lines of the page. A section with no rows is left out. */
const section = (key, heading, rows, draw) =>
  rows.length === 0
    ? []
    : [
        { key, element: heading },
        ...rows.map((row) => ({
          key: `${key} ${row.id ?? `${row.category.id} ${row.period}`}`,
          element: draw(row),
        })),
      ];

export function linesOf(
  { period, missing, toCome, entered, closed, payments, snapshots },
  usage,
  t,
) {
  const drawEntered = (row) => (
    <EnteredRow {...row} period={period} frozenMinor={snapshots?.[row.category.id]?.[period]} />
  );
  function drawDue(due) {
    const row = toCome.find(({ fixed, linesDiffer }) => linesDiffer && fixed[0] === due.charge);
    return <DueRow due={due}>{row && due.charge && <FormulaDiffers row={row} />}</DueRow>;
  }
  const enterFixed = <EnterFixed period={period} rows={toCome} least={1} testID="enter-fixed" />;
  const titled = (key, rows, draw, first) =>
    section(key, <Section title={t(key)}>{first}</Section>, rows, draw);

  const [open, done] = payments
    ? [
        [
          ...titled('pay.toPay', payments.toPay, drawDue, enterFixed),
          ...(payments.toPay.length > 0 ? [] : [{ key: 'enterFixed', element: enterFixed }]),
          ...titled('pay.afterPayday', payments.afterPayday, drawDue),
        ],
        titled('pay.paid', payments.paid, (row) => (row.charge ? drawDue(row) : drawEntered(row))),
      ]
    : [
        titled('month.toCome', toCome, (row) => <AwaitedRow row={row} />, enterFixed),
        titled('month.entered', entered, drawEntered),
      ];
  return [
    ...missing.flatMap((month) =>
      section(
        month.period,
        <MissingHeading {...month} areSnapshotsRead={snapshots !== undefined} />,
        month.rows,
        (row) => <AwaitedRow row={row} isMissing />,
      ),
    ),
    ...open,
    ...done,
    ...changesIn(entered, usage, period).map((each) => ({
      key: `why ${each.category.id}`,
      element: <PriceAndUse {...each} />,
    })),
    ...titled('month.closed', closed, (row) => <ClosedRow {...row} />),
  ];
}
