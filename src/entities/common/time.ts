export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date in `YYYY-MM-DD` format, without a time zone. */
export type LocalDate = string;

/** A half-open interval `[from, to)` in epoch milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the wall-clock date and `HH:mm` time of `timestamp` in `timeZone`. */
export function toLocalDateTime(timestamp: number, timeZone: string): { date: LocalDate; time: string } {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  // With `hour12: false`, some engines format midnight as hour 24.
  return { date: `${year}-${month}-${day}`, time: `${padTwoDigits(Number(hour) % 24)}:${minute}` };
}

/** Returns the epoch milliseconds of the wall-clock `date` and `HH:mm` `time` in `timeZone`. */
export function toTimestamp(date: LocalDate, time: string, timeZone: string): number {
  const getOffset = (timestamp: number) => {
    const local = toLocalDateTime(timestamp, timeZone);
    return Date.parse(`${local.date}T${local.time}:00Z`) - timestamp;
  };
  const utcTimestamp = Date.parse(`${date}T${time}:00Z`);
  // The second pass corrects an estimate that lies across a daylight-saving transition.
  const estimate = utcTimestamp - getOffset(utcTimestamp);
  return utcTimestamp - getOffset(estimate);
}

/** Returns the date of `timestamp` in the device's time zone. */
export function toDeviceDate(timestamp: number): LocalDate {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month of `date` in `YYYY-MM` format. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Parses "19:30", "7.30 pm", "1930" or "3pm" to `HH:mm`. Returns undefined otherwise; "7.45" is ambiguous. */
export function parseTimeOfDay(text: string): string | undefined {
  const match = /^(\d{1,2})[:.h]?(\d{2})?(?:([ap])\.?m?\.?)?$/.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return undefined;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const period = match[3];
  const isHourValid = period ? hour >= 1 && hour <= 12 : hour <= 23 && match[1]?.length === 2;
  if (!isHourValid || minute > 59) return undefined;
  const hourOfDay = period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour;
  return `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}`;
}
