import Lock from 'lucide-react-native/icons/lock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { EmptyState } from '@/components/commons/states';
import type { User } from '@/entities';

export function DeletedUserState() {
  return (
    <EmptyState
      icon={UserRoundX}
      title="This fan isn't on Grandstamp"
      hint="The account may have been deleted."
    />
  );
}

export function PrivateUserState({ user }: { user: User }) {
  return (
    <EmptyState
      icon={Lock}
      title="These games are for followers only"
      hint={`You'll see them once ${user.displayName} approves your follow.`}
    />
  );
}
