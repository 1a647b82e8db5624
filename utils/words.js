import { calendarDateOf, formatDate } from './calendarDates';

/** "1234567.8901" as "1,234,567.8901". */
export const withThousands = (number) =>
  String(number).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** "1 page", "2,000 pages" */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${withThousands(count)} ${count === 1 ? singular : plural}`;

export function fileSize(bytes) {
  if (bytes < 1e6) return `${Math.max(1, Math.round(bytes / 1e3))} KB`;
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

/** "Today, 14:05" or "3 Feb 2027, 09:30", in local time. */
export function whenText(timestamp, today = new Date()) {
  const date = new Date(timestamp);
  const day =
    date.toDateString() === today.toDateString() ? 'Today' : formatDate(calendarDateOf(date));
  return `${day}, ${date.toTimeString().slice(0, 5)}`;
}
