import { useMemo } from 'react';

import { useCatalogue } from '@/context/catalogue-context';
import { useOwnLogs } from '@/context/session-context';
import {
  getCountryName,
  getTeamSearchText,
  getVenueSearchText,
  indexById,
  listTeamsOfSport,
  resolveGame,
  type Sport,
} from '@/entities';
import { formatVenueSubtitle } from '@/lib/format';

/** Returns the teams and venues to suggest: the catalogue's, then those the user has typed before. */
export function useManualGameOptions(sport: Sport) {
  const { reference } = useCatalogue();
  const { logs } = useOwnLogs();

  return useMemo(() => {
    const manualGames = logs
      .filter(({ game }) => game.source === 'manual')
      .map(({ game }) => resolveGame(game, reference));
    const venues = [
      ...indexById([...reference.venues, ...manualGames.map(({ venue }) => venue)]).values(),
    ].map((venue) => {
      const isCustom = !reference.venuesById.has(venue.id);
      return {
        id: venue.id,
        title: venue.name,
        subtitle: formatVenueSubtitle(venue),
        searchText: getVenueSearchText(venue),
        city: isCustom ? venue.city : '',
        country: isCustom ? getCountryName(venue.country) : '',
      };
    });

    const sportGames = manualGames.filter(({ league }) => league.sport === sport);
    const catalogueTeams = sport === 'other' ? reference.teams : listTeamsOfSport(reference, sport);
    const teams = [
      ...indexById([
        ...catalogueTeams,
        ...sportGames.flatMap(({ homeTeam, awayTeam }) => [homeTeam, awayTeam]),
      ]).values(),
    ].map((team) => {
      const league = reference.leaguesById.get(reference.teamsById.get(team.id)?.leagueId ?? '');
      return {
        id: team.id,
        title: team.name,
        subtitle: league?.name ?? 'From your games',
        searchText: getTeamSearchText(team),
        sport: league?.sport ?? sport,
      };
    });
    return { teams, venues };
  }, [logs, reference, sport]);
}
