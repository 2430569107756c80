import Stamp from 'lucide-react-native/icons/stamp';
import { View } from 'react-native';

import { TeamBadge } from '@/components/commons/badges';
import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { useCatalogue } from '@/context/catalogue-context';
import {
  getCountryName,
  listSeenTeams,
  type Passport,
  type SeenTeam,
  type VisitedCity,
  type VisitedVenue,
} from '@/entities';
import { formatCount, formatVenueSubtitle, joinWithDots } from '@/lib/format';

import { DateRangeFacts, FactRow, PageLayout, SubjectCard, TeamsSection, VenuesSection } from './page-layout';
import { PlayerPage } from './player-page';
import type { PassportLinks, SubjectKind } from '../../links';
import { VenueStamp } from '../artwork/venue-stamp';

function VenuePage({ visited, links }: { visited: VisitedVenue; links: PassportLinks }) {
  const { reference } = useCatalogue();
  const { venue, games } = visited;
  const stamp = (
    <View className="h-44 w-44">
      <VenueStamp stamp={visited} />
    </View>
  );
  return (
    <PageLayout games={games} links={links}>
      <SubjectCard
        artwork={stamp}
        title={venue.name}
        subtitle={joinWithDots(formatCount(games.length, 'visit'), formatVenueSubtitle(venue))}
      >
        <DateRangeFacts games={games} verb="Visited" />
      </SubjectCard>
      {links.logAtVenue && reference.venuesById.has(venue.id) && (
        <Button variant="outline" label="Log more games here" onPress={() => links.logAtVenue?.(venue.id)} />
      )}
      <TeamsSection title="Teams seen" teams={listSeenTeams(games, reference)} links={links} />
    </PageLayout>
  );
}

function CityPage({ city: { name, country, games }, links }: { city: VisitedCity; links: PassportLinks }) {
  return (
    <PageLayout games={games} links={links}>
      <SubjectCard
        title={name}
        subtitle={joinWithDots(getCountryName(country), formatCount(games.length, 'game'))}
      >
        <DateRangeFacts games={games} verb="Visited" />
      </SubjectCard>
      <VenuesSection games={games} links={links} />
    </PageLayout>
  );
}

function TeamPage({
  seen: { team, league, record, games },
  links,
}: {
  seen: SeenTeam;
  links: PassportLinks;
}) {
  const unscoredCount = games.length - record.won - record.lost - record.drawn;
  const subtitle = joinWithDots(
    league.name,
    formatCount(games.length, 'game'),
    unscoredCount > 0 && `${unscoredCount} without a score`,
  );
  return (
    <PageLayout games={games} links={links}>
      <SubjectCard artwork={<TeamBadge team={team} />} title={team.name} subtitle={subtitle}>
        <FactRow
          facts={[
            { label: 'Won', value: record.won },
            { label: 'Lost', value: record.lost },
            { label: 'Drawn', value: record.drawn },
          ]}
        />
        <DateRangeFacts games={games} verb="Seen" />
      </SubjectCard>
      <VenuesSection games={games} links={links} />
    </PageLayout>
  );
}

interface SubjectPageProps {
  kind: SubjectKind;
  id: string;
  passport: Passport;
  links: PassportLinks;
}

function renderSubject({ kind, id, passport, links }: SubjectPageProps) {
  switch (kind) {
    case 'venue': {
      const visited = passport.venues.find(({ venue }) => venue.id === id);
      return visited && <VenuePage visited={visited} links={links} />;
    }
    case 'city': {
      const city = passport.cities.find((candidate) => candidate.id === id);
      return city && <CityPage city={city} links={links} />;
    }
    case 'team': {
      const seen = passport.teams.find(({ team }) => team.id === id);
      return seen && <TeamPage seen={seen} links={links} />;
    }
    case 'player': {
      const player = passport.players.find(({ playerId }) => playerId === id);
      return player && <PlayerPage player={player} passport={passport} links={links} />;
    }
  }
}

export function SubjectPage(props: SubjectPageProps) {
  return (
    renderSubject(props) ?? (
      <EmptyState
        icon={Stamp}
        title={`This ${props.kind} is no longer in the passport`}
        hint="It returns with the next attended game."
      />
    )
  );
}
