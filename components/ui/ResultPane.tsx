import { Children, isValidElement, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

/**
 * Marks children of a `Screen` or `ScreenScrollView` that move to the left pane where two panes fit.
 * They remount when the pane count changes, so they must hold no unsaved text outside a `Sheet`.
 */
export function ResultPane({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function isResultPane(node: ReactNode): node is ReactElement {
  return isValidElement(node) && node.type === ResultPane;
}

export function hasResultPane(children: ReactNode): boolean {
  return Children.toArray(children).some(isResultPane);
}
