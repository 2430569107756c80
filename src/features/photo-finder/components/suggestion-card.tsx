import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import { GameCard } from '@/components/commons/game-card';
import { Thumbnail } from '@/components/commons/thumbnail';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/services-context';
import { useOwnLogs } from '@/context/session-context';
import type { Game, MatchedPhoto } from '@/entities';
import { formatCount, formatMeters, joinWithDots } from '@/lib/format';

import type { Suggestions } from '../hooks/use-suggestions';

const THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 54;

interface SuggestionCardProps extends Pick<Suggestions, 'addGames' | 'dismissGames' | 'openPhotoSelection'> {
  game: Game;
  photos: MatchedPhoto[];
  distanceMeters: number;
  doubleheaderNumber: number | undefined;
  isSaving: boolean;
  onOpenLog(logId: string): void;
}

export const SuggestionCard = memo(function SuggestionCard(props: SuggestionCardProps) {
  const {
    game,
    photos,
    distanceMeters,
    doubleheaderNumber,
    isSaving,
    addGames,
    dismissGames,
    openPhotoSelection,
    onOpenLog,
  } = props;
  const { cameraRoll, mediaStore } = useServices();
  const logged = useOwnLogs().logsByGameId.get(game.id);

  const actions = logged ? (
    <Button
      variant="outline"
      icon={Check}
      label="Added · View log"
      onPress={() => onOpenLog(logged.log.id)}
    />
  ) : (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      <Button label="Add" isLoading={isSaving} onPress={() => addGames([{ game }])} className="grow" />
      {mediaStore && (
        <Button
          variant="outline"
          label="Add with photos"
          isDisabled={isSaving}
          onPress={() => openPhotoSelection({ game, photos })}
          className="grow"
        />
      )}
      <Button
        variant="link"
        label="Dismiss"
        isDisabled={isSaving}
        onPress={() => dismissGames([game])}
        className="grow"
      />
    </View>
  );

  return (
    <GameCard game={game} doubleheaderNumber={doubleheaderNumber} footer={actions}>
      <View className="flex-row gap-1.5 pt-1">
        {photos.slice(0, THUMBNAIL_COUNT).map((photo) => (
          <Thumbnail key={photo.id} uri={cameraRoll.getUri(photo.id)} size={THUMBNAIL_SIZE} />
        ))}
      </View>
      <Text variant="label">
        {joinWithDots(formatCount(photos.length, 'photo'), `${formatMeters(distanceMeters)} from the venue`)}
      </Text>
    </GameCard>
  );
});
