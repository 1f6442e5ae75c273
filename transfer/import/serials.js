// Excel's dates are counts of days. Done here so that a CSV with one need not load xlsx.
const UNIX_EPOCH = { serial1900: 25569, serial1904: 24107 };
const SECONDS_A_DAY = 86_400;
const LAST_SERIAL = 2_900_000;

/** The day as YYYY-MM-DD, counted in UTC so that no time zone can shift it. */
export function dateOfSerial(serial, date1904) {
  if (!(serial >= 0 && serial <= LAST_SERIAL)) return String(serial);
  const days = serial - (date1904 ? UNIX_EPOCH.serial1904 : UNIX_EPOCH.serial1900);
  return new Date(Math.round(days * SECONDS_A_DAY) * 1000).toISOString().slice(0, 10);
}
