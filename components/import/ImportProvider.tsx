import { router } from 'expo-router';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useRequiredContext } from '@/components/ui/useRequiredContext';
import type { ImportTarget } from '@/lib/import/importTarget';

interface ImportRequest {
  target: ImportTarget | null;
  /** Opens the import route above the calling screen, which stays mounted and stores the result. */
  openImport: (target: ImportTarget) => void;
}

const ImportContext = createContext<ImportRequest | null>(null);

export function useImportRequest(): ImportRequest {
  return useRequiredContext(ImportContext, 'ImportProvider');
}

export function ImportProvider({ children }: PropsWithChildren): ReactElement {
  const [target, setTarget] = useState<ImportTarget | null>(null);

  function openImport(nextTarget: ImportTarget): void {
    setTarget(nextTarget);
    router.navigate('/import');
  }

  return <ImportContext value={{ target, openImport }}>{children}</ImportContext>;
}
