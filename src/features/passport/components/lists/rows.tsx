import { TeamBadge } from '@/components/commons/badges';
import { LinkRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { AttendedGame, SeenTeam, VisitedCity, VisitedVenue } from '@/entities';
import { formatCount, formatLocalDate, formatMatchup, formatRecord, joinWithDots } from '@/lib/format';

import type { PassportLinks } from '../../links';

export function sortByGameCount<Item extends { games: readonly unknown[] }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => right.games.length - left.games.length);
}

export function GameRow({
  game,
  detail = game.venue.name,
  links,
}: {
  game: AttendedGame;
  detail?: string;
  links: PassportLinks;
}) {
  const ordinal = (
    <Text variant="title" tone="muted" className="min-w-10 text-center">
      #{game.ordinal}
    </Text>
  );
  return (
    <LinkRow
      leading={ordinal}
      title={formatMatchup(game)}
      subtitle={joinWithDots(formatLocalDate(game.date), detail)}
      onPress={() => links.openLog(game.log.id)}
    />
  );
}

export function VenueRow({
  visited: { venue, games },
  links,
}: {
  visited: VisitedVenue;
  links: PassportLinks;
}) {
  return (
    <LinkRow
      title={venue.name}
      subtitle={venue.city}
      value={formatCount(games.length, 'game')}
      onPress={() => links.openSubject('venue', venue.id)}
    />
  );
}

export function CityRow({ city, links }: { city: VisitedCity; links: PassportLinks }) {
  return (
    <LinkRow
      title={city.name}
      subtitle={formatCount(city.venues.length, 'venue')}
      value={formatCount(city.games.length, 'game')}
      onPress={() => links.openSubject('city', city.id)}
    />
  );
}

export function TeamRow({
  seen: { team, league, record, games },
  links,
}: {
  seen: SeenTeam;
  links: PassportLinks;
}) {
  return (
    <LinkRow
      leading={<TeamBadge team={team} />}
      title={team.name}
      subtitle={joinWithDots(league.name, formatRecord(record))}
      value={formatCount(games.length, 'game')}
      onPress={() => links.openSubject('team', team.id)}
    />
  );
}
