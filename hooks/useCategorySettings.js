// Changing how a category is forecast, by hand or by answering a suggestion.
import { useDatabase } from '@/context/database';
import { useText } from '@/context/text';
import { ALL_MONTHS } from '@/core/periods';
import { confirm } from '@/device/confirm';
import { changeCategorySettings } from '@/storage/categories';
import { useAttempt } from './useAction';

const dismissing = ({ dismissed }, kind) => ({ dismissed: [...new Set([...dismissed, kind])] });

// A choice made by hand also dismisses the suggestion that would argue with it.
const withMonths = (stored, billingMonths) => ({
  billingMonths,
  ...(billingMonths.length > 0 && dismissing(stored, 'schedule')),
});

export function useCategorySettings() {
  const { write } = useDatabase();
  const attempt = useAttempt();
  const text = useText();
  const change = ({ id }, settingsOf) =>
    attempt(() => write(changeCategorySettings, id, settingsOf));

  return {
    accept: (category, suggestion) => change(category, () => suggestion.change),
    dismiss: (category, { kind }) => change(category, (stored) => dismissing(stored, kind)),
    setFollowsRecent: (category, followsRecent) =>
      change(category, (stored) => ({ followsRecent, ...dismissing(stored, 'recent') })),
    setMonths: (category, months) => change(category, (stored) => withMonths(stored, months)),
    toggleMonth: (category, toggled) =>
      change(category, (stored) => {
        const isOn = (month) => stored.billingMonths.includes(month) !== (month === toggled);
        return withMonths(stored, ALL_MONTHS.filter(isOn));
      }),
    async offerToResume(category) {
      if (category.billingMonths.length > 0) return;
      const accepted = await confirm({
        title: text.t('editor.resumeTitle', { name: text.name(category) }),
        body: text.t('editor.resumeBody'),
        accept: text.t('editor.resume'),
        decline: text.t('editor.keepStopped'),
        destructive: false,
      });
      if (accepted) await change(category, () => ({ billingMonths: ALL_MONTHS }));
    },
  };
}
