import { Button } from '@/components/ui/button';
import type { User } from '@/entities';

import { useFollowToggle } from '../hooks/use-follows';

const ACTIVE_LABELS = { accepted: 'Unfollow', pending: 'Cancel request' };

export function FollowButton({ user }: { user: User }) {
  const { status, isLoading, toggleFollow } = useFollowToggle(user);
  return (
    <Button
      variant={status ? 'outline' : 'solid'}
      label={status ? ACTIVE_LABELS[status] : 'Follow'}
      isLoading={isLoading}
      onPress={toggleFollow}
      className="grow"
    />
  );
}
