// The time, and the turn of the month.
import { AppState } from 'react-native';
import { periodOfDate } from '@/core/periods';

const MINUTE = 60_000;

export const now = () => new Date();

/** Calls `listener` on a return to the foreground, and when the month turns while open. */
export function watchCalendar(listener) {
  let period = periodOfDate(now());
  let timer;

  // One long timer would miss a clock or time zone that is changed by hand.
  function tick() {
    const previous = period;
    period = periodOfDate(now());
    timer = setTimeout(tick, MINUTE - (now().getTime() % MINUTE));
    if (period !== previous) listener();
  }

  tick();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Lets a spinner be drawn before work that holds up the thread. */
export const nextPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
