import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { CollapsibleCard } from '@/components/ui/Section';
import type { WearLevel } from '@/lib/engine/operations/hearth-wear/wearLimits';
import { listMeasures } from '@/lib/features/operations/hearth-wear/wearFindings';

export function MeasuresCard({ level }: { level: WearLevel }): ReactElement {
  return (
    <CollapsibleCard key={level} title="Measures at this level" isInitiallyExpanded={level !== 'amber'}>
      {listMeasures(level).map(({ text }) => (
        <AppText key={text}>{text}</AppText>
      ))}
    </CollapsibleCard>
  );
}
