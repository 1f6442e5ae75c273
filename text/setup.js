// A row of the set-up in a few words.
import { ALL_MONTHS } from '@/core/periods';
import { lastPaidPeriod } from '@/core/setup/rows';
import { lineRhythmText, rhythmText } from './plan';

/** Such as "Monthly, varies" or "Every 3 months, last in November". */
export function termsText(row, currentPeriod, text) {
  const { kind, months, weekly, heats, hasBills, isPaidThisMonth } = row;
  if (!months) return text.t('howOften.12');
  if (weekly) return lineRhythmText(row, null, text);
  const rhythm = rhythmText(months, text);
  if (months.length === 1) return rhythm;
  if (!hasBills && (months.length < ALL_MONTHS.length || isPaidThisMonth)) {
    return text.t('setup.terms.lastIn', {
      rhythm,
      month: text.periodMonth(lastPaidPeriod(row, currentPeriod)),
    });
  }
  return text.t(`setup.terms.${kind === 'varies' && heats ? 'heats' : kind}`, { rhythm });
}
