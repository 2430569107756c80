import { Pressable, View } from 'react-native';

import { BrandMark } from '@/components/commons/brand';
import { CountsRow } from '@/components/commons/passport-counts';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import { isDefined, type SeenTeam, type User } from '@/entities';
import { formatMonth, formatRecord, joinWithDots } from '@/lib/format';

import { CoverFrame } from './cover-frame';
import type { PassportData } from '../../hooks/use-passport';
import type { PassportLinks } from '../../links';
import { isAwaitingPlayers } from '../../passport-source';

const LONG_NAME_LENGTH = 24;

function FavoriteTeamRow({ seen, onPress }: { seen: SeenTeam; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="mx-4 min-h-11 flex-row items-center gap-3 border-t border-gold/20 py-1 active:opacity-60"
    >
      <Text variant="label" tone="on-cover" className="flex-1">
        {seen.team.name}
      </Text>
      <Text variant="emphasis" tone="gold">
        {formatRecord(seen.record)}
      </Text>
    </Pressable>
  );
}

export function PassportCover({
  user,
  data,
  links,
}: {
  user: User;
  data: PassportData;
  links: PassportLinks;
}) {
  const { reference } = useCatalogue();
  const { allTime, filtered, filterLabel } = data;
  const [firstGame] = allTime.games;
  const isPlayerCountKnown = filtered.counts.players > 0 || !isAwaitingPlayers(data);
  const favoriteTeams = user.favoriteTeamIds.map((id) => reference.teamsById.get(id)).filter(isDefined);
  const unseenTeams = favoriteTeams.filter(({ id }) => !allTime.teams.some(({ team }) => team.id === id));

  return (
    <CoverFrame>
      <View className="items-center gap-1 px-3 pb-4 pt-5">
        <Text variant="overline" tone="gold" className="text-center">
          Grandstamp · Fan passport
        </Text>
        <View className="py-2">
          <BrandMark size={64} />
        </View>
        <Text
          variant={user.displayName.length > LONG_NAME_LENGTH ? 'title' : 'display'}
          tone="gold"
          className="max-w-full text-center uppercase"
        >
          {user.displayName}
        </Text>
        <Text variant="caption" tone="on-cover" className="text-center">
          {joinWithDots(
            `@${user.handle}`,
            firstGame && `Fan since ${formatMonth(firstGame.date)}`.replaceAll(' ', '\u00a0'),
          )}
        </Text>
      </View>
      <View className="border-t border-gold/50 px-0.5 py-1.5">
        {filterLabel !== '' && (
          <Text variant="overline" tone="gold" className="pt-1 text-center">
            {filterLabel}
          </Text>
        )}
        <CountsRow
          isOnCover
          counts={filtered.counts}
          pendingKey={isPlayerCountKnown ? undefined : 'players'}
          onOpenList={links.openList}
        />
      </View>
      {favoriteTeams.map(({ id }) => {
        const seen = filtered.teams.find(({ team }) => team.id === id);
        return seen && <FavoriteTeamRow key={id} seen={seen} onPress={() => links.openSubject('team', id)} />;
      })}
      {unseenTeams.length > 0 && (
        <Text variant="caption" tone="on-cover" className="mx-4 mb-3 text-center">
          Still to see: {unseenTeams.map(({ name }) => name).join(', ')}
        </Text>
      )}
    </CoverFrame>
  );
}
