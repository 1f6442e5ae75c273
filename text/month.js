// Wording that This month, the editor and the reminders share.

/** Such as "10 January". */
export const dayText = (period, day, text) => `${day} ${text.periodMonth(period)}`;
