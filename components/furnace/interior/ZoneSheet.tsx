import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { convertProse } from '@/lib/display/convertProse';
import type { InteriorEvaluation } from '@/lib/features/furnace/interior/evaluateInterior';
import { INTERIOR_ZONES, type InteriorZoneId } from '@/lib/features/furnace/interior/interiorZones';

interface ZoneSheetProps {
  zoneId: InteriorZoneId;
  interior: InteriorEvaluation;
  furnaceId: string | null;
  onClose: () => void;
}

export function ZoneSheet({ zoneId, interior, furnaceId, onClose }: ZoneSheetProps): ReactElement {
  const { title, explanation, practice, tool, getDetail } = INTERIOR_ZONES[zoneId];
  const detail = getDetail(interior);

  function openTool(): void {
    onClose();
    router.push(`/furnace/${furnaceId}/${tool.path}`);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={furnaceId !== null && <Button label={tool.label} variant="secondary" onPress={openTool} />}
    >
      {detail ? <AppText variant="result">{detail}</AppText> : null}
      <AppText>{explanation}</AppText>
      <Notice tone="info" text={convertProse(practice)} />
    </Sheet>
  );
}
