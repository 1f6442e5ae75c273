// Under a row of entered `bills`: the question that one of them raises, or else what sets them apart.
import { BillMarks } from '@/components/BillMarks';
import { BillQuestion } from '@/components/BillQuestion';
import { useHousehold } from '@/context/household';
import { isOneOff } from '@/core/plan/ledger';
import { isAboutBill, questionFor } from '@/core/questions';

export function BillRemarks({ plan, period, bills }) {
  const question = questionFor(plan, useHousehold().forecast.calendar);
  if (bills.some((bill) => isAboutBill(question, bill))) {
    return <BillQuestion question={question} isQuiet />;
  }
  return <BillMarks {...{ plan, period }} role={bills.find(isOneOff)?.role ?? 'usual'} />;
}
