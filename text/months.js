// Month names and periods as text.
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import { monthOf, yearOf } from '@/core/periods';

const CALENDARS = [enUS, tr];

export function monthFormats(language) {
  const { localize } = CALENDARS.find(({ code }) => code.split('-')[0] === language);
  const monthName = (month) => localize.month(month - 1, { width: 'wide' });
  const shortMonthName = (month) => localize.month(month - 1, { width: 'abbreviated' });
  const periodMonth = (period) => monthName(monthOf(period));
  return {
    periodMonth,
    monthName,
    shortMonthName,
    ordinal: (day) => localize.ordinalNumber(day),
    weekdayName: (weekday) => localize.day(weekday, { width: 'wide' }),
    period: (period) => `${periodMonth(period)} ${yearOf(period)}`,
    date: (date) => `${date.getDate()} ${monthName(date.getMonth() + 1)} ${date.getFullYear()}`,
    shortPeriod: (period) => `${shortMonthName(monthOf(period))} ${yearOf(period)}`,
  };
}
