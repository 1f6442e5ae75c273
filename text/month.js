// Wording that This month, the editor and the reminders share.
import { monthOf } from '@/core/periods';

/** Such as "10 January". */
export const dayText = (period, day, text) => `${day} ${text.periodMonth(period)}`;

/** Such as "10 Jan". */
export const shortDayText = (period, day, text) => `${day} ${text.shortMonthName(monthOf(period))}`;
