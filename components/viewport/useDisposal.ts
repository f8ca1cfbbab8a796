import { useEffect } from 'react';

/** Frees the GL memory of `resource` when it is replaced or the component unmounts. */
export function useDisposal(resource: { dispose: () => void } | undefined): void {
  useEffect(() => () => resource?.dispose(), [resource]);
}
