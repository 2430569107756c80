import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MAX_RATING } from '@/entities';
import type { OwnLog } from '@/lib/logs/own-logs';

import { GameCard } from './game-card';

export function LogBadges({ logged: { log, isPending } }: { logged: OwnLog }) {
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {log.status === 'attended' ? (
        <Badge tone="success" icon={Check} label="Attended" />
      ) : (
        <Badge icon={CalendarDays} label="Going" />
      )}
      {log.rating !== undefined && <Badge icon={Star} label={`${log.rating} of ${MAX_RATING}`} />}
      {log.isSpecial && <Badge tone="warning" icon={Sparkles} label="Special moment" />}
      {isPending && <Badge tone="warning" icon={CloudOff} label="Pending" />}
    </View>
  );
}

interface LogCardProps {
  logged: OwnLog;
  onOpenLog(logId: string): void;
  header?: ReactNode;
}

export const LogCard = memo(function LogCard({ logged, onOpenLog, header }: LogCardProps) {
  return (
    <GameCard game={logged.game} header={header} onPress={() => onOpenLog(logged.log.id)}>
      {logged.log.note !== undefined && <Text numberOfLines={2}>{logged.log.note}</Text>}
      <LogBadges logged={logged} />
    </GameCard>
  );
});
