/** Returns a function that runs tasks one at a time, in call order. */
export function createMutex(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Returns a function that runs `task`. Calls made during a run share a single follow-up run. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let queuedRun: Promise<void> | undefined;
  return () => {
    queuedRun ??= runExclusive(() => {
      queuedRun = undefined;
      return task();
    });
    return queuedRun;
  };
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
