// A reminder as the title and body of a notification.
import { dayText } from './month';
import { partName } from './plan';

function billText({ category, line, expectedMinor }, text) {
  return {
    name: partName(category, line, text),
    amount: line
      ? text.money(expectedMinor)
      : text.t('month.about', { amount: text.roughMoney(expectedMinor) }),
  };
}

function dueText({ period, day, bills }, text) {
  const date = dayText(period, day, text);
  const each = bills.map((bill) => billText(bill, text));
  if (each.length === 1) {
    return {
      title: text.t('reminders.dueOne', { name: each[0].name, date }),
      body: text.t('reminders.expected', each[0]),
    };
  }
  return {
    title: text.t('reminders.dueSeveral', { bills: each.length, date }),
    body: each.map((bill) => text.t('reminders.bill', bill)).join('\n'),
  };
}

const nudgeText = ({ count, periods }, text) => ({
  title: text.t('month.billsMissing', { count, months: text.list(periods.map(text.periodMonth)) }),
  body: text.t('reminders.nudge'),
});

/** `home` is the profile, for a user who has several. */
export function reminderText(reminder, text, home) {
  const { title, body } = (reminder.kind === 'due' ? dueText : nudgeText)(reminder, text);
  return { title, body: home ? text.t('reminders.inHome', { home: text.name(home), body }) : body };
}
