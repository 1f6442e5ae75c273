// Wording that This month, the editor and the reminders share.
import { dueDayIn } from '@/core/month/dueDay';
import { unusualText } from './unusual';

/** An estimate in whole units, such as "$408". Cents would claim more than is known. */
export const roughMoney = (minor, text) => text.symbol + text.number(minor / 100);

/** Such as "10 January", or null for a category with no due day. */
export const dueDateText = (category, period, text) =>
  category.dueDay && `${dueDayIn(category, period)} ${text.periodMonth(period)}`;

/** What `questionAbout` gives, in words. */
export const questionText = (question, text) =>
  question.kind === 'price'
    ? text.t('month.priceQuestion', {
        name: text.name(question.category),
        amount: text.money(question.amountMinor),
        usual: text.money(question.usualMinor),
      })
    : text.t('marks.unusual', { how: unusualText(question, text) });
