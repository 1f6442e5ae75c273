// Deleting a bill, with a toast that can put that very bill back.
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { deleteBill, restoreBill } from '@/storage/bills';
import { useOfferUndo } from '@/hooks/useOfferUndo';

export function useDeleteBill() {
  const { write } = useDatabase();
  const { categoriesById } = useHousehold();
  const offerUndo = useOfferUndo();
  const text = useText();

  return async (id) => {
    const bill = await write(deleteBill, id);
    const message = text.t('records.deleted', {
      name: text.name(categoriesById.get(bill.categoryId)),
      period: text.shortPeriod(bill.period),
      amount: text.money(bill.amountMinor),
    });
    offerUndo(message, restoreBill, bill);
  };
}
