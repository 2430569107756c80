import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getErrorCode } from '@/api/repositories/interfaces';
import type { AsyncResult } from '@/components/commons/states';
import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { useFolloweeIds, useHiddenTagLogIds, useUsersByIds } from '@/context/user-queries';
import { removeDuplicates, type GameLog, type User } from '@/entities';
import { FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

import { useFollowerIds } from './use-follows';

const SEARCH_DEBOUNCE_MS = 200;

export function usePeopleSearch(text: string) {
  const { profiles } = useServices();
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useQuery({
    queryKey: ['people-search', debouncedText],
    queryFn: () => profiles.searchUsers(debouncedText),
    enabled: debouncedText !== '',
  });
}

/** `data` is null for a deleted user. `counts` is null if the user's privacy hides their games. */
export function useVisibleProfile(userId: string) {
  const { profiles, sharedLogs } = useServices();
  return useQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'profile', userId],
    staleTime: 0,
    queryFn: async () => {
      const [user, shared] = await Promise.all([
        profiles.getUser(userId),
        sharedLogs.getPassportCounts(userId).catch((error: unknown) => {
          if (getErrorCode(error) === 'denied') return null;
          throw error;
        }),
      ]);
      return user && { user, counts: shared?.counts ?? null };
    },
  });
}

/** Returns the signed-in user's followers and followees. */
export function useTaggableUsers(): AsyncResult<User[]> {
  const followees = useFolloweeIds();
  const followers = useFollowerIds();
  const userIds =
    followees.data && followers.data && removeDuplicates([...followees.data, ...followers.data.acceptedIds]);
  const users = useUsersByIds(userIds ?? []);
  const results = [followees, followers, users];
  return {
    data: userIds && users.data,
    error: results.find(({ error }) => error)?.error,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}

/** Returns the users tagged on `log`, without the signed-in user if they have hidden their tag. */
export function useVisibleTags(log: GameLog) {
  const { sharedLogs } = useServices();
  const { userId } = useSession();
  const { showError } = useFeedback();
  const hidden = useHiddenTagLogIds(log.taggedUserIds.includes(userId));
  const isOwnTagVisible = hidden.data?.includes(log.id) === false;
  const users = useUsersByIds(log.taggedUserIds.filter((id) => id !== userId || isOwnTagVisible));
  const hiding = useMutation({
    mutationFn: () => sharedLogs.hideTag(userId, log.id),
    onError: showError,
    onSuccess: () => hidden.refetch(),
  });
  return { users, hideOwnTag: () => hiding.mutate(), isHiding: hiding.isPending };
}
