import { RowSection } from '@/components/ui/section';
import { useCatalogue } from '@/context/catalogue-context';
import {
  findBestAppearance,
  listAppearances,
  listSeenTeams,
  joinTeamNames,
  STAT_COLUMNS,
  type AttendedGame,
  type Passport,
  type SeenPlayer,
} from '@/entities';
import { joinWithDots } from '@/lib/format';

import type { PassportLinks } from '../../links';
import { GameRow } from '../lists/rows';
import { formatStats } from '../stat-cells';
import { FactRow, PageLayout, SubjectCard, TeamsSection, VenuesSection } from './page-layout';

export function PlayerPage({
  player,
  passport,
  links,
}: {
  player: SeenPlayer;
  passport: Passport;
  links: PassportLinks;
}) {
  const { reference } = useCatalogue();
  const columns = STAT_COLUMNS[player.league.sport];
  const appearances = listAppearances(player, passport.games);
  const best = findBestAppearance(appearances, player.league);
  const games = appearances.map(({ game }) => game);
  const getGameDetail = (game: AttendedGame) =>
    formatStats(appearances[games.indexOf(game)]?.stats ?? {}, columns) || undefined;
  const teams = player.teams.flatMap(({ id: teamId }) => {
    const teamGames = appearances
      .filter((appearance) => appearance.teams.some(({ id }) => id === teamId))
      .map(({ game }) => game);
    return listSeenTeams(teamGames, reference).filter(({ team }) => team.id === teamId);
  });

  return (
    <PageLayout games={games} links={links} getGameDetail={getGameDetail}>
      <SubjectCard title={player.name} subtitle={joinWithDots(joinTeamNames(player), player.league.name)}>
        <FactRow
          facts={[
            { label: player.games === 1 ? 'Game' : 'Games', value: player.games },
            ...columns.map(({ key, abbreviation }) => ({
              label: abbreviation,
              value: player.stats[key] ?? '–',
            })),
          ]}
        />
      </SubjectCard>
      {best && (
        <RowSection title="Best game">
          <GameRow game={best.game} detail={getGameDetail(best.game)} links={links} />
        </RowSection>
      )}
      <TeamsSection title="Played for" teams={teams} links={links} />
      <VenuesSection games={games} links={links} />
    </PageLayout>
  );
}
