// Shares the coming due dates as a calendar file.
import { ListRow } from '@/components/ListRow';
import { useDatabase } from '@/context/database';
import { useHousehold } from '@/context/household';
import { useText } from '@/context/text';
import { calendarEvents } from '@/core/month/dueCalendar';
import { Refusal } from '@/core/refusal';
import { now } from '@/device/clock';
import { shareFile } from '@/device/files';
import { useAction } from '@/hooks/useAction';
import { useHomeName } from '@/hooks/useHomeName';
import { readState, writeState } from '@/storage/appState';
import { readRecentSnapshots } from '@/storage/month';

export function ShareCalendar() {
  const { read, write } = useDatabase();
  const { profile, forecast, today } = useHousehold();
  const { t, plain: text } = useText();
  const home = useHomeName();
  const { run, busy } = useAction('calendar.failed');

  async function share() {
    const sentKey = `calendarSent ${profile.id}`;
    const saved = await read(readRecentSnapshots, profile.id);
    const events = calendarEvents(forecast, today, saved, (await read(readState, sentKey)) ?? []);
    if (events.length === 0) throw new Refusal('calendar.empty');
    const { calendarFile } = require('@/transfer/calendar');
    await shareFile(calendarFile(events, { text, home, moment: now() }));
    await write(
      writeState,
      sentKey,
      events.map(({ id, date }) => ({ id, date })),
    );
  }

  return (
    <ListRow
      icon="calendar-outline"
      label={t('calendar.share')}
      detail={t('calendar.hint')}
      end="share-outline"
      busy={busy}
      onPress={() => run(share)}
      testID="calendar-share"
    />
  );
}
