// Sets or removes a fresh start for every category of a home.
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { homeFreshStart } from '@/core/homeSettings';
import { changePlans } from '@/storage/plans';
import { FreshStartForm } from '../plan/FreshStartForm';

export function FreshStartSheet() {
  const household = useHousehold();
  const { t } = useText();
  return (
    <FreshStartForm
      present={homeFreshStart(household)?.period}
      hint={t('homeSettings.freshStartHint')}
      job={changePlans}
      id={household.profile.id}
    />
  );
}
