import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Updates read-only `children` in an interruptible render that follows the keystroke's own. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children);
}
