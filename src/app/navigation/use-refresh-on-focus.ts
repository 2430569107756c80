import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { MINUTE_MS } from '@/entities';
import { FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

const MAX_AGE_MS = 2 * MINUTE_MS;

/** Tabs stay mounted, so their social queries are refetched on focus once they are older than `MAX_AGE_MS`. */
export function useRefreshOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        {
          queryKey: [FOLLOW_DEPENDENT_KEY],
          type: 'active',
          predicate: (query) => query.isStaleByTime(MAX_AGE_MS),
        },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
}
