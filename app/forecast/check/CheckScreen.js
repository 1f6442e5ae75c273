// "Check your bills": every open suggestion with its answer filled in, and one Apply.
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useText } from '@/context/text';

export function CheckScreen() {
  const { t } = useText();
  return (
    <Screen title={t('check.title')} back>
      <EmptyState icon="checkmark-done" title={t('check.empty')} hint={t('check.emptyHint')} />
    </Screen>
  );
}
