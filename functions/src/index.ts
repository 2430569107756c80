import { emailSchema, parseLogId, signInCodeSchema } from '@/entities';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { runWith } from 'firebase-functions/v1';
import * as z from 'zod';

import { deleteAccountData } from './account/delete-account-data';
import { defineCallable, getCallerAddress, parseRequestData, requireActiveUser } from './callable-request';
import { deleteOrphanedComments } from './logs/delete-orphaned-comments';
import { propagateGameChanges } from './logs/propagate-game-changes';
import { createSmtpMailer } from './mail/smtp-mailer';
import { LEASE_DURATION_SECONDS } from './passport/lease';
import { refreshAllPassports } from './passport/refresh-all-passports';
import { refreshPassport } from './passport/refresh-passport';
import { readServerSettings, SIGN_IN_SECRETS } from './settings';
import { consumeEmailCode, sendEmailCode, type EmailCodeContext } from './sign-in/email-codes';
import { createSignInToken } from './sign-in/verified-account';
import { deleteCommentAsLogOwner } from './social/comments';
import { applyFollowerDecision } from './social/followers';
import { notifyFollowee, notifyLogOwner, notifyTaggedUsers } from './social/notifications';

const MAX_TRIGGER_TIMEOUT_SECONDS = 540;

const db = getFirestore(initializeApp());
const documentIdSchema = z.string().regex(/^[^/]{1,128}$/);

function createEmailCodeContext(): EmailCodeContext {
  const settings = readServerSettings();
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  return { db, mailer, hmacKey: settings.CODE_HMAC_KEY, now: Date.now() };
}

function getTaggedUserIds(log: DocumentSnapshot | undefined): string[] {
  return (log?.data()?.taggedUserIds ?? []) as string[];
}

export const sendSignInCode = defineCallable({ secrets: SIGN_IN_SECRETS }, async (request) => {
  const { email } = parseRequestData(request, z.object({ email: emailSchema }));
  await sendEmailCode(createEmailCodeContext(), email, getCallerAddress(request));
});

export const verifySignInCode = defineCallable({ secrets: SIGN_IN_SECRETS }, async (request) => {
  const { email, code } = parseRequestData(request, z.object({ email: emailSchema, code: signInCodeSchema }));
  await consumeEmailCode(createEmailCodeContext(), email, code);
  return { token: await createSignInToken(getAuth(), db, email) };
});

export const updateFollower = defineCallable({}, async (request) => {
  const followeeId = await requireActiveUser(db, request);
  const schema = z.object({ followerId: documentIdSchema, action: z.enum(['approve', 'remove']) });
  await applyFollowerDecision(db, { ...parseRequestData(request, schema), followeeId });
});

export const deleteLogComment = defineCallable({}, async (request) => {
  const callerId = await requireActiveUser(db, request);
  const { commentId } = parseRequestData(request, z.object({ commentId: documentIdSchema }));
  await deleteCommentAsLogOwner(db, callerId, commentId);
});

export const handleLogWrite = onDocumentWritten(
  { document: 'gameLogs/{logId}', retry: true, timeoutSeconds: LEASE_DURATION_SECONDS, memory: '512MiB' },
  async ({ id: eventId, params: { logId }, data }) => {
    const previousTagIds = getTaggedUserIds(data?.before);
    const addedTagIds = getTaggedUserIds(data?.after).filter((userId) => !previousTagIds.includes(userId));
    await notifyTaggedUsers(db, logId, addedTagIds);
    if (!data?.after.exists) await deleteOrphanedComments(db, logId);
    await refreshPassport(db, { ...parseLogId(logId), eventId });
  },
);

export const handleFollowCreate = onDocumentCreated(
  { document: 'follows/{followId}', retry: true },
  ({ params }) => notifyFollowee(db, params.followId),
);

export const handleCommentCreate = onDocumentCreated(
  { document: 'comments/{commentId}', retry: true },
  ({ params }) => notifyLogOwner(db, params.commentId),
);

export const handleCatalogueChange = onDocumentCreated(
  { document: 'catalogueChanges/{changeId}', retry: true, timeoutSeconds: MAX_TRIGGER_TIMEOUT_SECONDS },
  async ({ id: eventId, data: change }) => {
    if (!change) return;
    const { gameIds = [], refreshAfterUserId } = change.data() as {
      gameIds?: string[];
      refreshAfterUserId?: string;
    };
    await propagateGameChanges(db, gameIds);
    if (refreshAfterUserId !== undefined) await refreshAllPassports(db, refreshAfterUserId, eventId);
    await change.ref.delete();
  },
);

// Auth deletion triggers exist only in the first-generation API.
export const handleAccountDelete = runWith({
  failurePolicy: true,
  timeoutSeconds: MAX_TRIGGER_TIMEOUT_SECONDS,
})
  .auth.user()
  .onDelete((account) => deleteAccountData(db, account.uid));
