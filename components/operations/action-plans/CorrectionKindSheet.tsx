import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { correctionKindSchema, type CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';

interface CorrectionKindSheetProps {
  title: string;
  value: CorrectionKind | null;
  onChange: (correctionKind: CorrectionKind | null) => void;
  onClose: () => void;
}

export function CorrectionKindSheet({
  title,
  value,
  onChange,
  onClose,
}: CorrectionKindSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">
        A step that needs a quantity can open the correction that calculates it.
      </AppText>
      <ListCard>
        {[null, ...correctionKindSchema.options].map((kind) => (
          <RadioRow
            key={String(kind)}
            title={kind ? CORRECTION_LABELS[kind] : 'None'}
            isChecked={kind === value}
            onSelect={() => {
              onChange(kind);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
