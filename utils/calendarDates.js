// A calendar date is 'YYYY-MM-DD': the same day in every time zone, and text order is date order.

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const DAY_MS = 86_400_000;

const partsOf = (date) => date.split('-').map(Number);
const pad = (number, length) => String(number).padStart(length, '0');

/** The day on which an instant falls, where the device is. */
export const calendarDateOf = (instant) =>
  `${pad(instant.getFullYear(), 4)}-${pad(instant.getMonth() + 1, 2)}-${pad(instant.getDate(), 2)}`;

/** Local noon, which no change of the clocks moves to another day. */
export function noonOn(date) {
  const [year, month, day] = partsOf(date);
  return new Date(year, month - 1, day, 12);
}

export const today = () => calendarDateOf(new Date());

export const isCalendarDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && calendarDateOf(noonOn(text)) === text;

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function formatDate(date) {
  const [year, month, day] = partsOf(date);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}
