import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { findMaximum, type Sport, type Stamp, type StampBook } from '@/entities';
import { formatCount, formatLocalDate } from '@/lib/format';

import type { PassportLinks } from '../../links';
import { VenueStamp } from '../artwork/venue-stamp';

const PREVIEW_STAMP_COUNT = 6;
/** More than any league page, so that only Other grounds needs several steps. */
const EXPANSION_STAMP_COUNT = 36;
const THREE_COLUMN_MIN_WIDTH = 360;

function StampCell({
  stamp,
  sport,
  links,
}: {
  stamp: Stamp;
  sport: Sport | undefined;
  links: PassportLinks;
}) {
  const { venue, games } = stamp;
  const [firstGame] = games;
  const status = firstGame
    ? `stamped ${formatLocalDate(firstGame.date)}, ${formatCount(games.length, 'visit')}`
    : 'not stamped';
  return (
    <Pressable
      role="button"
      aria-label={`${venue.name}, ${venue.city}, ${status}`}
      disabled={!firstGame && !links.logAtVenue}
      onPress={() => (firstGame ? links.openSubject('venue', venue.id) : links.logAtVenue?.(venue.id))}
      className="aspect-square p-0.5 active:opacity-60"
    >
      <VenueStamp stamp={stamp} sport={sport} hasPlusSign={links.logAtVenue !== undefined} />
    </Pressable>
  );
}

export function StampBookSection({
  stampBook,
  initialPageId,
  defaultLeagueId,
  links,
}: {
  stampBook: StampBook;
  /** Defaults to the page with the most stamps. */
  initialPageId?: string;
  /** Breaks a tie between pages. */
  defaultLeagueId?: string;
  links: PassportLinks;
}) {
  const { width, fontScale } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState(initialPageId);
  const [visibleCount, setVisibleCount] = useState(PREVIEW_STAMP_COUNT);

  const pages: { id: string; name: string; sport?: Sport; stamps: Stamp[]; visitedCount: number }[] = [
    ...stampBook.pages.map(({ league, stamps, visitedCount }) => ({ ...league, stamps, visitedCount })),
    {
      id: ':other',
      name: 'Other grounds',
      stamps: stampBook.otherStamps,
      visitedCount: stampBook.otherStamps.length,
    },
  ].filter(({ stamps }) => stamps.length > 0);
  const page =
    pages.find(({ id }) => id === selectedId) ??
    findMaximum(pages, ({ id, visitedCount }) => visitedCount + (id === defaultLeagueId ? 0.5 : 0));
  if (!page) return null;

  function selectPage(id: string): void {
    setSelectedId(id);
    setVisibleCount(PREVIEW_STAMP_COUNT);
  }

  const hiddenCount = page.stamps.length - visibleCount;
  return (
    <Section title="Stamp book">
      <ChipGroup
        label="Stamp book page"
        options={pages.map(({ id, name }) => ({ value: id, label: name }))}
        value={page.id}
        onChange={selectPage}
      />
      <View className="gap-2 rounded-lg border border-paper-line bg-paper p-2">
        <View className="gap-2 px-2 pt-2">
          <View className="flex-row items-baseline justify-between gap-2">
            <Text variant="title" className="shrink uppercase">
              {page.name}
            </Text>
            <Text variant="emphasis">
              {page.sport
                ? `${page.visitedCount} of ${page.stamps.length}`
                : formatCount(page.visitedCount, 'stamp')}
            </Text>
          </View>
          {page.sport && (
            <ProgressBar
              label={`${page.name} venues stamped`}
              value={page.visitedCount}
              max={page.stamps.length}
            />
          )}
        </View>
        <View className="flex-row flex-wrap gap-y-1 pt-1">
          {page.stamps.slice(0, visibleCount).map((stamp) => (
            <View
              key={stamp.venue.id}
              className={width / fontScale >= THREE_COLUMN_MIN_WIDTH ? 'w-[33.3%]' : 'w-1/2'}
            >
              <StampCell stamp={stamp} sport={page.sport} links={links} />
            </View>
          ))}
        </View>
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={`Show ${Math.min(hiddenCount, EXPANSION_STAMP_COUNT)} more`}
            onPress={() => setVisibleCount(visibleCount + EXPANSION_STAMP_COUNT)}
          />
        )}
      </View>
    </Section>
  );
}
