import {
  DAY_MS,
  getFinalScore,
  getWeekdayIndex,
  getYear,
  HOUR_MS,
  MINUTE_MS,
  toDeviceDate,
  type GameDetails,
  type LocalDate,
  type TeamRecord,
  type TeamSummary,
  type Sport,
  type VenueSummary,
} from '@/entities';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For example "1 game" or "1,200 games". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinWithDots(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For example "a, b and c". */
export function joinWithAnd(parts: string[]): string {
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** Accepts `YYYY-MM` or `YYYY-MM-DD`. */
export function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** For example "Jun 2024". */
export function formatMonth(date: LocalDate): string {
  return `${getMonthName(date).slice(0, 3)} ${getYear(date)}`;
}

/** For example "17 Jun 2024". */
export function formatLocalDate(date: LocalDate): string {
  return `${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** For example "Mon 17 Jun 2024". */
export function formatWeekdayDate(date: LocalDate): string {
  return `${WEEKDAY_NAMES[getWeekdayIndex(date)]} ${formatLocalDate(date)}`;
}

/** Converts "20:30" to "8:30 pm". */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

export function formatElapsedTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return formatLocalDate(toDeviceDate(timestamp));
}

export function formatMeters(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(meters / 1000).toFixed(1)} km`;
}

interface GameSide {
  team: TeamSummary;
  score?: number;
}

/** North American sports list the away team first. Other sports list the home team first. */
function isHomeListedFirst(sport: Sport): boolean {
  return sport === 'soccer' || sport === 'other';
}

export function listGameSides({ game, league, homeTeam, awayTeam }: GameDetails): [GameSide, GameSide] {
  const score = getFinalScore(game);
  const home = { team: homeTeam, score: score?.home };
  const away = { team: awayTeam, score: score?.away };
  return isHomeListedFirst(league.sport) ? [home, away] : [away, home];
}

/** For example "Dallas Mavericks 88 at Boston Celtics 106" or "Arsenal v Chelsea". */
export function formatMatchup(details: GameDetails): string {
  return listGameSides(details)
    .map(({ team, score }) => (score === undefined ? team.name : `${team.name}\u00a0${score}`))
    .join(isHomeListedFirst(details.league.sport) ? ' v ' : ' at ');
}

/** For example "13W 7L" or "2W 1D 0L". */
export function formatRecord({ won, lost, drawn }: TeamRecord): string {
  return drawn > 0 ? `${won}W ${drawn}D ${lost}L` : `${won}W ${lost}L`;
}

export function formatVenueSubtitle({ city, formerNames }: VenueSummary): string {
  return joinWithDots(city, formerNames.length > 0 && `formerly ${formerNames.join(', ')}`);
}
