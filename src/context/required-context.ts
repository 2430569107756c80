import { createContext, use, type Context } from 'react';

/** Creates a context, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  context.displayName = name;

  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useValue];
}
