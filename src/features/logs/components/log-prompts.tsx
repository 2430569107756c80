import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useGameDetails } from '@/context/catalogue-context';
import { useOwnLogs } from '@/context/session-context';
import type { Game } from '@/entities';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import { formatCount, formatMatchup, formatWeekdayDate, joinWithDots } from '@/lib/format';

import { useLogActions } from '../hooks/use-log-actions';
import { usePromptedGameIds } from '../hooks/use-prompted-game-ids';

const DOUBLE_TAP_INTERVAL_MS = 500;
const MAX_VISIBLE_PROMPT_COUNT = 2;

function PromptCard({
  title,
  game,
  message,
  children,
}: {
  title: string;
  game: Game;
  message?: string;
  children: ReactNode;
}) {
  const details = useGameDetails(game);
  // A card that replaces an answered one must not receive the second tap of a double tap.
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="group" aria-label={title} className="gap-1 rounded-lg border border-paper-line bg-paper p-4">
      <Text variant="title">{title}</Text>
      <Text>
        {joinWithDots(
          formatMatchup(details),
          formatWeekdayDate(details.date),
          game.status === 'postponed' && 'Postponed',
        )}
      </Text>
      {message !== undefined && <Text tone="danger">{message}</Text>}
      <View className="flex-row flex-wrap gap-2 pt-2">
        {children}
        {!isInteractive && <View collapsable={false} className="absolute inset-0" />}
      </View>
    </View>
  );
}

interface LogPromptsProps {
  /** If set, only this game's prompt is shown. */
  onlyGameId?: string;
  onEditLog(gameId: string): void;
}

function LogPrompt({ gameId, onEditLog }: { gameId: string; onEditLog(gameId: string): void }) {
  const { logsByGameId, rejectedByGameId } = useOwnLogs();
  const actions = useLogActions();
  const rejected = rejectedByGameId.get(gameId);
  const logged = logsByGameId.get(gameId);

  if (rejected?.rejection && rejected.rejection !== 'game-started') {
    return (
      <PromptCard
        title={rejected.edit ? "This log didn't save" : "This log wasn't deleted"}
        game={rejected.game}
        message={ERROR_MESSAGES[rejected.rejection]}
      >
        {rejected.edit ? (
          <Button label="Fix" onPress={() => onEditLog(gameId)} className="grow" />
        ) : (
          <Button label="Try again" onPress={() => actions.deleteLog(rejected.game)} className="grow" />
        )}
        <Button
          variant="outline"
          label="Discard"
          onPress={() => actions.discardEntry(rejected)}
          className="grow"
        />
      </PromptCard>
    );
  }

  const game = (rejected ?? logged)?.game;
  const content = rejected?.edit?.content ?? logged?.log;
  if (!game || !content) return null;
  return (
    <PromptCard title="Did you go?" game={game}>
      <Button label="I was there" onPress={() => actions.confirmAttendance(game, content)} className="grow" />
      <Button
        variant="outline"
        label="I didn't go"
        onPress={() => actions.denyAttendance(game)}
        className="grow"
      />
    </PromptCard>
  );
}

/** Asks about Going logs whose game has ended, and about changes that the server refused. */
export function LogPrompts({ onlyGameId, onEditLog }: LogPromptsProps) {
  const gameIds = usePromptedGameIds().filter((gameId) => onlyGameId === undefined || gameId === onlyGameId);
  const hiddenCount = gameIds.length - MAX_VISIBLE_PROMPT_COUNT;
  return (
    <>
      {gameIds.slice(0, MAX_VISIBLE_PROMPT_COUNT).map((gameId, index) => (
        <LogPrompt key={`${index} ${gameId}`} gameId={gameId} onEditLog={onEditLog} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption">{formatCount(hiddenCount, 'more game')} to check after these.</Text>
      )}
    </>
  );
}
