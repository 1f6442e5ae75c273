// What narrows the records list: a category, and the words of a search.
import { useEffect, useMemo, useState } from 'react';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { sum } from '@/core/exact';
import { ALL_MONTHS } from '@/core/periods';
import { searchTerms } from '@/core/search';

const TYPING_PAUSE_MS = 150;

/** The filter lets go when a bill is saved in another category, so that the bill can be seen. */
function useChosenCategory() {
  const { categories, categoriesById } = useHousehold();
  const billsOutside = (id) => sum(categories.map((each) => (each.id === id ? 0 : each.billCount)));
  const [choice, setChoice] = useState(null);
  const choose = (id) =>
    setChoice(categoriesById.has(id) ? { id, outside: billsOutside(id) } : null);

  if (choice) {
    const outside = billsOutside(choice.id);
    if (outside > choice.outside) choose();
    else if (outside < choice.outside) choose(choice.id);
  }
  return [categoriesById.get(choice?.id), choose];
}

/** Each new `request`, a `{ categoryId }` from another screen, shows that category's bills. */
export function useRecordFilter(request) {
  const { categories } = useHousehold();
  const text = useText();
  const [category, chooseCategory] = useChosenCategory();
  const [typed, setTyped] = useState('');
  const [searched, setSearched] = useState('');
  const [answered, setAnswered] = useState();
  if (request !== answered) {
    setAnswered(request);
    chooseCategory(request?.categoryId);
    setTyped('');
  }

  useEffect(() => {
    const timer = setTimeout(setSearched, typed ? TYPING_PAUSE_MS : 0, typed);
    return () => clearTimeout(timer);
  }, [typed]);

  const terms = useMemo(
    () =>
      searchTerms(searched, {
        categories: categories.map((each) => ({ id: each.id, name: text.name(each) })),
        monthNames: ALL_MONTHS.map(text.monthName),
        language: text.language,
      }),
    [searched, categories, text],
  );
  return { category, chooseCategory, typed, setTyped, terms };
}
