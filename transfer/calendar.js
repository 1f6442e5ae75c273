// Due dates as an iCalendar file. Require this module on first use, to keep it out of start-up.
import { generateIcsCalendar } from 'ts-ics';
import { dueText } from '@/text/month';

const DAY_MS = 86_400_000;
// A calendar takes an event's new version only if its sequence is higher, and counts to 2³¹.
const SEQUENCE_START_MS = Date.UTC(2025, 0);

// The library writes a date's day in UTC, which is also how a bare 'YYYY-MM-DD' is read.
const wholeDay = (date, daysLater = 0) => ({
  type: 'DATE',
  date: new Date(Date.parse(date) + daysLater * DAY_MS),
});

/** `events` are `calendarEvents`'. `home` is the home's name, for someone who has several. */
export function calendarFile(events, { text, home, moment }) {
  const inHome = (body) => (home ? text.t('reminders.inHome', { home, body }) : body);
  const sequence = Math.max(0, Math.floor((moment.getTime() - SEQUENCE_START_MS) / 1000));
  const content = generateIcsCalendar({
    version: '2.0',
    prodId: '-//Bill Forecaster//Due dates//EN',
    events: events.map((event) => ({
      uid: `${event.id}@bill-forecaster`,
      stamp: { date: moment },
      sequence,
      start: wholeDay(event.date),
      end: wholeDay(event.date, 1),
      summary: inHome(event.isCancelled ? text.t('calendar.gone') : dueText(event, text)),
      status: event.isCancelled ? 'CANCELLED' : 'CONFIRMED',
      timeTransparent: 'TRANSPARENT',
    })),
  });
  return { name: text.t('calendar.fileName'), mimeType: 'text/calendar', content };
}
