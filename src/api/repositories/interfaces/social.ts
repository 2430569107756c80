import type { Comment, Follow, FollowStatus, GameLog, Notification } from '@/entities';

export interface FollowRepository {
  /** Returns the ids of accepted followees. */
  getFolloweeIds(userId: string): Promise<string[]>;
  /** Includes pending requests. */
  listFollowers(userId: string): Promise<Follow[]>;
  getFollowStatus(followerId: string, followeeId: string): Promise<FollowStatus | null>;
  followUser(followerId: string, followeeId: string): Promise<void>;
  unfollowUser(followerId: string, followeeId: string): Promise<void>;
  updateFollower(followerId: string, action: 'approve' | 'remove'): Promise<void>;
}

export type CommentCursor = Pick<Comment, 'createdAt' | 'id'>;

export interface CommentRepository {
  /** Returns comments in descending `createdAt` order, starting after `cursor`. */
  listComments(log: GameLog, cursor: CommentCursor | undefined, pageSize: number): Promise<Comment[]>;
  /** Idempotent for a given `comment.id`. */
  postComment(comment: Omit<Comment, 'createdAt'>): Promise<void>;
  deleteComment(userId: string, comment: Comment): Promise<void>;
}

export interface NotificationRepository {
  /** Calls `listener` with the most recent notifications, newest first. Returns an unsubscribe function. */
  observeNotifications(
    userId: string,
    listener: (notifications: Notification[]) => void,
    handleError: (error: unknown) => void,
  ): () => void;
  /** Reads at most one document. Returns an unsubscribe function. */
  observeHasUnread(userId: string, listener: (hasUnread: boolean) => void): () => void;
  markAllAsRead(userId: string): Promise<void>;
}
