import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { parseFormFile } from '@/lib/import/forms/parseFormFile';
import { parseMaterialFile } from '@/lib/import/materials/parseMaterialFile';
import { BlendPreview } from './BlendPreview';
import { FormPreview } from './FormPreview';
import { ImportFlow } from './ImportFlow';
import { useImportRequest } from './ImportProvider';

export function ImportScreen(): ReactElement {
  const { target } = useImportRequest();
  if (target?.kind === 'blend') {
    return (
      <ImportFlow
        target={target}
        parseFile={(bytes, name, onProgress) => parseMaterialFile(bytes, name, target, onProgress)}
      >
        {(source) => <BlendPreview target={target} source={source} />}
      </ImportFlow>
    );
  }
  if (target?.kind === 'form') {
    return (
      <ImportFlow
        target={target}
        parseFile={(bytes, name, onProgress) => parseFormFile(bytes, name, target.groups, onProgress)}
      >
        {(source) => <FormPreview target={target} source={source} />}
      </ImportFlow>
    );
  }
  return (
    <Screen title="Import">
      <EmptyState
        icon={FileInput}
        title="Choose what to fill"
        message="Open a burden, a blend or a form, and tap Import there."
      />
    </Screen>
  );
}
