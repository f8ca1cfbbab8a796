import { useContext, type Context } from 'react';

/** Returns the value of `context`. Throws when `providerName` is not an ancestor. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${providerName} is missing from the component tree.`);
  return value;
}
