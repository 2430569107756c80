import Armchair from 'lucide-react-native/icons/armchair';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { GameCard } from '@/components/commons/game-card';
import { LogBadges } from '@/components/commons/log-card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { OwnLog } from '@/lib/logs/own-logs';

import { PhotoGallery } from './photo-gallery';

export function LogSummary({ logged }: { logged: OwnLog }) {
  const { log, game } = logged;
  return (
    <>
      <GameCard game={game}>
        <LogBadges logged={logged} />
      </GameCard>
      {log.seat !== undefined && (
        <View className="flex-row gap-2">
          <Icon as={Armchair} color="muted" />
          <Text className="flex-1">{log.seat}</Text>
        </View>
      )}
      {log.photoIds.length > 0 && <PhotoGallery log={log} />}
      {log.note !== undefined && (
        <View className="rounded-lg border border-paper-line bg-paper p-4">
          <Text selectable tone="strong">
            {log.note}
          </Text>
        </View>
      )}
      {game.source === 'manual' && (
        <Notice icon={Lock} message="You entered this game yourself, so only you can see it." />
      )}
    </>
  );
}
