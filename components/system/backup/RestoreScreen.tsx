import { useState, type ReactElement } from 'react';
import type { RestoreSource } from '@/lib/features/system/backup/restoreBackup';
import { RestorePreviewScreen } from './RestorePreviewScreen';
import { RestoreSourceScreen } from './RestoreSourceScreen';

/** Both steps share one route, so the recovery code is never part of a URL. */
export function RestoreScreen(): ReactElement {
  const [source, setSource] = useState<RestoreSource | null>(null);
  const [typedCode, setTypedCode] = useState<string | null>(null);
  return source ? (
    <RestorePreviewScreen source={source} onChangeSource={setSource} />
  ) : (
    <RestoreSourceScreen typedCode={typedCode} onTypeCode={setTypedCode} onOpenSource={setSource} />
  );
}
