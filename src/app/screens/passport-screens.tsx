import { useState } from 'react';

import { formatPassportCount } from '@/components/commons/passport-counts';
import { AsyncContent } from '@/components/commons/states';
import { useCurrentUser } from '@/context/session-context';
import type { CountKey, PassportFilter, User } from '@/entities';
import {
  CountList,
  LoadingCover,
  PassportOverview,
  SubjectPage,
  usePassport,
  type SubjectKind,
} from '@/features/passport';
import { DeletedUserState, PrivateUserState, useVisibleProfile } from '@/features/people';
import { joinWithDots } from '@/lib/format';

import type { ScreenProps } from '../navigation/routes';
import { useLinks } from '../navigation/use-links';
import { ScreenFrame, StackFrame } from '../screen-frame';

const LIST_TITLES: Record<CountKey, string> = {
  games: 'Games',
  venues: 'Venues',
  cities: 'Cities',
  teams: 'Teams seen',
  players: 'Players seen',
};
const SUBJECT_TITLES: Record<SubjectKind, string> = {
  venue: 'Venue',
  city: 'City',
  team: 'Team',
  player: 'Player',
};

function UserPassport({ user }: { user: User }) {
  const { getPassportLinks, openTab, pushScreen } = useLinks();
  const isOwn = useCurrentUser().id === user.id;
  const [filter, setFilter] = useState<PassportFilter>({});
  const passport = usePassport({ userId: user.id, ...filter });
  return (
    <AsyncContent result={passport} placeholder={<LoadingCover isOwn={isOwn} />}>
      {(data) => (
        <PassportOverview
          user={user}
          data={data}
          download={passport}
          filter={filter}
          onChangeFilter={setFilter}
          getLinks={(linkFilter) => getPassportLinks({ userId: user.id, ...linkFilter })}
          firstGameActions={
            isOwn
              ? { onLogGame: () => openTab('Log'), onOpenFinder: () => pushScreen('PhotoFinder') }
              : undefined
          }
        />
      )}
    </AsyncContent>
  );
}

export function PassportTab() {
  return (
    <ScreenFrame isTab title="Passport">
      <UserPassport user={useCurrentUser()} />
    </ScreenFrame>
  );
}

export function UserPassportScreen({ route }: ScreenProps<'UserPassport'>) {
  return (
    <StackFrame title="Passport">
      <AsyncContent result={useVisibleProfile(route.params.userId)} placeholder={<LoadingCover />}>
        {(profile) => {
          if (!profile) return <DeletedUserState />;
          return profile.counts ? (
            <UserPassport user={profile.user} />
          ) : (
            <PrivateUserState user={profile.user} />
          );
        }}
      </AsyncContent>
    </StackFrame>
  );
}

export function PassportListScreen({ route }: ScreenProps<'PassportList'>) {
  const { countKey, ...scope } = route.params;
  const links = useLinks().getPassportLinks(scope);
  const passport = usePassport(scope, { requiresPlayers: countKey === 'players' });
  const subtitle =
    passport.data &&
    joinWithDots(formatPassportCount(passport.data.filtered.counts, countKey), passport.data.filterLabel);
  return (
    <StackFrame title={LIST_TITLES[countKey]} subtitle={subtitle}>
      <AsyncContent result={passport}>
        {({ filtered }) => <CountList countKey={countKey} passport={filtered} links={links} />}
      </AsyncContent>
    </StackFrame>
  );
}

export function PassportSubjectScreen({ route }: ScreenProps<'PassportSubject'>) {
  const { kind, id, ...scope } = route.params;
  const links = useLinks().getPassportLinks(scope);
  const passport = usePassport(scope, { requiresPlayers: kind === 'player' });
  return (
    <StackFrame title={SUBJECT_TITLES[kind]} subtitle={passport.data?.filterLabel}>
      <AsyncContent result={passport}>
        {({ filtered }) => <SubjectPage kind={kind} id={id} passport={filtered} links={links} />}
      </AsyncContent>
    </StackFrame>
  );
}
