import { createContext, useState } from 'react';
import { useColumnCount } from './ColumnGrid';

/** Freezes the number of panes, and returns the function that releases it. */
type LockLayout = () => () => void;

/** A sheet locks the layout of the pane that opened it, because the pane would remount and close it. */
export const LayoutLockContext = createContext<LockLayout | null>(null);

/** Returns whether two panes fit the container. The answer does not change while the layout is locked. */
export function usePaneLayout(): { hasTwoPanes: boolean; lockLayout: LockLayout } {
  const canFitTwoPanes = useColumnCount(2) === 2;
  const [hasTwoPanes, setHasTwoPanes] = useState(canFitTwoPanes);
  const [lockCount, setLockCount] = useState(0);
  if (lockCount === 0 && hasTwoPanes !== canFitTwoPanes) setHasTwoPanes(canFitTwoPanes);

  function lockLayout(): () => void {
    setLockCount((count) => count + 1);
    return () => setLockCount((count) => count - 1);
  }

  return { hasTwoPanes, lockLayout };
}
