import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useGameDetails } from '@/context/catalogue-context';
import { getStartTime, type Game } from '@/entities';
import { formatTimeOfDay, formatWeekdayDate, joinWithDots, listGameSides } from '@/lib/format';

import { TeamBadge } from './badges';

interface GameSummaryProps {
  game: Game;
  /** The game's position within a doubleheader. */
  doubleheaderNumber?: number;
  /** Non-interactive content below the venue. */
  children?: ReactNode;
}

function GameSummary({ game, doubleheaderNumber, children }: GameSummaryProps) {
  const details = useGameDetails(game);
  const sides = listGameSides(details);
  const highestScore = Math.max(...sides.map(({ score }) => score ?? 0));
  const startTime = getStartTime(details);
  return (
    <View className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-0.5">
        <Text variant="overline">
          {joinWithDots(
            details.league.name,
            doubleheaderNumber !== undefined && `Game ${doubleheaderNumber}`,
            game.status === 'postponed' && 'Postponed',
          )}
        </Text>
        <Text variant="caption">{formatWeekdayDate(details.date)}</Text>
      </View>
      {sides.map(({ team, score }) => (
        <View key={team.id} className="flex-row items-center gap-2.5">
          <TeamBadge team={team} />
          <Text variant="emphasis" className="flex-1">
            {team.name}
          </Text>
          {score !== undefined && (
            <Text variant="title" tone={score === highestScore ? 'strong' : 'muted'}>
              {score}
            </Text>
          )}
        </View>
      ))}
      <Text variant="caption" className="pt-0.5">
        {joinWithDots(
          `${details.venue.name}, ${details.venue.city}`,
          startTime && formatTimeOfDay(startTime),
        )}
      </Text>
      {children}
    </View>
  );
}

interface GameCardProps extends GameSummaryProps {
  onPress?(): void;
  /** `header` and `footer` are outside the pressable area, so they may contain controls. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function GameCard({ onPress, header, footer, ...summary }: GameCardProps) {
  return (
    <View role="group" className="overflow-hidden rounded-lg border border-line">
      {header}
      {onPress ? (
        <Pressable role="button" onPress={onPress} className="active:opacity-60">
          <GameSummary {...summary} />
        </Pressable>
      ) : (
        <GameSummary {...summary} />
      )}
      {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
    </View>
  );
}
