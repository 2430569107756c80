import { FlatList, Pressable, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import {
  findNearestIncompletePage,
  findNextMilestone,
  getAccoladeKey,
  type AccoladeType,
  type Passport,
  type ReferenceIndex,
} from '@/entities';
import { formatCount, formatLocalDate } from '@/lib/format';

import { getAccoladeTitle } from '../../accolade-text';
import type { PassportLinks } from '../../links';
import { AccoladeEmblem } from '../artwork/accolade-emblem';

const SHELF_ORDER: AccoladeType[] = ['league', 'milestone', 'venue', 'special'];

interface ShelfTile {
  id: string;
  type: AccoladeType;
  emblemLabel: string;
  title: string;
  dateLabel: string;
  earnedAt: number;
  note?: string;
  onPress(): void;
}

function listShelfTiles(passport: Passport, reference: ReferenceIndex, links: PassportLinks): ShelfTile[] {
  const gamesByLogId = new Map(passport.games.map((game) => [game.log.id, game]));
  const tiles = passport.accolades.flatMap((accolade): ShelfTile | [] => {
    const { type, subjectId, earnedAt, logId } = accolade;
    const game = gamesByLogId.get(logId);
    if (!game || type === 'venue') return [];
    return {
      id: getAccoladeKey(accolade),
      type,
      earnedAt,
      emblemLabel: subjectId,
      title: getAccoladeTitle(accolade, reference),
      dateLabel: formatLocalDate(game.date),
      note: type === 'special' ? game.log.note : undefined,
      onPress: () => links.openLog(logId),
    };
  });

  const latestVisit = passport.venues.at(-1)?.games[0];
  if (latestVisit) {
    tiles.push({
      id: 'venues',
      type: 'venue',
      earnedAt: latestVisit.game.startAt,
      emblemLabel: String(passport.venues.length),
      title: formatCount(passport.venues.length, 'venue stamp'),
      dateLabel: formatLocalDate(latestVisit.date),
      onPress: () => links.openList('venues'),
    });
  }
  return tiles.sort(
    (left, right) =>
      SHELF_ORDER.indexOf(left.type) - SHELF_ORDER.indexOf(right.type) || right.earnedAt - left.earnedAt,
  );
}

function Tile({ tile }: { tile: ShelfTile }) {
  return (
    <Pressable
      role="button"
      onPress={tile.onPress}
      className="flex-row items-center rounded-lg border border-paper-line bg-paper active:opacity-60"
    >
      <View className="w-32 items-center self-start px-1.5 py-3">
        <AccoladeEmblem type={tile.type} label={tile.emblemLabel} size={72} />
        <Text variant="label" tone="strong" className="pt-2 text-center">
          {tile.title}
        </Text>
        <Text variant="caption" tone="paper-muted" className="text-center">
          {tile.dateLabel}
        </Text>
      </View>
      {tile.note !== undefined && (
        <Text variant="caption" tone="strong" numberOfLines={6} className="w-36 pr-3">
          “{tile.note}”
        </Text>
      )}
    </Pressable>
  );
}

function Goal({ title, value, max }: { title: string; value: number; max: number }) {
  return (
    <View className="gap-1.5 pt-1">
      <View className="flex-row justify-between gap-2">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        <Text variant="caption" className="shrink-0">
          {max - value} to go
        </Text>
      </View>
      <ProgressBar label={title} value={value} max={max} />
    </View>
  );
}

export function AccoladeShelf({
  passport,
  privateGameCount,
  links,
}: {
  passport: Passport;
  privateGameCount: number;
  links: PassportLinks;
}) {
  const { reference } = useCatalogue();
  const gameCount = passport.counts.games + privateGameCount;
  const nextMilestone = findNextMilestone(gameCount);
  const nearestPage = findNearestIncompletePage(passport.stampBook);
  return (
    <Section title="Accolades">
      <View className="-mx-4">
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          initialNumToRender={4}
          contentContainerClassName="gap-2 px-4"
          data={listShelfTiles(passport, reference, links)}
          renderItem={({ item }) => <Tile tile={item} />}
        />
      </View>
      {nextMilestone !== undefined && (
        <Goal title={`Next milestone: ${nextMilestone} games`} value={gameCount} max={nextMilestone} />
      )}
      {nearestPage && (
        <Goal
          title={`Every ${nearestPage.league.name} venue`}
          value={nearestPage.visitedCount}
          max={nearestPage.stamps.length}
        />
      )}
    </Section>
  );
}
