// Deleting a bill, with a toast that can put that very bill back.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { useUndoable } from '@/hooks/useUndoable';
import { deleteBill } from '@/storage/bills';

export function useDeleteBill() {
  const { categoriesById } = useHousehold();
  const writeUndoably = useUndoable();
  const text = useText();
  const receiptFor = (bill) =>
    text.t('records.deleted', {
      name: text.name(categoriesById.get(bill.categoryId)),
      period: text.shortPeriod(bill.period),
      amount: text.money(bill.amountMinor),
    });
  return (id) => writeUndoably(receiptFor, deleteBill, id);
}
