import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { SolidMesh } from '@/components/viewport/SolidMesh';
import { useSceneFrame } from '@/components/viewport/useSceneFrame';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import type { ChargingEvaluation } from '@/lib/features/furnace/charging/evaluateCharging';
import {
  buildLayeredBand,
  BURDEN_COLORS,
  getDescentState,
} from '@/lib/scenes/furnace/charging/buildBurdenSection';
import { buildRingMarkers } from '@/lib/scenes/furnace/charging/buildDistributor';
import { buildShell, buildWallSection } from '@/lib/scenes/furnace/charging/buildVessel';
import {
  getChargeProgress,
  getStockState,
  listActiveLandings,
} from '@/lib/scenes/furnace/charging/chargingSequence';
import {
  createCellCurve,
  createVesselLayout,
  getTopViewBottomY,
  type VesselLayout,
} from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp } from '@/lib/scenes/grids';
import { mergeSolids } from '@/lib/scenes/mergeSolids';
import { Distributor, TURN_DURATIONS_S } from './Distributor';
import { SectionFaces } from './SectionFaces';
import { StockSurface } from './StockSurface';

/** The stock is rebuilt at this interval. It moves by about a pixel in that time. */
const STEP_DURATION_S = 0.4;
const COKE_RAMP = createColorRamp([0, BURDEN_COLORS.coke], [1, '#39404A']);
const ORE_RAMP = createColorRamp([0, BURDEN_COLORS.ore], [1, '#B05A36']);

interface PlaybackProps {
  startBatchIndex?: number;
  /** Receives the index, among the rings with turns, of the ring being charged. */
  onRingChange?: (ringIndex: number) => void;
}

interface ChargeProps extends PlaybackProps {
  layout: VesselLayout;
  landings: RingLanding[];
  distribution: BurdenDistribution;
}

function RingMarkers({
  layout,
  distribution,
  landings,
  ringIndex,
}: ChargeProps & { ringIndex: number }): ReactElement {
  return <SolidMesh geometry={buildRingMarkers(layout, distribution, landings, ringIndex)} finish="unlit" />;
}

function Charge({
  layout,
  landings,
  distribution,
  startBatchIndex = 1,
  onRingChange,
}: ChargeProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  useSceneFrame((timeS) => setStepIndex(Math.floor(timeS / STEP_DURATION_S)));
  const elapsedTurns = (stepIndex * STEP_DURATION_S) / TURN_DURATIONS_S[layout.top.topType];
  const { ringIndex, ringFraction } = getChargeProgress(landings, startBatchIndex, elapsedTurns);
  useEffect(() => onRingChange?.(ringIndex), [ringIndex, onRingChange]);

  const landing = landings[ringIndex];
  const stock = getStockState(distribution, { ringIndex, ringFraction });
  const getSurfaceY = createCellCurve(stock.surfaceM, layout.stockY);
  const bottomY = getTopViewBottomY(layout);
  const burdenLayers = buildLayeredBand(layout, distribution, {
    id: 'burden',
    getTopY: getSurfaceY,
    getBottomY: () => bottomY,
    cokeRamp: COKE_RAMP,
    oreRamp: ORE_RAMP,
    getState: () => getDescentState(distribution, stock.descent),
  });
  return (
    <>
      <SectionFaces layers={[...burdenLayers, buildWallSection(layout, bottomY)]} />
      <StockSurface layout={layout} stock={stock} />
      <RingMarkers layout={layout} distribution={distribution} landings={landings} ringIndex={ringIndex} />
      <Distributor layout={layout} stream={{ landing, getSurfaceY }} />
    </>
  );
}

/** The top of the furnace while it is charged. Without layers, it shows the empty throat. */
export default function ChargingScene({
  charging,
  startBatchIndex,
  onRingChange,
}: PlaybackProps & { charging: ChargingEvaluation }): ReactElement {
  const { profile, top, landings, distribution } = charging;
  const layout = useMemo(() => createVesselLayout(profile, top), [profile, top]);
  return (
    <>
      <SolidMesh geometry={mergeSolids(buildShell(layout, getTopViewBottomY(layout)))} finish="metal" />
      {distribution.isOk ? (
        <Charge
          key={startBatchIndex}
          layout={layout}
          landings={listActiveLandings(landings)}
          distribution={distribution.value}
          startBatchIndex={startBatchIndex}
          onRingChange={onRingChange}
        />
      ) : (
        <>
          <SectionFaces layers={[buildWallSection(layout, getTopViewBottomY(layout))]} />
          <Distributor layout={layout} />
        </>
      )}
    </>
  );
}
