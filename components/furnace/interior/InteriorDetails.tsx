import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { KEY_TOP_INPUT_IDS } from '@/components/furnace/charging/getWeightGroup';
import { Card, ListCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { getKeys } from '@/lib/core/records';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { calculateInnerHeight } from '@/lib/engine/furnace/setup/furnaceGeometry';
import type { InteriorEvaluation } from '@/lib/features/furnace/interior/evaluateInterior';
import { INTERIOR_METHOD_NOTES } from '@/lib/features/furnace/interior/interiorMethod';
import {
  COHESIVE_SHAPE_DESCRIPTIONS,
  INTERIOR_ZONES,
  type InteriorZoneId,
} from '@/lib/features/furnace/interior/interiorZones';
import type { InputGroup } from '@/lib/inputs/inputEntries';

interface InteriorDetailsProps {
  interior: InteriorEvaluation;
  furnaceId: string | null;
  inputGroups: readonly InputGroup[];
  onSelectZone: (zoneId: InteriorZoneId) => void;
}

function listFigures({ model: { profile, distribution }, blast }: InteriorEvaluation): Figure[] {
  return [
    { label: 'Inner height', ...describeValue(calculateInnerHeight(profile), 1, 'm') },
    { label: 'Hearth Ø', ...describeValue(profile.hearthDiameterM, 2, 'm') },
    { label: 'One charge', ...describeValue(distribution.chargeThicknessM, 2, 'm') },
    { label: 'Tuyeres', value: formatNumber(profile.tuyereCount, 0) },
    { label: 'Tapholes', value: formatNumber(profile.tapholeCount, 0) },
    { label: 'Raceway', ...describeValue(blast?.racewayDepthM ?? null, 1, 'm') },
  ];
}

function describeLiquids({ model, isLevelKnown }: InteriorEvaluation): { title: string; subtitle: string } {
  if (!isLevelKnown)
    return { title: 'Liquids at a typical level', subtitle: 'Enter the last cast to see your own' };
  return {
    title: `Iron ${formatQuantity(model.ironLevelM, 2, 'm')} · slag ${formatQuantity(model.slagLayerM, 2, 'm')}`,
    subtitle: 'Follows your hearth level',
  };
}

/** The figures and zones of normal operation, which stay available when the scene cannot be drawn. */
export function InteriorDetails({
  interior,
  furnaceId,
  inputGroups,
  onSelectZone,
}: InteriorDetailsProps): ReactElement {
  return (
    <>
      {furnaceId !== null && (
        <ListCard>
          <ListRow
            {...COHESIVE_SHAPE_DESCRIPTIONS[interior.model.cohesiveZone.shape]}
            onPress={() => router.push(`/furnace/${furnaceId}/charging`)}
          />
          <ListRow
            {...describeLiquids(interior)}
            onPress={() => router.push(`/furnace/${furnaceId}/hearth`)}
          />
        </ListCard>
      )}
      <Card>
        <FigureRow figures={listFigures(interior)} size="title" />
        <ResultFooter
          inputGroups={inputGroups}
          keyInputIds={['innerVolumeM3', 'hearthDiameterM', ...KEY_TOP_INPUT_IDS]}
          methodNotes={INTERIOR_METHOD_NOTES}
        />
      </Card>
      <Section title="Zones, from the top down">
        <ListCard>
          {getKeys(INTERIOR_ZONES).map((zoneId) => (
            <ListRow
              key={zoneId}
              title={INTERIOR_ZONES[zoneId].title}
              subtitle={INTERIOR_ZONES[zoneId].getDetail(interior)}
              onPress={() => onSelectZone(zoneId)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
