// Turning reminders on, and the due days that they go by.
import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { CheckField } from '@/components/fields/CheckField';
import { DueDayField } from '@/components/fields/DueDayField';
import { Notice } from '@/components/Notice';
import { Screen, Section } from '@/components/Screen';
import { Hint } from '@/components/Text';
import { layout } from '@/constants/layout';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { canNotify } from '@/device/notifications';
import { useReminderSwitch } from './useReminders';

function ReminderSwitch() {
  const { t } = useText();
  const { profile, profiles } = useHousehold();
  const { isOn, isBlocked, setOn } = useReminderSwitch();
  return (
    <>
      <Card>
        <CheckField
          label={t('reminders.remindMe')}
          hint={t('reminders.what')}
          value={isOn}
          onChange={setOn}
        />
        {profiles.length > 1 && (
          <Hint>{t(profile.isSample ? 'reminders.notForSample' : 'reminders.openHomeOnly')}</Hint>
        )}
      </Card>
      <Notice kind="caution" message={isBlocked && t('reminders.blocked')} />
      {isBlocked && (
        <Button
          kind="soft"
          label={t('reminders.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  );
}

export function RemindersScreen() {
  const text = useText();
  const { t } = text;
  const running = useHousehold().forecast.entries.filter(
    ({ outlook }) => !outlook.schedule.isStopped,
  );
  return (
    <Screen back title={t('reminders.title')}>
      {canNotify ? (
        <ReminderSwitch />
      ) : (
        <Notice kind="caution" message={t('reminders.phoneOnly')} />
      )}
      <Section title={t('reminders.dueDays')}>
        <Hint>{t(running.length > 0 ? 'reminders.dueDaysHint' : 'reminders.noBills')}</Hint>
        {running.map(({ category }) => (
          <View key={category.id} style={[layout.row, { alignItems: 'flex-end' }]}>
            <CategoryIcon category={category} size={48} />
            <View style={layout.fill}>
              <DueDayField category={category} label={text.name(category)} />
            </View>
          </View>
        ))}
      </Section>
    </Screen>
  );
}
