import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { getInitialFollowStatus, type Follow, type FollowStatus, type User } from '@/entities';
import { refreshQueries } from '@/lib/query-cache';
import { FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

const FOLLOWERS_KEY = [FOLLOW_DEPENDENT_KEY, 'followers'];

/** `status` is optimistic: it shows the requested state while the write is in flight. */
export function useFollowToggle(followee: User) {
  const { follows } = useServices();
  const { userId } = useSession();
  const { showError } = useFeedback();
  const queryClient = useQueryClient();
  const queryKey = [FOLLOW_DEPENDENT_KEY, 'follow-status', followee.id];
  const stored = useQuery({
    queryKey,
    queryFn: () => follows.getFollowStatus(userId, followee.id),
    staleTime: 0,
  });
  const change = useMutation({
    mutationFn: (status: FollowStatus | null) =>
      status ? follows.followUser(userId, followee.id) : follows.unfollowUser(userId, followee.id),
    onError: showError,
    onSuccess(_, status) {
      queryClient.setQueryData(queryKey, status);
      void refreshQueries(queryClient, [FOLLOW_DEPENDENT_KEY]);
    },
  });

  const status = change.isPending ? change.variables : stored.data;
  function toggleFollow(): void {
    if (!change.isPending) change.mutate(status ? null : getInitialFollowStatus(followee.privacy));
  }
  return { status, isLoading: stored.isPending, toggleFollow };
}

function partitionFollowers(follows: Follow[]) {
  const listIds = (status: FollowStatus) =>
    follows.filter((follow) => follow.status === status).map((follow) => follow.followerId);
  return { acceptedIds: listIds('accepted'), pendingIds: listIds('pending') };
}

export function useFollowerIds() {
  const { follows } = useServices();
  const { userId } = useSession();
  return useQuery({
    queryKey: FOLLOWERS_KEY,
    queryFn: () => follows.listFollowers(userId),
    select: partitionFollowers,
    staleTime: 0,
  });
}

export function useFollowerDecision(followerId: string) {
  const { follows } = useServices();
  const { showError } = useFeedback();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: 'approve' | 'remove') => follows.updateFollower(followerId, action),
    onError: showError,
    onSuccess: () => refreshQueries(queryClient, FOLLOWERS_KEY),
  });
}
