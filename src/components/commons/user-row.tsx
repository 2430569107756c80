import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/rows';
import type { User } from '@/entities';

import { Avatar } from './badges';

export function UserRow({
  user,
  onOpenUser,
  actions,
}: {
  user: User;
  onOpenUser(userId: string): void;
  actions?: ReactNode;
}) {
  return (
    <LinkRow
      isCompact
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={`@${user.handle}`}
      actions={actions}
      onPress={() => onOpenUser(user.id)}
    />
  );
}
