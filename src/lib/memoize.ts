/** Returns a version of `compute` that reuses its last result while its arguments are identical. */
export function memoizeLastCall<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let lastCall: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!lastCall?.args.every((argument, index) => argument === args[index])) {
      lastCall = { args, result: compute(...args) };
    }
    return lastCall.result;
  };
}
