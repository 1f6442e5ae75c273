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

function endingText({ category, change }, text) {
  const amountMinor = change.amountMinor ?? null;
  return {
    title: text.t('reminders.ending', { name: partName(category, change.line, text) }),
    body: text.t(amountMinor === null ? 'reminders.endingUnknown' : 'reminders.endingKnown', {
      month: text.periodMonth(change.period),
      amount: amountMinor !== null && text.money(amountMinor),
    }),
  };
}

const TEXTS = { due: dueText, ending: endingText, nudge: nudgeText };

/** `home` is the profile, for a user who has several. */
export function reminderText(reminder, text, home) {
  const { title, body } = TEXTS[reminder.kind](reminder, text);
  return { title, body: home ? text.t('reminders.inHome', { home: text.name(home), body }) : body };
}
