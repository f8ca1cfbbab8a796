import { useMemo, useRef, type ReactElement } from 'react';
import type { Group } from 'three';
import { Distributor } from '@/components/furnace/charging/Distributor';
import { SectionFaces } from '@/components/furnace/charging/SectionFaces';
import { StockSurface } from '@/components/furnace/charging/StockSurface';
import { InstancedSolidMesh, SolidMesh } from '@/components/viewport/SolidMesh';
import { useSceneFrame } from '@/components/viewport/useSceneFrame';
import { getStockState, listActiveLandings } from '@/lib/scenes/furnace/charging/chargingSequence';
import { createVesselLayout, getInnerRadius } from '@/lib/scenes/furnace/charging/vesselLayout';
import { buildBustlePipe, buildTuyereStocks } from '@/lib/scenes/furnace/interior/buildBlastSystem';
import { buildInterior } from '@/lib/scenes/furnace/interior/buildInterior';
import { buildStructure } from '@/lib/scenes/furnace/interior/buildStructure';
import {
  createInteriorLayout,
  type InteriorLayout,
  type InteriorModel,
} from '@/lib/scenes/furnace/interior/interiorLayout';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';

interface InteriorSceneProps {
  model: InteriorModel;
  /** The abnormal scenario, or null for normal operation. */
  scenarioId: ScenarioId | null;
}

function Structure({ profile, top }: Pick<InteriorModel, 'profile' | 'top'>): ReactElement {
  const layout = createVesselLayout(profile, top);
  return (
    <>
      <SolidMesh geometry={buildStructure(layout)} finish="metal" />
      <SolidMesh geometry={buildBustlePipe(layout)} finish="metal" />
      <InstancedSolidMesh {...buildTuyereStocks(layout)} />
    </>
  );
}

function Contents({
  layout,
  scenarioId,
}: {
  layout: InteriorLayout;
  scenarioId: ScenarioId | null;
}): ReactElement {
  const { layers, getStockDropM, spill } = useMemo(
    () => buildInterior(layout, scenarioId),
    [layout, scenarioId],
  );
  const stockRef = useRef<Group>(null);
  useSceneFrame((timeS) => {
    const dropM = getStockDropM?.(timeS) ?? 0;
    const widening = getInnerRadius(layout, layout.stockY - dropM) / layout.throatRadiusM;
    stockRef.current?.position.setY(-dropM);
    stockRef.current?.scale.set(widening, 1, widening);
  });
  return (
    <>
      <group ref={stockRef}>
        <StockSurface
          layout={layout}
          stock={getStockState(layout.distribution, { ringIndex: 0, ringFraction: 0 })}
        />
      </group>
      <SectionFaces layers={layers} />
      {spill && <SolidMesh geometry={spill} finish="unlit" />}
    </>
  );
}

/** The whole furnace in cutaway, to scale. Each scenario starts at time 0 and stops the charging. */
export default function InteriorScene({ model, scenarioId }: InteriorSceneProps): ReactElement {
  const layout = useMemo(() => createInteriorLayout(model), [model]);
  const oreLanding = listActiveLandings(model.landings).find((landing) => landing.material === 'ore');
  const stream =
    oreLanding && !scenarioId ? { landing: oreLanding, getSurfaceY: layout.getSurfaceY } : undefined;
  return (
    <>
      <Structure profile={model.profile} top={model.top} />
      <Distributor layout={layout} stream={stream} />
      <Contents key={scenarioId} layout={layout} scenarioId={scenarioId} />
    </>
  );
}
