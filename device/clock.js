// The time, and the turn of the day.
import { AppState } from 'react-native';
import { dateOf } from '@/core/days';

const MINUTE = 60_000;

export const now = () => new Date();

/** Calls `listener` on a return to the foreground, and when the day turns while open. */
export function watchCalendar(listener) {
  let today = dateOf(now());
  let timer;

  // One long timer would miss a clock or time zone that is changed by hand.
  function tick() {
    const previous = today;
    today = dateOf(now());
    timer = setTimeout(tick, MINUTE - (now().getTime() % MINUTE));
    if (today !== previous) listener();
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
