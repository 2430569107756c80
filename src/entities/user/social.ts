import * as z from 'zod';

import type { Privacy } from './user';
import { limitLength } from '../common/length-limit';

export const MAX_COMMENT_LENGTH = 500;

export type FollowStatus = 'pending' | 'accepted';

export interface Follow {
  followerId: string;
  followeeId: string;
  status: FollowStatus;
  createdAt: number;
}

export function getFollowId(followerId: string, followeeId: string): string {
  return `${followerId}_${followeeId}`;
}

export function getInitialFollowStatus(followeePrivacy: Privacy): FollowStatus {
  return followeePrivacy === 'public' ? 'accepted' : 'pending';
}

export interface Comment {
  id: string;
  logId: string;
  logOwnerId: string;
  userId: string;
  body: string;
  createdAt: number;
}

export const commentBodySchema = z
  .string()
  .trim()
  .min(1, 'Write a comment first')
  .check(limitLength(MAX_COMMENT_LENGTH));

export interface Notification {
  id: string;
  userId: string;
  actorId: string;
  kind: 'follow' | 'followRequest' | 'comment' | 'tag';
  /** A user id for `follow` and `followRequest`; a log id for `comment` and `tag`. */
  refId: string;
  read: boolean;
  createdAt: number;
}
