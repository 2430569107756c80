import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import * as z from 'zod';

import { ServiceError, type CommentCursor } from '@/api/repositories/interfaces';
import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { commentBodySchema, createRandomId, type Comment, type GameLog } from '@/entities';
import { useForm } from '@/lib/hooks/use-form';
import { UNKNOWN_TIMESTAMP } from '@/lib/logs/own-logs';
import { refreshQueries } from '@/lib/query-cache';

const COMMENTS_KEY = 'comments';
const PAGE_SIZE = 30;

export type CommentDraft = ReturnType<typeof useCommentDraft>;

/** Returns the loaded comments, oldest first. */
export function useCommentThread(log: GameLog) {
  const { comments } = useServices();
  const isLogOnServer = log.createdAt !== UNKNOWN_TIMESTAMP;
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [COMMENTS_KEY, log.id, log.createdAt],
    enabled: isLogOnServer,
    staleTime: 0,
    initialPageParam: undefined as CommentCursor | undefined,
    queryFn: ({ pageParam }) => comments.listComments(log, pageParam, PAGE_SIZE),
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
  });
  return {
    data: isLogOnServer ? data?.pages.flat().reverse() : [],
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  };
}

export function useCommentDeletion() {
  const { comments } = useServices();
  const { userId } = useSession();
  const { showError } = useFeedback();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment: Comment) => comments.deleteComment(userId, comment),
    onError: showError,
    onSuccess: (_, comment) => refreshQueries(queryClient, [COMMENTS_KEY, comment.logId]),
  });
}

export function useCommentDraft(log: GameLog) {
  const { comments } = useServices();
  const { userId, logStore } = useSession();
  const queryClient = useQueryClient();
  const form = useForm({ body: '' });
  // A retry of the same text reuses its id, so a post whose reply was lost is not duplicated.
  const lastAttemptRef = useRef<{ id: string; body: string }>(null);

  function postComment(onPosted: () => void): Promise<void> {
    return form.submitForm(z.object({ body: commentBodySchema }), async ({ body }) => {
      if (log.createdAt === UNKNOWN_TIMESTAMP) {
        await logStore.syncLogs();
        if (logStore.syncError.getState()) throw new ServiceError('offline', `Log ${log.id} has not synced`);
      }
      const id = lastAttemptRef.current?.body === body ? lastAttemptRef.current.id : createRandomId();
      lastAttemptRef.current = { id, body };
      await comments.postComment({ id, body, userId, logId: log.id, logOwnerId: log.userId });
      lastAttemptRef.current = null;
      form.setValue('body', '');
      await refreshQueries(queryClient, [COMMENTS_KEY, log.id]);
      onPosted();
    });
  }

  return { ...form, postComment };
}
