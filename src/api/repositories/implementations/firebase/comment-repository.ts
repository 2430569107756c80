import { doc, serverTimestamp } from 'firebase/firestore';

import type { FirebaseClient } from './firebase-client';
import { buildCommentsQuery } from './queries';
import type { CommentRepository } from '../../interfaces';

export function createCommentRepository({
  db,
  runQuery,
  commitTransaction,
  callFunction,
}: FirebaseClient): CommentRepository {
  return {
    listComments: (log, cursor, pageSize) => runQuery(buildCommentsQuery(db, log, cursor, pageSize)),
    postComment: ({ id, ...fields }) =>
      commitTransaction(async (transaction) => {
        const commentRef = doc(db, 'comments', id);
        if ((await transaction.get(commentRef)).exists()) return;
        transaction.set(commentRef, { ...fields, createdAt: serverTimestamp() });
      }),
    deleteComment(userId, comment) {
      if (comment.userId !== userId) return callFunction('deleteLogComment', { commentId: comment.id });
      return commitTransaction(async (transaction) => {
        const stored = await transaction.get(doc(db, 'comments', comment.id));
        if (stored.exists()) transaction.delete(stored.ref);
      });
    },
  };
}
