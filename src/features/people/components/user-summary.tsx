import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/commons/badges';
import { CountsRow } from '@/components/commons/passport-counts';
import { Badge } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import { isDefined, type CountKey, type PassportCounts, type User } from '@/entities';
import { joinWithDots } from '@/lib/format';

interface UserSummaryProps {
  user: User;
  counts: PassportCounts | null | undefined;
  onOpenList(key: CountKey): void;
  /** Buttons, laid out in a row. */
  children: ReactNode;
}

export function UserSummary({ user, counts, onOpenList, children }: UserSummaryProps) {
  const { reference } = useCatalogue();
  const teams = user.favoriteTeamIds.map((id) => reference.teamsById.get(id)).filter(isDefined);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar isLarge user={user} />
        <View className="flex-1">
          <Text variant="title">{user.displayName}</Text>
          <Text variant="caption">
            {joinWithDots(`@${user.handle}`, user.privacy === 'public' ? 'Public' : 'Followers only')}
          </Text>
        </View>
      </View>
      {teams.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {teams.map((team) => (
            <Badge key={team.id} label={team.name} />
          ))}
        </View>
      )}
      {counts && (
        <View className="rounded-lg border border-line">
          <CountsRow counts={counts} onOpenList={onOpenList} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
