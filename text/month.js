// Wording that This month, the editor and the reminders share.
import { dueDayIn } from '@/core/month/dueDay';

/** An estimate in whole units, such as "$408". Cents would claim more than is known. */
export const roughMoney = (minor, text) => text.symbol + text.number(minor / 100);

/** Such as "10 January", or null for a category with no due day. */
export const dueDateText = (category, period, text) =>
  category.dueDay && `${dueDayIn(category, period)} ${text.periodMonth(period)}`;

export const priceQuestionText = ({ usualMinor }, text) =>
  text.t('month.priceQuestion', { usual: text.money(usualMinor) });
