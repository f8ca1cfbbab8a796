import { buildWallSection } from '@/lib/scenes/furnace/charging/buildVessel';
import type { SectionLayer } from '@/lib/scenes/furnace/charging/sectionLayers';
import { buildBlastSection } from './buildBlastSystem';
import { buildHearthLayers, buildRaceway, buildTapholeSection } from './buildHearthLayers';
import { buildShaftLayers, createDrips, createRisingGas } from './buildShaftLayers';
import { buildRunnerIron } from './buildStructure';
import { buildHangingEffect, buildSlipEffect } from './descentEffects';
import { buildBreakoutEffect, buildChilledHearthEffect, buildWaterLeakEffect } from './hearthEffects';
import type { InteriorLayout } from './interiorLayout';
import type { ScenarioEffect } from './scenarioEffect';
import type { ScenarioId } from './scenarioLayout';
import { buildChannellingEffect, buildScaffoldEffect } from './stackEffects';

const EFFECT_BUILDERS: Record<ScenarioId, (layout: InteriorLayout) => ScenarioEffect> = {
  hanging: buildHangingEffect,
  slip: buildSlipEffect,
  channelling: buildChannellingEffect,
  'chilled-hearth': buildChilledHearthEffect,
  scaffold: buildScaffoldEffect,
  'tuyere-water-leak': buildWaterLeakEffect,
  'hearth-breakout': buildBreakoutEffect,
};

interface Interior extends Pick<ScenarioEffect, 'getStockDropM' | 'spill'> {
  layers: SectionLayer[];
}

/** Returns the contents of the furnace in `scenarioId`, or in normal operation when it is null. */
export function buildInterior(layout: InteriorLayout, scenarioId: ScenarioId | null): Interior {
  const effect: ScenarioEffect = scenarioId
    ? EFFECT_BUILDERS[scenarioId](layout)
    : { spill: buildRunnerIron(layout) };
  const {
    innerLayers = [],
    outerLayers = [],
    hiddenLayerIds = [],
    getBlockageY,
    getStockDropM,
    spill,
  } = effect;
  const layers = [
    ...buildShaftLayers(layout, getBlockageY ?? layout.getSurfaceY),
    ...buildHearthLayers(layout),
    createDrips(layout),
    createRisingGas(layout, getBlockageY ?? (() => (layout.zeroLevelY + layout.neckY) / 2)),
    buildRaceway(layout, 'left'),
    buildRaceway(layout, 'right'),
    ...innerLayers,
    buildWallSection(layout, layout.baseY),
    buildBlastSection(layout),
    buildTapholeSection(layout),
    ...outerLayers,
  ];
  return { layers: layers.filter((layer) => !hiddenLayerIds.includes(layer.id)), getStockDropM, spill };
}
