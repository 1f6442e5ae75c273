// Sends a shared home's month to the others as a short text.
import { IconButton } from '@/components/Button';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { shareMessage } from '@/device/messages';
import { useAction } from '@/hooks/useAction';
import { useToasts } from '@/hooks/useToasts';
import { monthMessage } from '@/text/share';

export function SendMonth({ overview }) {
  const { profile } = useHousehold();
  const text = useText();
  const toasts = useToasts();
  const { run } = useAction('share.failed');
  if (!profile.share || overview.byCategory.length === 0) return null;

  async function send() {
    const { isCopied } = await shareMessage(monthMessage(overview, profile, text));
    if (isCopied) toasts.tell(text.t('share.copied'));
  }
  return (
    <IconButton
      icon="share-outline"
      label={text.t('share.send')}
      onPress={() => run(send)}
      testID="month-send"
    />
  );
}
