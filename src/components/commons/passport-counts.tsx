import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { COUNT_KEYS, type CountKey, type PassportCounts } from '@/entities';
import { formatCount, formatNumber } from '@/lib/format';

const SINGULAR_NOUNS: Record<CountKey, string> = {
  games: 'game',
  venues: 'venue',
  cities: 'city',
  teams: 'team',
  players: 'player',
};

export function formatPassportCount(counts: PassportCounts, key: CountKey): string {
  return formatCount(counts[key], SINGULAR_NOUNS[key], key);
}

interface CountsRowProps {
  counts: PassportCounts;
  onOpenList(key: CountKey): void;
  isOnCover?: boolean;
  /** A count that is not known yet. */
  pendingKey?: CountKey;
}

export function CountsRow({ counts, onOpenList, isOnCover, pendingKey }: CountsRowProps) {
  return (
    <View className="flex-row flex-wrap">
      {COUNT_KEYS.map((key) => (
        <Pressable
          key={key}
          role="button"
          aria-label={key === pendingKey ? key : formatPassportCount(counts, key)}
          onPress={() => onOpenList(key)}
          className="min-w-11 grow items-center px-1 py-2 active:opacity-60"
        >
          <Text variant="title" tone={isOnCover ? 'gold' : 'strong'}>
            {key === pendingKey ? '–' : formatNumber(counts[key])}
          </Text>
          <Text variant="caption" tone={isOnCover ? 'on-cover' : 'muted'} className="capitalize">
            {counts[key] === 1 ? SINGULAR_NOUNS[key] : key}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
