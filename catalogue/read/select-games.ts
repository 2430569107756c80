import { removeDuplicates } from '@/entities';

import { CatalogueError, type Catalogue, type CatalogueGame } from './read-catalogue';

/** Comma-separated lists. An absent list selects everything. */
interface GameSelection {
  leagues?: string;
  seasons?: string;
}

function filterGames(
  games: CatalogueGame[],
  label: string,
  list: string | undefined,
  getValue: (game: CatalogueGame) => string,
) {
  if (!list) return games;
  const selectedValues = list
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  const availableValues = removeDuplicates(games.map(getValue)).sort();
  const unknownValue = selectedValues.find((value) => !availableValues.includes(value));
  if (unknownValue) {
    throw new CatalogueError(
      `No games for ${label} "${unknownValue}". Available: ${availableValues.join(', ')}.`,
    );
  }
  return games.filter((game) => selectedValues.includes(getValue(game)));
}

export function selectGames(catalogue: Catalogue, { leagues, seasons }: GameSelection): Catalogue {
  const leagueGames = filterGames(catalogue.games, 'league', leagues, ({ game }) => game.leagueId);
  return { ...catalogue, games: filterGames(leagueGames, 'season', seasons, ({ seasonName }) => seasonName) };
}
