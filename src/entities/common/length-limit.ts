import * as z from 'zod';

/** Counts UTF-16 code units, as the security rules do. zod's `max` counts code points, so it accepts more emoji. */
export function limitLength(maxLength: number) {
  return z.refine<string>(
    (text) => text.length <= maxLength,
    `Use at most ${maxLength.toLocaleString('en-US')} characters`,
  );
}
