// Telling a damaged database file from any other failure.
import { Refusal } from '@/core/refusal';
import { logError } from '@/device/log';

const DAMAGED = 'damage.title';
const CHECK = 'PRAGMA quick_check(1)';

const namesDamage = (error) =>
  /disk image is malformed|malformed database schema|not a database/.test(error?.message);

export const isDamage = (error) => error instanceof Refusal && error.code === DAMAGED;

// In a browser, only `execAsync` passes on SQLite's own message.
const failsCheck = (connection) =>
  connection.getFirstAsync(CHECK).then(
    (row) => row.quick_check !== 'ok',
    () => connection.execAsync(CHECK).then(() => false, namesDamage),
  );

/** The error to throw for a failure on `connection`: the same one, unless damage caused it. */
export async function diagnosed(error, connection) {
  if (error instanceof Refusal) return error;
  if (!namesDamage(error) && !(await failsCheck(connection))) return error;
  logError(error);
  return new Refusal(DAMAGED);
}

/** The store, with a `watchDamage(listener)` that hears when any read or write meets damage. */
export function watchedForDamage(store, connection) {
  const listeners = new Set();
  const watched =
    (run) =>
    (...jobAndArguments) =>
      run(...jobAndArguments).catch(async (thrown) => {
        if (thrown instanceof Refusal) throw thrown;
        const error = await store.read(() => diagnosed(thrown, connection));
        if (isDamage(error)) for (const listener of listeners) listener(error);
        throw error;
      });

  return {
    ...store,
    read: watched(store.read),
    write: watched(store.write),
    watchDamage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
