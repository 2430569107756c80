import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { ScrollBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/text';
import { DayPicker } from '@/features/game-picker';
import { LogPrompts, UpcomingAndRecentLogs } from '@/features/logs';

import { useLinks } from '../navigation/use-links';
import { useOpenGame } from '../navigation/use-open-game';
import { ScreenFrame } from '../screen-frame';

function Shortcut({
  icon,
  title,
  hint,
  onPress,
}: {
  icon: IconComponent;
  title: string;
  hint: string;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-1 gap-0.5 rounded-lg border border-paper-line bg-paper p-3 active:opacity-60"
    >
      <Icon as={icon} color="ink-green" />
      <Text variant="emphasis" className="pt-1">
        {title}
      </Text>
      <Text variant="caption" tone="paper-muted">
        {hint}
      </Text>
    </Pressable>
  );
}

export function LogTab() {
  const { pushScreen, openLog, editLog, openManualEntry } = useLinks();
  const openGame = useOpenGame();

  return (
    <ScreenFrame
      isTab
      title="Log a game"
      actions={<Button variant="link" label="Manual entry" onPress={openManualEntry} className="px-2" />}
    >
      <ScrollBody>
        <LogPrompts onEditLog={editLog} />
        <View className="flex-row gap-2">
          <Shortcut
            icon={Images}
            title="Photo Finder"
            hint="From your photos"
            onPress={() => pushScreen('PhotoFinder')}
          />
          <Shortcut
            icon={ListChecks}
            title="Add a season"
            hint="By team or venue"
            onPress={() => pushScreen('SeasonSearch')}
          />
        </View>
        <DayPicker onPickGame={openGame} onEnterManually={openManualEntry} />
        <UpcomingAndRecentLogs onOpenLog={openLog} />
      </ScrollBody>
    </ScreenFrame>
  );
}
