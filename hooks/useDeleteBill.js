// Deleting a bill, with a toast that can put that very bill back.
import { useCallback } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { deleteBill, restoreBill } from '@/storage/bills';
import { useAttempt } from './useAction';
import { useToasts } from './useToasts';

export function useDeleteBill() {
  const { write } = useDatabase();
  const { categoriesById } = useHousehold();
  const attempt = useAttempt();
  const toasts = useToasts();
  const text = useText();

  return useCallback(
    async (id) => {
      const bill = await write(deleteBill, id);
      const message = text.t('records.deleted', {
        name: text.name(categoriesById.get(bill.categoryId)),
        period: text.shortPeriod(bill.period),
        amount: text.money(bill.amountMinor),
      });
      const undo = () => attempt(() => write(restoreBill, bill));
      toasts.offerUndo(message, { label: text.t('records.undo'), onPress: undo });
    },
    [write, categoriesById, attempt, toasts, text],
  );
}
