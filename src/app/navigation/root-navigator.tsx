import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useThemeColors } from '@/components/ui/theme';

import { HomeTabs } from './home-tabs';
import { LINKING, type StackParams } from './routes';
import {
  AboutScreen,
  DeleteAccountScreen,
  EditProfileScreen,
  PasswordScreen,
  SettingsScreen,
} from '../screens/account-screens';
import { LogDetailScreen } from '../screens/log-detail-screen';
import { LogFormScreen, ManualEntryScreen } from '../screens/log-form-screens';
import { PassportListScreen, PassportSubjectScreen, UserPassportScreen } from '../screens/passport-screens';
import { PhotoFinderScreen } from '../screens/photo-finder-screen';
import { UserScreen } from '../screens/profile-screens';
import { SeasonScreen, SeasonSearchScreen } from '../screens/season-screens';
import {
  ConnectionsScreen,
  FindPeopleScreen,
  NotificationListScreen,
  TaggedLogsScreen,
} from '../screens/social-screens';

const Stack = createNativeStackNavigator<StackParams>();

const HOME_STATE = { routes: [{ name: 'Home' }] };

/** The link that launched the app applies to the first sign-in only, not to a later account. */
let hasHandledLaunchLink = false;

function markLaunchLinkHandled(): void {
  hasHandledLaunchLink = true;
}

export function RootNavigator() {
  const { background, line, strong } = useThemeColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card: background, border: line, text: strong },
  };
  return (
    <NavigationContainer
      linking={LINKING}
      initialState={hasHandledLaunchLink ? HOME_STATE : undefined}
      onReady={markLaunchLinkHandled}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="LogForm" component={LogFormScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen name="LogDetail" component={LogDetailScreen} />
        <Stack.Screen name="SeasonSearch" component={SeasonSearchScreen} />
        <Stack.Screen name="Season" component={SeasonScreen} />
        <Stack.Screen name="PhotoFinder" component={PhotoFinderScreen} />
        <Stack.Screen name="UserPassport" component={UserPassportScreen} />
        <Stack.Screen name="PassportList" component={PassportListScreen} />
        <Stack.Screen name="PassportSubject" component={PassportSubjectScreen} />
        <Stack.Screen name="User" component={UserScreen} />
        <Stack.Screen name="FindPeople" component={FindPeopleScreen} />
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="TaggedLogs" component={TaggedLogsScreen} />
        <Stack.Screen name="Notifications" component={NotificationListScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
