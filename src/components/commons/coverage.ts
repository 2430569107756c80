import { addDays, removeDuplicates, type CatalogueManifest, type League } from '@/entities';
import { formatMonth, joinWithAnd } from '@/lib/format';

/** Longer than any off-season, and shorter than an off-season plus a missing season. */
const MAX_OFF_SEASON_DAYS = 330;

/** For example "NHL: Oct 2016 to Jun 2017 and Oct 2022 to Jun 2023". Consecutive seasons are merged. */
export function formatCoverage(manifest: CatalogueManifest, league: League): string {
  const spans: { firstDate: string; lastDate: string }[] = [];
  for (const { leagueId, firstDate, lastDate } of manifest.seasons) {
    if (leagueId !== league.id) continue;
    const previous = spans.at(-1);
    if (!previous || firstDate > addDays(previous.lastDate, MAX_OFF_SEASON_DAYS)) {
      spans.push({ firstDate, lastDate });
    } else if (lastDate > previous.lastDate) previous.lastDate = lastDate;
  }
  const labels = spans.map(({ firstDate, lastDate }) =>
    removeDuplicates([firstDate, lastDate].map(formatMonth)).join(' to '),
  );
  return `${league.name}: ${joinWithAnd(labels) || 'no seasons yet'}`;
}
