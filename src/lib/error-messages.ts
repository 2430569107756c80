import { getErrorCode, type ServiceErrorCode } from '@/api/repositories/interfaces';

export const ERROR_MESSAGES: Record<ServiceErrorCode, string> = {
  offline: "You're offline",
  denied: "You don't have permission to do that.",
  'storage-full': 'This phone is out of storage. Free up some space and try again.',
  'rate-limited': 'Too many tries for now. Please try again later.',
  'invalid-credentials': "That e-mail and password don't match. Try again, or sign in with a code.",
  'incorrect-code': "That code isn't right. Check the e-mail and try again.",
  'expired-code': 'That code no longer works. Send yourself a new one.',
  'mail-unavailable': "We couldn't send the e-mail. Check the address and try again in a moment.",
  'recent-login-required': 'Please confirm that it is you, then try again.',
  'handle-taken': 'That handle is taken. Try another.',
  'game-missing': 'This game is no longer in the catalogue.',
  'game-started': 'The game started before this could sync.',
  'game-not-started': "This game hasn't started yet. It may have been rescheduled.",
  'tag-denied': 'You can only tag people you follow or who follow you.',
  unknown: 'Something went wrong. Please try again.',
};

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}

export function getOptionalErrorMessage(error: unknown): string | undefined {
  return error ? getErrorMessage(error) : undefined;
}
