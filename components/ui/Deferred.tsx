import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** While `isEnabled`, updates read-only `children` in an interruptible render that follows the keystroke's own. */
export function Deferred({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isEnabled ? deferredChildren : children;
}
