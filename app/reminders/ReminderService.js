// Draws nothing. It keeps reminders scheduled, and opens This month when one is tapped.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchNotifications } from '@/device/notifications';
import { useReminderSync } from './useReminders';

const THIS_MONTH = { screen: 'forecast', params: { screen: 'Month', initial: false, pop: true } };

export function ReminderService() {
  const navigation = useNavigation();
  useReminderSync();
  useEffect(
    () => watchNotifications(() => navigation.navigate('Tabs', THIS_MONTH, { pop: true })),
    [navigation],
  );
  return null;
}
