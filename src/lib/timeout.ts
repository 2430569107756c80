import { ServiceError } from '@/api/repositories/interfaces';

/** Rejects with `offline`, and aborts `signal`, if `operation` has not settled after `timeoutMs`. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const timeout = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new ServiceError('offline', `Request timed out after ${timeoutMs} ms`)),
    );
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
