// Deleting a bill, with a toast that can put that very bill back.
import { useCallback } from 'react';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { deleteBill, restoreBill } from '@/storage/bills';
import { useAttempt } from './useAction';
import { useToasts } from './useToasts';

export function useDeleteBill() {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const toasts = useToasts();
  const text = useText();

  return useCallback(
    async (id, category) => {
      const bill = await write(deleteBill, id);
      const message = text.t('records.deleted', {
        name: text.name(category),
        period: text.shortPeriod(bill.period),
        amount: text.money(bill.amountMinor),
      });
      const undo = () => attempt(() => write(restoreBill, bill));
      toasts.offerUndo(message, { label: text.t('records.undo'), onPress: undo });
    },
    [write, attempt, toasts, text],
  );
}
