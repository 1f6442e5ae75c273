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
import { patchForDueDay } from '@/core/plan/patches';
import { datedParts } from '@/core/plan/summary';
import { canNotify } from '@/device/notifications';
import { usePlanChange } from '@/hooks/usePlanChange';
import { hasRhythm, partName } from '@/text/plan';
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
  const change = usePlanChange();
  const running = useHousehold().forecast.entries.filter(({ plan }) => hasRhythm(plan));
  return (
    <Screen back title={t('reminders.title')}>
      {canNotify ? (
        <ReminderSwitch />
      ) : (
        <Notice kind="caution" message={t('reminders.phoneOnly')} />
      )}
      <Section title={t('reminders.dueDays')}>
        <Hint>{t(running.length > 0 ? 'reminders.dueDaysHint' : 'reminders.noBills')}</Hint>
        {running.flatMap(({ category, plan }) =>
          datedParts(plan).map(({ line, dueDay }) => (
            <View
              key={`${category.id} ${line?.id}`}
              style={[layout.row, { alignItems: 'flex-end' }]}
            >
              <CategoryIcon category={category} size={48} />
              <View style={layout.fill}>
                <DueDayField
                  label={partName(category, line, text)}
                  value={dueDay}
                  onChange={(day) =>
                    change(category, (stored) => patchForDueDay(stored, line?.id, day))
                  }
                />
              </View>
            </View>
          )),
        )}
      </Section>
    </Screen>
  );
}
