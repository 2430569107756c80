export type ServiceErrorCode =
  | 'offline'
  | 'denied'
  | 'storage-full'
  | 'rate-limited'
  | 'invalid-credentials'
  | 'incorrect-code'
  | 'expired-code'
  | 'mail-unavailable'
  | 'recent-login-required'
  | 'handle-taken'
  | 'game-missing'
  | 'game-started'
  | 'game-not-started'
  | 'tag-denied'
  | 'unknown';

/** The error type of every repository and device interface. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'unknown';
}
