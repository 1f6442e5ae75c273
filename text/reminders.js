// A reminder as the title and body of a notification.
import { sum } from '@/core/exact';
import { amountsOf } from '@/core/forecast/history';
import { dueDateText, roughMoney } from './month';

function amountText({ fixed, restMinor }, text) {
  if (fixed.length > 0) return text.money(sum(amountsOf(fixed)));
  return text.t('month.about', { amount: roughMoney(restMinor, text) });
}

function dueText({ bills }, text) {
  const [{ category, period }] = bills;
  const date = dueDateText(category, period, text);
  const each = bills.map((bill) => ({
    name: text.name(bill.category),
    amount: amountText(bill, text),
  }));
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
