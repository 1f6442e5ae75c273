// Storing the editor's bills, and what is said and asked once one is stored.
import { useRef, useState } from 'react';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { latestBilled } from '@/core/plan/ledger';
import { patchToResume } from '@/core/plan/patches';
import { isAboutBill, questionFor } from '@/core/questions';
import { confirm } from '@/device/confirm';
import { useAttempt } from '@/hooks/useAction';
import { saveBill } from '@/storage/bills';
import { changePlan } from '@/storage/plans';
import { unpaidText } from '@/text/month';
import { rhythmText } from '@/text/plan';
import { resultSentence } from '@/text/trust';

/** `edited` is the bill that the editor opened on. `onCategoryMade(name, id)` follows a queued bill. */
export function useBillSaving(edited, onCategoryMade) {
  const { profile, categoriesById } = useHousehold();
  const { write } = useDatabase();
  const attempt = useAttempt();
  const text = useText();
  const offeredIds = useRef(new Set());
  // The bills handed to `queue`, each `{ draft, state }`, and what `store` gave once it is stored.
  const [queued, setQueued] = useState([]);
  const lastWrite = useRef(Promise.resolve());
  const failed = useRef(new Set());
  // Several queued bills can name one new category, which the first to be stored makes.
  const madeIds = useRef(new Map());

  const describe = ({ categoryId, newCategoryName, period, amountMinor }) => ({
    amount: text.money(amountMinor),
    name: newCategoryName?.trim() ?? text.name(categoriesById.get(categoryId)),
    period: text.period(period),
  });

  async function offerToResume({ category, months }, period) {
    const isNewest = period === latestBilled(category) && category.id !== edited?.categoryId;
    if (category.kind !== 'stopped' || !isNewest || offeredIds.current.has(category.id)) return;
    offeredIds.current.add(category.id);
    const rhythm = rhythmText(months, text);
    const accepted = await confirm({
      title: text.t('editor.resumeTitle', { name: text.name(category) }),
      body: text.t('editor.resumeBody', { rhythm }),
      accept: text.t('editor.resume'),
      decline: text.t('editor.keepStopped'),
      destructive: false,
    });
    if (accepted) await attempt(() => write(changePlan, category.id, patchToResume));
  }

  /** Returns the stored `bill`, its `receipt`, and any `question` that it raises. */
  async function store(draft) {
    const madeId = madeIds.current.get(draft.newCategoryName);
    const owner = madeId && { categoryId: madeId, newCategoryName: undefined };
    const { bill, plan, calendar, result } = await write(saveBill, profile.id, {
      ...draft,
      ...owner,
    });
    if (draft.newCategoryName) madeIds.current.set(draft.newCategoryName, bill.categoryId);
    await offerToResume(plan, bill.period);
    const isNews = ['categoryId', 'period', 'amountMinor'].some(
      (key) => bill[key] !== edited?.[key],
    );
    const asked = isNews && questionFor(plan, calendar);
    const question = isAboutBill(asked, bill) && asked;
    // A question compares the amounts itself, and must not be buried.
    const sentences = [
      text.t('editor.saved', describe(draft)),
      unpaidText(bill, text),
      result && !question && resultSentence(result, text),
    ];
    return { bill, receipt: sentences.filter(Boolean).join(' '), question, calendar };
  }

  /** Stores a bill while the next one is typed. One that fails is kept, and can be queued again. */
  function queue(draft) {
    const report = (entry) =>
      setQueued((all) =>
        all.some((each) => each.draft === draft)
          ? all.map((each) => (each.draft === draft ? entry : each))
          : [...all, entry],
      );
    report({ draft, state: 'saving' });
    lastWrite.current = lastWrite.current.then(async () => {
      const isStored = await attempt(async () => {
        const stored = await store(draft);
        report({ draft, state: 'stored', ...stored });
        if (draft.newCategoryName) onCategoryMade(draft.newCategoryName, stored.bill.categoryId);
      });
      if (isStored) return;
      failed.current.add(draft);
      report({ draft, state: 'failed' });
    });
  }

  return {
    queued,
    describe,
    store,
    queue,
    retry: (draft) => failed.current.delete(draft) && queue(draft),
    /** Waits for the queue, and says whether all of it was stored. */
    settled: () => lastWrite.current.then(() => failed.current.size === 0),
  };
}
