import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/rows';
import { RowSection } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { listGameRecords, listStatLeaders, SPORT_NAMES, type GameRecord, type Passport } from '@/entities';
import { formatCount, formatMatchup, formatNumber, joinWithDots } from '@/lib/format';

import type { PassportLinks } from '../../links';
import { CityRow, sortByGameCount } from '../lists/rows';

const PREVIEW_ROW_COUNT = 3;
const RECORD_TITLES: Record<GameRecord['kind'], string> = {
  highestScoring: 'Highest scoring',
  biggestMargin: 'Biggest margin',
};

function Figure({ value }: { value: number }) {
  return (
    <Text variant="title" tone="success" className="min-w-12 text-center">
      {formatNumber(value)}
    </Text>
  );
}

export function HighlightSections({ passport, links }: { passport: Passport; links: PassportLinks }) {
  const leaders = listStatLeaders(passport.players);
  const [topVenue] = sortByGameCount(passport.venues);
  if (!topVenue) return null;

  return (
    <>
      {leaders.length > 0 && (
        <RowSection
          title="Leaders"
          action={<Button variant="link" label="Players seen" onPress={() => links.openList('players')} />}
        >
          {leaders.map(({ sport, column, player, total }) => (
            <LinkRow
              key={sport}
              leading={<Figure value={total} />}
              title={player.name}
              subtitle={joinWithDots(
                `Most ${column.name}`,
                player.league.name,
                formatCount(player.games, 'game'),
              )}
              onPress={() => links.openSubject('player', player.playerId)}
            />
          ))}
        </RowSection>
      )}
      <RowSection title="Records" previewCount={PREVIEW_ROW_COUNT}>
        <LinkRow
          leading={<Figure value={topVenue.games.length} />}
          title="Most-visited venue"
          subtitle={topVenue.venue.name}
          onPress={() => links.openSubject('venue', topVenue.venue.id)}
        />
        {listGameRecords(passport.games).map(({ kind, sport, game, value }) => (
          <LinkRow
            key={`${sport} ${kind}`}
            leading={<Figure value={value} />}
            title={joinWithDots(RECORD_TITLES[kind], SPORT_NAMES[sport])}
            subtitle={formatMatchup(game)}
            onPress={() => links.openLog(game.log.id)}
          />
        ))}
      </RowSection>
      <RowSection
        title="Cities"
        action={<Button variant="link" label="All cities" onPress={() => links.openList('cities')} />}
      >
        {sortByGameCount(passport.cities)
          .slice(0, PREVIEW_ROW_COUNT)
          .map((city) => (
            <CityRow key={city.id} city={city} links={links} />
          ))}
      </RowSection>
    </>
  );
}
