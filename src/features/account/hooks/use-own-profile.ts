import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { PERSISTED_QUERY } from '@/lib/query-cache';

export const OWN_PROFILE_KEY = ['own-profile'];

/** `data` is null for a user who has not completed onboarding. */
export function useOwnProfile() {
  const { profiles } = useServices();
  const { userId } = useSession();
  return useQuery({ ...PERSISTED_QUERY, queryKey: OWN_PROFILE_KEY, queryFn: () => profiles.getUser(userId) });
}
