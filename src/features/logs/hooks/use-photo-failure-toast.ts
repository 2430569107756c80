import { useEffect } from 'react';

import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import { removeDuplicates } from '@/entities';
import { formatCount, joinWithAnd } from '@/lib/format';
import { useStore } from '@/lib/hooks/use-store';
import type { PhotoFailure } from '@/lib/logs/photo-staging';

const FAILURE_REASONS: Record<PhotoFailure, string> = {
  unreadable: "a file couldn't be read",
  'storage-full': 'photo storage is full',
  'upload-failed': 'an upload was refused',
  'over-limit': 'the log is full',
};

/** Tells the user whenever a log was saved without some of its photos. */
export function usePhotoFailureToast(): void {
  const failures = useStore(useSession().logStore.lastPhotoFailures);
  const { showToast } = useFeedback();
  useEffect(() => {
    if (failures.length === 0) return;
    const reasons = joinWithAnd(removeDuplicates(failures).map((failure) => FAILURE_REASONS[failure]));
    showToast({ message: `Saved without ${formatCount(failures.length, 'photo')}: ${reasons}.` });
  }, [failures, showToast]);
}
