import { createContext, useContext } from 'react';

/** Returns a provider and a hook. The hook throws when no provider is mounted above it. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`No provider is mounted for context "${contextName}"`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
