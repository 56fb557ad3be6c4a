import { createContext, useContext } from 'react';

/** Returns a context and its hook. The hook throws when no provider is mounted above it. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${providerName} is not mounted above this component`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
