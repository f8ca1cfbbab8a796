import { useMemo, useRef, type ReactElement } from 'react';
import type { Group } from 'three';
import { Distributor } from '@/components/scenes/charging/Distributor';
import { SectionFaces } from '@/components/scenes/cutaway/SectionFaces';
import { StockSurface } from '@/components/scenes/cutaway/StockSurface';
import { InstancedSolidMesh, SolidMesh } from '@/components/scenes/SolidMesh';
import { useSceneFrame } from '@/components/scenes/useSceneFrame';
import { getStockState, listActiveLandings } from '@/lib/scenes/chargingSequence';
import { createInteriorLayout, type InteriorLayout, type InteriorModel } from '@/lib/scenes/interiorLayout';
import type { ScenarioId } from '@/lib/scenes/scenarioLayout';
import { createVesselLayout, getInnerRadius } from '@/lib/scenes/vesselLayout';
import { buildBustlePipe, buildTuyereStocks } from './buildBlastSystem';
import { buildInterior } from './buildInterior';
import { buildStructure } from './buildStructure';

interface InteriorSceneProps {
  model: InteriorModel;
  /** Null is normal operation. */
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
