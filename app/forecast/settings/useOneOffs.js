// A category's one-off bills, newest first and a few at a time, and taking a mark off.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { setOneOff } from '@/storage/bills';
import { readOneOffs } from '@/storage/oneOffs';
import { useAttempt } from '@/hooks/useAction';
import { useOfferUndo } from '@/hooks/useOfferUndo';

const AT_A_TIME = 10;

export function useOneOffs({ id }) {
  const { read, write } = useDatabase();
  const { t } = useText();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const [count, setCount] = useState(AT_A_TIME);
  const { data = [] } = useQuery({
    queryKey: ['oneOffs', id, count],
    queryFn: () => read(readOneOffs, id, count + 1),
    placeholderData: keepPreviousData,
  });

  return {
    bills: data.slice(0, count),
    showMore: data.length > count ? () => setCount(count + AT_A_TIME) : null,
    unmark: (bill) =>
      attempt(async () => {
        await write(setOneOff, bill.id, false);
        offerUndo(t('billSettings.oneOffRemoved'), setOneOff, bill.id, true);
      }),
  };
}
