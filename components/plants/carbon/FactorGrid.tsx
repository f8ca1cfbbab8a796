import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import type { FactorKey } from '@/lib/engine/plants/carbon/carbonSite';
import { describeFactorSource } from '@/lib/features/plants/carbon/usedInputs';
import { SourcedField } from './SourcedField';
import type { CarbonEditorProps } from './useCarbonEditor';

export function FactorGrid({
  editor,
  factorKeys,
}: CarbonEditorProps & { factorKeys: readonly FactorKey[] }): ReactElement {
  return (
    <FieldGrid>
      {factorKeys.map((key) => (
        <SourcedField key={key} {...editor.factorFields[key]} source={describeFactorSource(editor, key)} />
      ))}
    </FieldGrid>
  );
}
