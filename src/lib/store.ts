export interface ReadonlyStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

interface Store<State> extends ReadonlyStore<State> {
  setState(state: State): void;
  hasSubscribers(): boolean;
}

/** Creates an observable value for `useSyncExternalStore`. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hasSubscribers: () => listeners.size > 0,
  };
}
