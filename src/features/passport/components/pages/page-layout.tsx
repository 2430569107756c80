import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListBody } from '@/components/ui/scrolling';
import { RowSection, SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { listVisitedVenues, type AttendedGame, type SeenTeam } from '@/entities';
import { formatLocalDate } from '@/lib/format';

import type { PassportLinks } from '../../links';
import { GameRow, sortByGameCount, TeamRow, VenueRow } from '../lists/rows';

const PREVIEW_ROW_COUNT = 5;

interface Fact {
  label: string;
  value: string | number;
}

export function FactRow({ facts }: { facts: Fact[] }) {
  return (
    <View className="w-full flex-row flex-wrap gap-y-2 border-t border-paper-line pt-3">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="min-w-14 grow items-center px-2"
        >
          <Text variant="title" className="text-center">
            {value}
          </Text>
          <Text variant="caption" tone="paper-muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DateRangeFacts({
  games,
  verb,
}: {
  games: readonly AttendedGame[];
  verb: 'Visited' | 'Seen';
}) {
  const formatDateAt = (index: number) => formatLocalDate(games.at(index)?.date ?? '');
  if (games.length === 1) return <FactRow facts={[{ label: verb, value: formatDateAt(0) }]} />;
  return (
    <FactRow
      facts={[
        { label: `First ${verb.toLowerCase()}`, value: formatDateAt(0) },
        { label: `Last ${verb.toLowerCase()}`, value: formatDateAt(-1) },
      ]}
    />
  );
}

export function SubjectCard({
  artwork,
  title,
  subtitle,
  children,
}: {
  artwork?: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}) {
  return (
    <View className="items-center gap-3 rounded-lg border border-paper-line bg-paper p-4">
      {artwork}
      <View className="max-w-full gap-0.5">
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="caption" tone="paper-muted" className="text-center">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function VenuesSection({ games, links }: { games: readonly AttendedGame[]; links: PassportLinks }) {
  return (
    <RowSection title="Venues" previewCount={PREVIEW_ROW_COUNT}>
      {sortByGameCount(listVisitedVenues(games)).map((visited) => (
        <VenueRow key={visited.venue.id} visited={visited} links={links} />
      ))}
    </RowSection>
  );
}

export function TeamsSection({
  title,
  teams,
  links,
}: {
  title: string;
  teams: SeenTeam[];
  links: PassportLinks;
}) {
  return (
    <RowSection title={title} previewCount={PREVIEW_ROW_COUNT}>
      {sortByGameCount(teams).map((seen) => (
        <TeamRow key={seen.team.id} seen={seen} links={links} />
      ))}
    </RowSection>
  );
}

interface PageLayoutProps {
  games: readonly AttendedGame[];
  links: PassportLinks;
  getGameDetail?(game: AttendedGame): string | undefined;
  children: ReactNode;
}

/** A subject's summary, followed by its games, newest first. */
export function PageLayout({ games, links, getGameDetail, children }: PageLayoutProps) {
  return (
    <ListBody
      data={[...games].reverse()}
      keyExtractor={({ game }) => game.id}
      initialNumToRender={5}
      renderItem={({ item }) => <GameRow game={item} detail={getGameDetail?.(item)} links={links} />}
      ListHeaderComponent={
        <View className="gap-4 pt-2">
          {children}
          <SectionHeading title="Games" />
        </View>
      }
    />
  );
}
