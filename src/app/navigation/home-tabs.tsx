import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Stamp from 'lucide-react-native/icons/stamp';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { STRONG_FONT, useThemeColors } from '@/components/ui/theme';
import { useCurrentGames } from '@/features/game-picker';
import { usePhotoFailureToast, usePromptedGameIds } from '@/features/logs';
import { useHasUnreadNotifications } from '@/features/notifications';
import { useStampBanner } from '@/features/passport';

import type { TabParams } from './routes';
import { useLinks } from './use-links';
import { LogTab } from '../screens/log-tab';
import { PassportTab } from '../screens/passport-screens';
import { ProfileTab } from '../screens/profile-screens';
import { FeedTab } from '../screens/social-screens';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParams>();

function TabIcon({
  icon,
  isFocused,
  hasBadge,
}: {
  icon: IconComponent;
  isFocused: boolean;
  hasBadge?: boolean;
}) {
  return (
    <View>
      <Icon as={icon} size={24} color={isFocused ? 'tab-active' : 'tab-idle'} />
      {hasBadge && (
        <View className="absolute -right-1 -top-0.5 h-3 w-3 rounded-full border-2 border-background bg-danger" />
      )}
    </View>
  );
}

function FeedTabIcon({ isFocused }: { isFocused: boolean }) {
  return <TabIcon icon={Newspaper} isFocused={isFocused} hasBadge={useHasUnreadNotifications()} />;
}

function LogTabIcon({ isFocused }: { isFocused: boolean }) {
  return <TabIcon icon={CirclePlus} isFocused={isFocused} hasBadge={usePromptedGameIds().length > 0} />;
}

const TAB_OPTIONS: Record<keyof TabParams, BottomTabNavigationOptions> = {
  Feed: { tabBarIcon: ({ focused }) => <FeedTabIcon isFocused={focused} /> },
  Log: { tabBarIcon: ({ focused }) => <LogTabIcon isFocused={focused} /> },
  Passport: { tabBarIcon: ({ focused }) => <TabIcon icon={Stamp} isFocused={focused} /> },
  Profile: { tabBarIcon: ({ focused }) => <TabIcon icon={UserRound} isFocused={focused} /> },
};

/** Runs on every screen, because Home stays at the bottom of the stack. */
function SessionEffects() {
  const { openTab } = useLinks();
  useCurrentGames();
  usePhotoFailureToast();
  useStampBanner(() => openTab('Passport'));
  return null;
}

export function HomeTabs() {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <>
      <SessionEffects />
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={({ route }) => ({
          ...TAB_OPTIONS[route.name],
          headerShown: false,
          tabBarActiveTintColor: colors['tab-active'],
          tabBarInactiveTintColor: colors['tab-idle'],
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: STRONG_FONT, fontWeight: 'normal', fontSize: 11, lineHeight: 16 },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        })}
      >
        <Tabs.Screen name="Feed" component={FeedTab} />
        <Tabs.Screen name="Log" component={LogTab} />
        <Tabs.Screen name="Passport" component={PassportTab} />
        <Tabs.Screen name="Profile" component={ProfileTab} />
      </Tabs.Navigator>
    </>
  );
}
