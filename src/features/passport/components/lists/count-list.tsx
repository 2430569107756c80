import Stamp from 'lucide-react-native/icons/stamp';
import { View } from 'react-native';

import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { ListBody } from '@/components/ui/scrolling';
import { SectionHeading } from '@/components/ui/section';
import { getCountryName, groupBy, type CountKey, type Passport } from '@/entities';

import { PlayersTable } from './players-table';
import { CityRow, GameRow, sortByGameCount, TeamRow, VenueRow } from './rows';
import type { PassportLinks } from '../../links';

function CityList({ passport, links }: { passport: Passport; links: PassportLinks }) {
  const cities = [...groupBy(sortByGameCount(passport.cities), (city) => city.country).values()].flat();
  return (
    <ListBody
      data={cities}
      renderItem={({ item, index }) => (
        <>
          {item.country !== cities[index - 1]?.country && (
            <View className={index > 0 ? 'pt-6' : 'pt-1'}>
              <SectionHeading title={getCountryName(item.country)} />
            </View>
          )}
          <CityRow city={item} links={links} />
        </>
      )}
    />
  );
}

/** Lists the items behind one passport count. */
export function CountList({
  countKey,
  passport,
  links,
}: {
  countKey: CountKey;
  passport: Passport;
  links: PassportLinks;
}) {
  if (passport.counts[countKey] === 0) {
    const hint =
      countKey === 'players'
        ? 'Players come from attended games that have a box score.'
        : 'Attended games fill this list.';
    return (
      <EmptyState icon={Stamp} title={`No ${countKey} yet`} hint={hint}>
        {links.logGame && <Button label="Log a game" onPress={links.logGame} />}
      </EmptyState>
    );
  }

  switch (countKey) {
    case 'games':
      return (
        <ListBody
          data={[...passport.games].reverse()}
          keyExtractor={({ game }) => game.id}
          renderItem={({ item }) => <GameRow game={item} links={links} />}
        />
      );
    case 'venues':
      return (
        <ListBody
          data={sortByGameCount(passport.venues)}
          keyExtractor={({ venue }) => venue.id}
          renderItem={({ item }) => <VenueRow visited={item} links={links} />}
        />
      );
    case 'teams':
      return (
        <ListBody
          data={sortByGameCount(passport.teams)}
          keyExtractor={({ team }) => team.id}
          renderItem={({ item }) => <TeamRow seen={item} links={links} />}
        />
      );
    case 'cities':
      return <CityList passport={passport} links={links} />;
    case 'players':
      return <PlayersTable passport={passport} links={links} />;
  }
}
