import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';

import type { CountKey } from '@/entities';
import type { SeasonSubject } from '@/features/game-picker';
import type { ManualGameDefaults } from '@/features/logs';
import type { PassportScope, SubjectKind } from '@/features/passport';
import type { ConnectionKind } from '@/features/people';

export type TabParams = Record<'Feed' | 'Log' | 'Passport' | 'Profile', undefined>;

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  LogForm: { gameId: string };
  ManualEntry: ManualGameDefaults | undefined;
  LogDetail: { logId: string };
  SeasonSearch: undefined;
  Season: SeasonSubject;
  PhotoFinder: undefined;
  UserPassport: { userId: string };
  PassportList: PassportScope & { countKey: CountKey };
  PassportSubject: PassportScope & { kind: SubjectKind; id: string };
  User: { userId: string };
  FindPeople: undefined;
  Connections: { kind: ConnectionKind };
  TaggedLogs: undefined;
  Notifications: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Password: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Feed: 'feed', Log: 'log', Passport: 'passport', Profile: 'profile' } },
      LogForm: 'games/:gameId/log',
      ManualEntry: 'manual-entry',
      LogDetail: 'logs/:logId',
      SeasonSearch: 'seasons',
      Season: 'seasons/:kind(team|venue)/:id',
      PhotoFinder: 'photo-finder',
      UserPassport: 'fans/:userId/passport',
      PassportList: {
        path: 'fans/:userId/passport/:countKey(games|venues|cities|teams|players)',
        parse: { year: Number },
      },
      PassportSubject: {
        path: 'fans/:userId/passport/:kind(venue|city|team|player)/:id',
        parse: { year: Number },
      },
      User: 'fans/:userId',
      FindPeople: 'find-people',
      Connections: 'connections/:kind(followers|following|requests)',
      TaggedLogs: 'tagged',
      Notifications: 'notifications',
      EditProfile: 'settings/profile',
      Settings: 'settings',
      Password: 'settings/password',
      DeleteAccount: 'settings/delete-account',
      About: 'about',
    },
  },
};
