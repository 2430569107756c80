import { ServiceError, type ServiceErrorCode } from '../interfaces';

export type ErrorCodeMap = Record<string, ServiceErrorCode>;

const DEFAULT_ERROR_CODES: ErrorCodeMap = {
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'denied',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rate-limited',
  'auth/invalid-credential': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/requires-recent-login': 'recent-login-required',
  // The Functions SDK reports a network failure as `internal`.
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/permission-denied': 'denied',
  'functions/unauthenticated': 'denied',
  'functions/resource-exhausted': 'rate-limited',
};

export function toServiceError(error: unknown, overrides: ErrorCodeMap = {}): ServiceError {
  if (error instanceof ServiceError) return error;
  const { code = '', message = String(error) } = error as { code?: string; message?: string };
  return new ServiceError(overrides[code] ?? DEFAULT_ERROR_CODES[code] ?? 'unknown', message, error);
}
