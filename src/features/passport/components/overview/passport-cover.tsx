import { Pressable, View } from 'react-native';

import { BrandMark, CoverBackground } from '@/components/commons/brand';
import { CountsRow } from '@/components/commons/passport-counts';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import { isDefined, type SeenTeam, type Team, type User } from '@/entities';
import { formatMonth, formatRecord, joinWithDots } from '@/lib/format';

import type { PassportData } from '../../hooks/use-passport';
import type { PassportLinks } from '../../links';

const LONG_NAME_LENGTH = 24;

function FavoriteTeamRow({
  team,
  seen,
  onPress,
}: {
  team: Team;
  seen: SeenTeam | undefined;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      disabled={!seen}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 border-t border-gold/20 py-1 active:opacity-60"
    >
      <Text variant="label" tone="on-cover" className="flex-1">
        {team.name}
      </Text>
      <Text variant={seen ? 'emphasis' : 'caption'} tone="gold">
        {seen ? formatRecord(seen.record) : 'Not seen yet'}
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
  const favoriteTeams = user.favoriteTeamIds.map((id) => reference.teamsById.get(id)).filter(isDefined);

  return (
    <CoverBackground className="rounded-2xl p-1.5">
      <View className="rounded-xl border border-gold/50">
        <View className="items-center gap-1 px-3 pb-4 pt-5">
          <Text variant="overline" tone="gold">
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
            {joinWithDots(`@${user.handle}`, firstGame && `Fan since ${formatMonth(firstGame.date)}`)}
          </Text>
        </View>
        <View className="px-4">
          {favoriteTeams.map((team) => {
            const seen = filtered.teams.find((candidate) => candidate.team.id === team.id);
            if (!seen && filterLabel) return null;
            return (
              <FavoriteTeamRow
                key={team.id}
                team={team}
                seen={seen}
                onPress={() => links.openSubject('team', team.id)}
              />
            );
          })}
        </View>
        <View className="border-t border-gold/50 px-0.5 py-1.5">
          <CountsRow isOnCover counts={filtered.counts} onOpenList={links.openList} />
          <Text variant="overline" tone="gold" className="pb-1 text-center">
            {filterLabel || 'All time'}
          </Text>
        </View>
      </View>
    </CoverBackground>
  );
}
